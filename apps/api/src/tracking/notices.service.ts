import type { Notice, NoticeInput } from "@ips/shared/contracts/timeline";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { v7 } from "uuid";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { holdContainer, holdContents } from "../containers/hold-container";
import { requireRecipients } from "../shipments/shipment-recipients";
import { holdShipment, holdShipments, idsOf, type Viewer } from "./hold";
import { recordChange } from "./record-change";
import { requireActive } from "./stage-change";
import { notices, progress, timelineEntries } from "./tracking.tables";

export function toNotice({ id, kind, text, at, withdrawnAt }: typeof notices.$inferSelect): Notice {
  return { id, kind, text, at: at.toISOString(), withdrawnAt: withdrawnAt?.toISOString() ?? null };
}

@Injectable()
export class NoticesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  postOnShipment(actor: Viewer, shipmentId: string, input: NoticeInput): Promise<Notice> {
    return this.database.transaction(async (tx) => {
      requireActive((await holdShipment(tx, shipmentId, actor)).status);
      if (input.recipientId) await requireRecipients(tx, shipmentId, [input.recipientId]);
      return this.post(tx, actor, { shipmentId }, [shipmentId], input);
    });
  }

  postOnContainer(actor: Viewer, containerId: string, input: NoticeInput): Promise<Notice> {
    if (input.recipientId)
      throw Refusal.invalid({ recipientId: "A container's notice goes to everyone in it." });
    return this.database.transaction(async (tx) => {
      await holdContainer(tx, containerId);
      return this.post(tx, actor, { containerId }, idsOf(await holdContents(tx, containerId)), input);
    });
  }

  /** Hides it from senders and recipients. Staff still see it, marked. */
  withdraw(actor: Viewer, id: string): Promise<Notice> {
    return this.database.transaction(async (tx) => {
      const [notice] = await tx.select().from(notices).where(eq(notices.id, id)).for("no key update");
      if (!notice) throw Refusal.notFound("notice");
      if (notice.withdrawnAt) throw Refusal.conflict("withdrawn", "This notice is already withdrawn.");
      const told = tx
        .select({ id: timelineEntries.shipmentId })
        .from(timelineEntries)
        .where(eq(timelineEntries.noticeId, id));
      const held = await holdShipments(tx, sql`${progress.shipmentId} in ${told}`);
      const now = this.clock.now();
      await recordChange(tx, { ids: idsOf(held), actor, now });
      const withdrawal = { withdrawnAt: now, withdrawnBy: actor.id };
      return toNotice(one(await tx.update(notices).set(withdrawal).where(eq(notices.id, id)).returning()));
    });
  }

  private async post(
    tx: Tx,
    actor: Viewer,
    subject: { shipmentId: string } | { containerId: string },
    ids: string[],
    { kind, text, recipientId }: NoticeInput,
  ): Promise<Notice> {
    const now = this.clock.now();
    const notice = one(
      await tx
        .insert(notices)
        .values({ id: v7(), ...subject, kind, text, at: now })
        .returning(),
    );
    await recordChange(tx, {
      ids,
      actor,
      now,
      entries: [
        {
          kind: "notice",
          topic: kind,
          noticeId: notice.id,
          fromContainer: "containerId" in subject,
          recipientIds: recipientId ? [recipientId] : undefined,
        },
      ],
    });
    return toNotice(notice);
  }
}
