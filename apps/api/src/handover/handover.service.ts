import type { Handover } from "@ips/shared/contracts/handover";
import { officeDay } from "@ips/shared/days";
import { RULES } from "@ips/shared/rules";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { v7 } from "uuid";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { DocumentsService } from "../documents/documents.service";
import { bookedAs } from "../shipments/booked";
import { changeRecipient, recipientsOf } from "../shipments/shipment-recipients";
import { BEFORE_PREVIOUS_STAGE, latest, readPastInstant } from "../tracking/dating";
import { holdShipment, type Viewer } from "../tracking/hold";
import { type NewEntry, recordChange } from "../tracking/record-change";
import { entering, requireMove } from "../tracking/stage-change";
import { progress, type ProgressRow, timelineEntries } from "../tracking/tracking.tables";
import { WindowKeeper } from "../tracking/window-keeper";
import { codeUsed, locked, recipientWithCode, refuseUsedDeliveryCode, wrongCode } from "./code-check";
import { handoverAttempts } from "./handover.tables";
import { recordSeals } from "./seal-book";

const NO_FAILURES = { failedAttempts: 0, lockedUntil: null };

interface Attempt {
  tx: Tx;
  actor: Viewer;
  shipment: ProgressRow;
  handover: Handover;
  now: Date;
}

function happenedAt({ handover, now }: Attempt, notBefore: Date): Date {
  const dated = readPastInstant(handover.at, now);
  if (dated && dated < notBefore)
    throw Refusal.ruledOut("before_previous_stage", "at", BEFORE_PREVIOUS_STAGE);
  return dated ?? latest(now, [notBefore]);
}

/** The only way to "collected" and "delivered". */
@Injectable()
export class HandoverService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly windows: WindowKeeper,
    private readonly documents: DocumentsService,
  ) {}

  async handOver(actor: Viewer, id: string, handover: Handover): Promise<void> {
    if (handover.at && actor.role !== "staff")
      throw Refusal.forbidden("Only the office can date a handover back.");
    // A wrong code's refusal is returned and thrown afterwards, so that its count commits.
    const refusal = await this.database.transaction(async (tx) => {
      const shipment = await holdShipment(tx, id, actor);
      const now = this.clock.now();
      if (shipment.lockedUntil && shipment.lockedUntil > now) throw locked(shipment.lockedUntil);
      const attempt = { tx, actor, shipment, handover, now };
      const { kind, seals = [] } = handover;
      const success = await (kind === "collection" ? this.collect(attempt) : this.deliver(attempt));
      await tx
        .insert(handoverAttempts)
        .values({ id: v7(), shipmentId: id, agentId: actor.id, kind, success, at: now });
      if (!success) return this.countFailure(attempt);
      await recordSeals(tx, id, seals, "seals", attempt);
      return null;
    });
    if (refusal) throw refusal;
  }

  private async collect(attempt: Attempt): Promise<boolean> {
    const { tx, actor, shipment, handover, now } = attempt;
    const id = shipment.shipmentId;
    const { collectionCode } = await bookedAs(tx, id);
    const matches = handover.code === collectionCode;
    if (matches && shipment.collectedOn) {
      const collection = and(eq(timelineEntries.shipmentId, id), eq(timelineEntries.status, "collected"));
      throw codeUsed(one(await tx.select().from(timelineEntries).where(collection)).at);
    }
    requireMove(shipment.status, "collected", actor, "handover");
    if (!matches) return false;
    const at = happenedAt(attempt, shipment.stageAt);
    const { set, entry } = entering("collected", at);
    await this.windows.record(
      tx,
      { ids: [id], actor, now, set: { ...set, ...NO_FAILURES, collectedOn: officeDay(at) } },
      entry,
    );
    return true;
  }

  private async deliver(attempt: Attempt): Promise<boolean> {
    const { tx, actor, shipment, handover, now } = attempt;
    const id = shipment.shipmentId;
    const recipients = await recipientsOf(tx, id);
    refuseUsedDeliveryCode(recipients, handover.code);
    requireMove(shipment.status, "delivered", actor, "handover");
    const recipient = recipientWithCode(recipients, handover);
    if (!recipient) return false;
    const at = happenedAt(attempt, recipient.outForDeliveryAt ?? shipment.stageAt);
    await changeRecipient(tx, recipient, { deliveredAt: at });
    const deliveredCount = shipment.deliveredCount + 1;
    const last =
      deliveredCount === recipients.length
        ? entering(
            "delivered",
            latest(
              at,
              recipients.map(({ deliveredAt }) => deliveredAt),
            ),
          )
        : undefined;
    const entries: NewEntry[] = last ? [last.entry] : [];
    if (recipients.length > 1) entries.push({ kind: "handover", at, recipientIds: [recipient.recipientId] });
    const set = { ...last?.set, ...NO_FAILURES, deliveredCount };
    await recordChange(tx, { ids: [id], actor, now, set, entries, rowChanged: true });
    if (last) await this.documents.issue(tx, id, "delivery_note", now);
    return true;
  }

  private async countFailure({ tx, actor, shipment, now }: Attempt): Promise<Refusal> {
    const failedAttempts = shipment.failedAttempts + 1;
    if (failedAttempts < RULES.handoverAttempts) {
      await tx.update(progress).set({ failedAttempts }).where(eq(progress.shipmentId, shipment.shipmentId));
      return wrongCode(RULES.handoverAttempts - failedAttempts);
    }
    const lockedUntil = new Date(now.getTime() + RULES.handoverLockMinutes * 60_000);
    await recordChange(tx, {
      ids: [shipment.shipmentId],
      actor,
      now,
      set: { failedAttempts: 0, lockedUntil },
    });
    return locked(lockedUntil);
  }
}
