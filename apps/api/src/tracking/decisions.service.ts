import { showDay } from "@ips/shared/date-wording";
import { type Day, officeDay, plusDays } from "@ips/shared/days";
import type { Action } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { DocumentsService } from "../documents/documents.service";
import { bookedAs } from "../shipments/booked";
import { changeRecipient, recipientsOf } from "../shipments/shipment-recipients";
import { shipments } from "../shipments/shipments.tables";
import { codeMaker, newQrToken } from "./codes";
import { latest, requireNotPast } from "./dating";
import { holdShipment, type Viewer } from "./hold";
import { recordChange } from "./record-change";
import { entering, requireMove } from "./stage-change";
import { WindowKeeper } from "./window-keeper";

/** Confirming, rejecting and cancelling a booking. */
@Injectable()
export class DecisionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly windows: WindowKeeper,
    private readonly documents: DocumentsService,
  ) {}

  confirm(actor: Viewer, id: string, newDate?: Day | null): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { status, stageAt } = await holdShipment(tx, id, actor);
      requireMove(status, "booking_confirmed", actor, "confirm");
      const now = this.clock.now();
      const booked = (await bookedAs(tx, id)).collectionDate;
      if (newDate) requireNotPast(newDate, "collectionDate", now);
      const collectionDate = newDate ?? booked;
      if (!collectionDate || collectionDate < officeDay(now)) {
        const cause = collectionDate
          ? "Its collection date has passed"
          : "This booking has no collection date";
        throw Refusal.invalid({ collectionDate: `${cause}. Choose one to confirm it.` });
      }
      await this.issueCodes(tx, id, collectionDate);
      await this.documents.issue(tx, id, "invoice", now);
      const rowChanged = collectionDate !== booked;
      const text = rowChanged ? `Collection is on ${showDay(collectionDate)}` : null;
      const { set, entry } = entering("booking_confirmed", latest(now, [stageAt]), text);
      const overdueOn = plusDays(collectionDate, 1);
      await this.windows.record(tx, { ids: [id], actor, now, set: { ...set, overdueOn }, rowChanged }, entry);
    });
  }

  reject(actor: Viewer, id: string, reason: string): Promise<void> {
    return this.end(actor, id, "rejected", "reject", reason);
  }

  cancel(actor: Viewer, id: string, reason?: string | null): Promise<void> {
    if (actor.role === "staff" && !reason) throw Refusal.invalid({ reason: "Enter a reason." });
    return this.end(actor, id, "cancelled", "cancel", reason);
  }

  private end(
    actor: Viewer,
    id: string,
    to: "rejected" | "cancelled",
    action: Action,
    reason?: string | null,
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { status, stageAt } = await holdShipment(tx, id, actor);
      requireMove(status, to, actor, action);
      const now = this.clock.now();
      const { set, entry } = entering(to, latest(now, [stageAt]), reason);
      await recordChange(tx, { ids: [id], actor, now, set, entries: [entry] });
    });
  }

  private async issueCodes(tx: Tx, id: string, collectionDate: Day): Promise<void> {
    const nextCode = codeMaker();
    await tx
      .update(shipments)
      .set({ collectionDate, collectionCode: nextCode(), qrToken: newQrToken() })
      .where(eq(shipments.id, id));
    for (const recipient of await recipientsOf(tx, id)) {
      await changeRecipient(tx, recipient, { deliveryCode: nextCode() });
    }
  }
}
