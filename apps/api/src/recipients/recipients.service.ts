import {
  type Recipient,
  type RecipientInput,
  recipientInputSchema,
  type RecipientPatch,
} from "@ips/shared/contracts/recipients";
import { LIMITS } from "@ips/shared/limits";
import { ACTIVE_STATUSES } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { v7 } from "uuid";
import { AccountsService } from "../accounts/accounts.service";
import { Database, type Tx } from "../adapters/database/database";
import { one } from "../common/one";
import { parseOrRefuse, Refusal } from "../common/refusal";
import { OfficeService } from "../office/office.service";
import { shipmentRecipients, shipments } from "../shipments/shipments.tables";
import { progress } from "../tracking/tracking.tables";
import { settleDestination } from "./destination";
import { recipients } from "./recipients.tables";

const NOT_SAVED = "One of these recipients is not in your saved list. Choose again.";

const owned = (ownerId: string, ids: readonly string[]): SQL | undefined =>
  and(eq(recipients.ownerId, ownerId), inArray(recipients.id, ids));

@Injectable()
export class RecipientsService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountsService,
    private readonly office: OfficeService,
  ) {}

  list(ownerId: string): Promise<Recipient[]> {
    return this.database.orm
      .select()
      .from(recipients)
      .where(eq(recipients.ownerId, ownerId))
      .orderBy(recipients.id);
  }

  add(ownerId: string, input: RecipientInput): Promise<Recipient> {
    return this.database.transaction(async (tx) => {
      // The lock keeps an erasure from missing this row, and the count true.
      await this.accounts.lock(tx, ownerId);
      if ((await tx.$count(recipients, eq(recipients.ownerId, ownerId))) >= LIMITS.recipientsPerCustomer) {
        const message = `You can save up to ${LIMITS.recipientsPerCustomer} recipients. Delete one first.`;
        throw Refusal.conflict("too_many_recipients", message);
      }
      const details = settleDestination(input, await this.office.read(tx));
      return one(
        await tx
          .insert(recipients)
          .values({ ...details, id: v7(), ownerId })
          .returning(),
      );
    });
  }

  edit(ownerId: string, id: string, patch: RecipientPatch): Promise<Recipient> {
    return this.database.transaction(async (tx) => {
      const saved = await this.lock(tx, ownerId, id);
      const input = parseOrRefuse(recipientInputSchema, { ...saved, ...patch });
      const details = settleDestination(input, await this.office.read(tx));
      return one(await tx.update(recipients).set(details).where(eq(recipients.id, id)).returning());
    });
  }

  remove(ownerId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      // The lock waits for a booking in flight, so the look-up below sees it.
      const { name } = await this.lock(tx, ownerId, id);
      const [active] = await tx
        .select({ number: shipments.number })
        .from(shipmentRecipients)
        .innerJoin(shipments, eq(shipments.id, shipmentRecipients.shipmentId))
        .innerJoin(progress, eq(progress.shipmentId, shipments.id))
        .where(and(eq(shipmentRecipients.recipientId, id), inArray(progress.status, ACTIVE_STATUSES)))
        .limit(1);
      if (active) {
        const message = `${name} is on shipment ${active.number}. You can delete them once it is delivered or cancelled.`;
        throw Refusal.conflict("recipient_in_use", message);
      }
      await tx.delete(recipients).where(eq(recipients.id, id));
    });
  }

  /** The recipients, in the order asked. None can be edited or deleted until `tx` ends. */
  async holdForBooking(tx: Tx, ownerId: string, ids: readonly string[]): Promise<Recipient[]> {
    const rows = await tx.select().from(recipients).where(owned(ownerId, ids)).for("share");
    return ids.map((id) => {
      const recipient = rows.find((row) => row.id === id.toLowerCase());
      if (!recipient) throw new Refusal(404, "not_found", NOT_SAVED, { fields: { items: NOT_SAVED } });
      return recipient;
    });
  }

  private async lock(tx: Tx, ownerId: string, id: string): Promise<Recipient> {
    const [recipient] = await tx
      .select()
      .from(recipients)
      .where(owned(ownerId, [id]))
      .for("update");
    if (!recipient) throw Refusal.notFound("recipient");
    return recipient;
  }
}
