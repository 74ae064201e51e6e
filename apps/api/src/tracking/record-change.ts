import { type DayRange, officeDay, plusDays } from "@ips/shared/days";
import type { Topic } from "@ips/shared/notices";
import { RULES } from "@ips/shared/rules";
import type { Status } from "@ips/shared/stages";
import { type SQL, sql } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { announce } from "../live/announce";
import { amongIds } from "./hold";
import { type entryKindEnum, progress, type ProgressRow } from "./tracking.tables";

export interface NewEntry {
  kind: (typeof entryKindEnum.enumValues)[number];
  status?: Status;
  topic?: Topic;
  text?: string | null;
  recipientIds?: string[];
  previousWindow?: DayRange | null;
  window?: DayRange | null;
  fromContainer?: boolean;
  noticeId?: string;
  /** When it happened, if that is not now. */
  at?: Date;
}

export interface Change {
  /** Shipments that the transaction holds. */
  ids: readonly string[];
  actor: { id: string };
  now: Date;
  set?: Partial<Omit<ProgressRow, "shipmentId" | "ownerId" | "version" | "updatedAt">>;
  /** At most one of each kind. */
  entries?: NewEntry[];
  /** True when a list row changes in more than its stage and window. */
  rowChanged?: boolean;
}

function entryInsert(entry: NewEntry, { actor, now }: Change): SQL {
  return sql`
    insert into timeline_entries (shipment_id, version, kind, status, topic, text, recipient_ids, previous_from,
      previous_to, window_from, window_to, from_container, notice_id, at, recorded_at, actor_id)
    select shipment_id, version, ${entry.kind}, ${entry.status ?? null}, ${entry.topic ?? null}, ${entry.text ?? null},
      ${sql.param(entry.recipientIds ?? null)}, ${entry.previousWindow?.from ?? null}, ${entry.previousWindow?.to ?? null},
      ${entry.window?.from ?? null}, ${entry.window?.to ?? null}, ${entry.fromContainer ?? false},
      ${entry.noticeId ?? null}, ${entry.at ?? now}, ${now}, ${actor.id}
    from changed`;
}

/** Any entry is news, which restarts the count of quiet days once the goods have been collected. */
function overdueAfterNews({ set, now }: Change): SQL {
  const quietUntil = plusDays(officeDay(now), RULES.quietDays);
  return sql`case when ${set?.status ?? progress.status}::shipment_status >= 'collected'
    then ${quietUntil}::date else ${progress.overdueOn} end`;
}

/** The one way that a shipment changes: its version, its timeline and the announcement commit together. */
export async function recordChange(tx: Tx, change: Change): Promise<void> {
  const { ids, now, set, entries = [], rowChanged = false } = change;
  if (ids.length === 0) return;
  const update = tx
    .update(progress)
    .set({
      ...(entries.length > 0 && { overdueOn: overdueAfterNews(change) }),
      ...set,
      version: sql`${progress.version} + 1`,
      updatedAt: now,
    })
    .where(amongIds(progress.shipmentId, ids));
  const inserts = entries.map(
    (entry) => sql`, ${sql.identifier(entry.kind)} as (${entryInsert(entry, change)})`,
  );
  const statement = sql`
    with changed as (
      ${update.getSQL()}
      returning shipment_id, owner_id, status, version, updated_at, window_from, window_to, promised_by
    )${sql.join(inserts)}`;
  await announce(tx, statement, rowChanged);
}
