import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { amongIds } from "../tracking/hold";
import { notices, timelineEntries } from "../tracking/tracking.tables";
import { REMOVED } from "./mentions";

export interface Redaction {
  /** The shipments that show a text which changed. */
  shipmentIds: string[];
  /** Those texts, as they were. */
  texts: string[];
}

/** Strikes a person out of what staff wrote for a whole container or collection round that held their shipments. */
export async function redactSharedText(tx: Tx, ownIds: string[], mentions: RegExp): Promise<Redaction> {
  const own = sql`any(${sql.param(ownIds)}::uuid[])`;
  // A shipment that was taken out of its container still has that container's notices.
  const containers = sql`(
    select container_id from shipments where id = ${own}
    union select n.container_id from timeline_entries t join notices n on n.id = t.notice_id where t.shipment_id = ${own})`;
  const fellows = sql`(
    select id from shipments where container_id in ${containers}
    union select s.id from shipments o join shipments s using (route_id, collection_date) where o.id = ${own})`;
  const inContainers = inArray(notices.containerId, containers);
  const onFellows = and(inArray(timelineEntries.shipmentId, fellows), isNotNull(timelineEntries.text));
  const written = [
    ...(await tx.selectDistinct({ text: notices.text }).from(notices).where(inContainers)),
    ...(await tx.selectDistinct({ text: timelineEntries.text }).from(timelineEntries).where(onFellows)),
  ];
  const texts = written.flatMap(({ text }) => (text?.match(mentions) ? [text] : []));

  const changed = [];
  for (const before of texts) {
    const text = before.replace(mentions, REMOVED);
    const shipment = { id: timelineEntries.shipmentId };
    const struck = await tx
      .update(notices)
      .set({ text })
      .where(and(inContainers, eq(notices.text, before)))
      .returning();
    const showing = amongIds(
      timelineEntries.noticeId,
      struck.map(({ id }) => id),
    );
    changed.push(
      await tx.select(shipment).from(timelineEntries).where(showing),
      await tx
        .update(timelineEntries)
        .set({ text })
        .where(and(onFellows, eq(timelineEntries.text, before)))
        .returning(shipment),
    );
  }
  return { shipmentIds: changed.flat().map(({ id }) => id), texts };
}
