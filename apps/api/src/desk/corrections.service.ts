import { type RecipientDetails, recipientInputSchema } from "@ips/shared/contracts/recipients";
import type { CollectionDateChange, RecipientCorrection } from "@ips/shared/contracts/shipments";
import type { WindowInput } from "@ips/shared/contracts/timeline";
import { showDay } from "@ips/shared/date-wording";
import { plusDays } from "@ips/shared/days";
import { UNCOLLECTED_STATUSES } from "@ips/shared/stages";
import { joinNames } from "@ips/shared/wording/summary";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { parseOrRefuse, Refusal } from "../common/refusal";
import { OfficeService } from "../office/office.service";
import { settleDestination } from "../recipients/destination";
import { bookedAs } from "../shipments/booked";
import {
  changeRecipient,
  pickRecipient,
  recipientsOf,
  requireUndelivered,
  summariseRecipients,
} from "../shipments/shipment-recipients";
import { shipments } from "../shipments/shipments.tables";
import { requireNotPast } from "../tracking/dating";
import { holdShipment, type Viewer } from "../tracking/hold";
import { recordChange } from "../tracking/record-change";
import { requireActive } from "../tracking/stage-change";
import { WindowKeeper } from "../tracking/window-keeper";

const DETAIL_NAMES: [keyof RecipientDetails, string][] = [
  ["name", "name"],
  ["phone", "phone number"],
  ["city", "town"],
  ["addressLine", "address"],
  ["depotName", "depot"],
];

/** Names the details and not their values, which the shipment shows. */
function describeCorrection(before: RecipientDetails, after: RecipientDetails): string {
  const changed = DETAIL_NAMES.filter(([field]) => before[field] !== after[field]).map(([, name]) => name);
  if (changed.length === 0) throw Refusal.conflict("unchanged", "These are already the recipient's details.");
  return `The ${joinNames(changed)} changed.`;
}

/** What staff may put right on a shipment. Each needs a reason, which the sender reads in the timeline. */
@Injectable()
export class CorrectionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly office: OfficeService,
    private readonly windows: WindowKeeper,
  ) {}

  changeCollectionDate(
    actor: Viewer,
    id: string,
    { collectionDate, reason }: CollectionDateChange,
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { status } = await holdShipment(tx, id, actor);
      if (!UNCOLLECTED_STATUSES.includes(status)) {
        throw Refusal.conflict(
          "wrong_stage",
          "The collection date can change only while the goods wait to be collected.",
        );
      }
      const now = this.clock.now();
      requireNotPast(collectionDate, "collectionDate", now);
      const before = (await bookedAs(tx, id)).collectionDate;
      if (before === collectionDate)
        throw Refusal.ruledOut("unchanged", "collectionDate", "That is already its collection date.");
      await tx.update(shipments).set({ collectionDate }).where(eq(shipments.id, id));
      const dates = before ? `moved from ${showDay(before)} to` : "is on";
      await this.windows.record(
        tx,
        { ids: [id], actor, now, set: { overdueOn: plusDays(collectionDate, 1) }, rowChanged: true },
        {
          kind: "estimate",
          topic: "collection_date",
          text: `Collection ${dates} ${showDay(collectionDate)}. ${reason}`,
        },
      );
    });
  }

  correctRecipient(
    actor: Viewer,
    id: string,
    recipientId: string,
    { reason, ...patch }: RecipientCorrection,
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      requireActive((await holdShipment(tx, id, actor)).status);
      const recipients = await recipientsOf(tx, id);
      const recipient = pickRecipient(recipients, recipientId);
      requireUndelivered(recipient);
      const input = parseOrRefuse(recipientInputSchema, { ...recipient, ...patch });
      const details = settleDestination(input, await this.office.read(tx));
      const text = `${describeCorrection(recipient, details)} ${reason}`;
      await changeRecipient(tx, recipient, details);
      const shipment = await bookedAs(tx, id);
      const summary = summariseRecipients(
        shipment,
        recipients.map((row) => (row === recipient ? details : row)),
      );
      await tx.update(shipments).set(summary).where(eq(shipments.id, id));
      await recordChange(tx, {
        ids: [id],
        actor,
        now: this.clock.now(),
        entries: [{ kind: "notice", topic: "recipient", text, recipientIds: [recipientId] }],
        rowChanged: true,
      });
    });
  }

  setWindow(actor: Viewer, id: string, { window, reason }: WindowInput): Promise<void> {
    return this.database.transaction(async (tx) => {
      requireActive((await holdShipment(tx, id, actor)).status);
      const now = this.clock.now();
      if (window) requireNotPast(window.to, "window.to", now);
      const set = { ownWindowFrom: window?.from ?? null, ownWindowTo: window?.to ?? null };
      await this.windows.record(tx, { ids: [id], actor, now, set }, { kind: "estimate", text: reason });
    });
  }
}
