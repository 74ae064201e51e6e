import { counted } from "@ips/shared/goods";
import { isActive } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { AccountsService } from "../accounts/accounts.service";
import { type UserRow, users } from "../accounts/accounts.tables";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { Sessions } from "../auth/sessions";
import { Throttle } from "../auth/throttle";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { StoredAnswers } from "../idempotency/stored-answers";
import { recipients } from "../recipients/recipients.tables";
import { shipmentRecipients, shipments } from "../shipments/shipments.tables";
import { amongIds, holdShipments, idsOf, type Viewer } from "../tracking/hold";
import { recordChange } from "../tracking/record-change";
import { progress } from "../tracking/tracking.tables";
import { mentionsOf } from "./mentions";
import { blankShipments, removeBelongings } from "./own-records";
import { redactSharedText } from "./shared-text";

const NOBODY = {
  name: "Deleted account",
  phone: null,
  email: "",
  passwordHash: "",
  postcode: null,
  city: null,
};

/** Completes a deletion, as `column-fates.ts` lists. */
@Injectable()
export class ErasureService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
    private readonly sessions: Sessions,
    private readonly throttle: Throttle,
    private readonly storedAnswers: StoredAnswers,
  ) {}

  erase(staff: Viewer, userId: string): Promise<UserRow> {
    if (userId === staff.id)
      throw Refusal.conflict("own_account", "Ask a colleague to delete your own account.");
    return this.database.transaction(async (tx) => {
      // A booking takes the same lock, so one of the two sees what the other did.
      const user = await this.accounts.lock(tx, userId);
      if (!user.deletionRequestedAt)
        throw Refusal.conflict("not_requested", "This person has not asked for their data to be deleted.");
      const ownIds = await finishedShipments(tx, userId);
      const people = [
        user,
        ...(await tx.select().from(recipients).where(eq(recipients.ownerId, userId))),
        ...(await tx
          .select()
          .from(shipmentRecipients)
          .where(amongIds(shipmentRecipients.shipmentId, ownIds))),
      ];
      const shared = await redactSharedText(tx, ownIds, mentionsOf(people));
      const held = await holdShipments(tx, amongIds(progress.shipmentId, [...ownIds, ...shared.shipmentIds]));
      const rowIds = [
        ...ownIds,
        ...(await blankShipments(tx, ownIds)),
        ...(await removeBelongings(tx, userId)),
      ];
      const now = this.clock.now();
      await recordChange(tx, { ids: idsOf(held), actor: staff, now, rowChanged: true });
      await this.sessions.endAllOf(tx, userId);
      const textsInJson = shared.texts.map((text) => JSON.stringify(text));
      await this.storedAnswers.forget(tx, userId, [...rowIds, ...textsInJson]);
      await this.throttle.clear(
        `password ${user.email}`,
        `reset code ${user.email}`,
        `password change ${userId}`,
        `uploads ${userId}`,
      );
      return one(
        await tx
          .update(users)
          .set({ ...NOBODY, erasedAt: now })
          .where(eq(users.id, userId))
          .returning(),
      );
    });
  }
}

/** The ids of all of a person's shipments. Refuses while one is active. */
async function finishedShipments(tx: Tx, ownerId: string): Promise<string[]> {
  const own = await tx
    .select({ id: shipments.id, status: progress.status })
    .from(shipments)
    .innerJoin(progress, eq(progress.shipmentId, shipments.id))
    .where(eq(shipments.ownerId, ownerId));
  const active = own.filter(({ status }) => isActive(status)).length;
  if (active === 0) return idsOf(own);
  const message = `This customer has ${counted(active, "active shipment")}. Their data can be deleted once none is active.`;
  throw Refusal.conflict("shipments_active", message);
}
