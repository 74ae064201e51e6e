import { folded } from "@ips/shared/typed-text";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { groupBy } from "../common/group-by";
import { shipmentRecipients } from "../shipments/shipments.tables";
import { amongIds, type Held, idsOf } from "./hold";
import { type Change, recordChange } from "./record-change";
import { entering } from "./stage-change";
import { timelineEntries } from "./tracking.tables";

export interface Whom {
  recipientIds?: string[];
  city?: string | null;
}

/** Those of one shipment who would go out now. */
export interface Going {
  recipientIds: string[];
  everyone: boolean;
}

/** For each shipment with somebody to send out, who that is. */
export async function findGoing(tx: Tx, held: readonly Held[], whom: Whom): Promise<Map<string, Going>> {
  const { shipmentId, recipientId, city, outForDeliveryAt } = shipmentRecipients;
  const rows = await tx
    .select({ shipmentId, recipientId, city, outForDeliveryAt })
    .from(shipmentRecipients)
    .where(amongIds(shipmentId, idsOf(held)));
  const going = new Map<string, Going>();
  for (const [id, recipients] of groupBy(rows, (row) => row.shipmentId)) {
    const recipientIds = recipients
      .filter((row) => !row.outForDeliveryAt && (whom.recipientIds?.includes(row.recipientId) ?? true))
      .filter((row) => !whom.city || folded(row.city) === folded(whom.city))
      .map((row) => row.recipientId);
    if (recipientIds.length > 0)
      going.set(id, { recipientIds, everyone: recipientIds.length === recipients.length });
  }
  return going;
}

/** When each shipment that is already out arrived. That, not another's going out, is a waiting recipient's previous stage. */
export async function findArrivals(tx: Tx, held: readonly Held[]): Promise<Map<string, Date>> {
  const { shipmentId, status, at } = timelineEntries;
  const out = held.filter((shipment) => shipment.status === "out_for_delivery");
  const rows = await tx
    .select({ shipmentId, at })
    .from(timelineEntries)
    .where(and(amongIds(shipmentId, idsOf(out)), eq(status, "arrived_zimbabwe")));
  return new Map(rows.map((row) => [row.shipmentId, row.at]));
}

/** The first recipient to go out moves the shipment; each later one is an entry under that stage. */
export async function dispatch(
  tx: Tx,
  held: readonly Held[],
  going: Map<string, Going>,
  { actor, now, at, note }: Pick<Change, "actor" | "now"> & { at: Date; note?: string | null },
): Promise<void> {
  const pairs = held.flatMap(
    ({ id }) => going.get(id)?.recipientIds.map((recipient) => ({ id, recipient })) ?? [],
  );
  await tx
    .update(shipmentRecipients)
    .set({ outForDeliveryAt: at })
    .where(
      and(
        isNull(shipmentRecipients.outForDeliveryAt),
        sql`(${shipmentRecipients.shipmentId}, ${shipmentRecipients.recipientId}) in (select * from
          unnest(${sql.param(idsOf(pairs))}::uuid[], ${sql.param(pairs.map(({ recipient }) => recipient))}::uuid[]))`,
      ),
    );
  const { set, entry } = entering("out_for_delivery", at, note);
  const whole = held.filter(({ id }) => going.get(id)?.everyone);
  await recordChange(tx, { ids: idsOf(whole), actor, now, set, entries: [entry] });
  for (const { id, status } of held.filter((shipment) => !going.get(shipment.id)?.everyone)) {
    const recipientIds = going.get(id)?.recipientIds;
    const change: Pick<Change, "set" | "entries"> =
      status === "out_for_delivery"
        ? { entries: [{ kind: "notice", topic: "dispatch", at, text: note, recipientIds }] }
        : { set, entries: [{ ...entry, recipientIds }] };
    await recordChange(tx, { ids: [id], actor, now, ...change });
  }
}
