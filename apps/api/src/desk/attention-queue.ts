import type { Page, PageQuery } from "@ips/shared/contracts/common";
import type { AttentionReason, AttentionRow, ShipmentRow } from "@ips/shared/contracts/shipments";
import { type Day, officeDay } from "@ips/shared/days";
import { windowHasPassed } from "@ips/shared/windows";
import { Injectable } from "@nestjs/common";
import { NIL } from "uuid";
import { z } from "zod";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { one } from "../common/one";
import { readCursor, toPage } from "../common/paging";
import { ROW_TABLES, STAFF_ROW_COLUMNS, type Stored, withWindow } from "../shipments/row-query";

// A lock ends in minutes and somebody is waiting at a door, so locks sort before every day.
const LOCKS_DAY = "2000-01-01";
const dayAndIdKey = z.tuple([z.iso.date(), z.guid()]);

// Parameters: $1 now, $2 today. These are spelt as the index progress_attention has them.
const DUE_ON = "least(overdue_on, window_to + 1)";
const LOCKED = "locked_until > $1";
const OVERDUE = `status between 'booking_confirmed' and 'out_for_delivery' and ${DUE_ON} <= $2 and (${LOCKED}) is not true`;

const PAGE = `
  select ${STAFF_ROW_COLUMNS}, due.day as "dueOn", p.overdue_on <= $2 as overdue
  from ${ROW_TABLES} join (
    (select shipment_id, date '${LOCKS_DAY}' as day from progress
      where ${LOCKED} and (date '${LOCKS_DAY}', shipment_id) > ($3, $4))
    union all
    (select shipment_id, ${DUE_ON} from progress
      where ${OVERDUE} and (${DUE_ON}, shipment_id) > ($3, $4) order by 2, 1 limit $5)
    order by 2, 1 limit $5
  ) due on due.shipment_id = s.id
  order by due.day, s.id`;

const COUNT = `
  select (select count(*) from progress where ${LOCKED}) + (select count(*) from progress where ${OVERDUE}) as count`;

type Due = Stored<ShipmentRow> & { dueOn: Day; overdue: boolean | null };

function toAttentionRow({ dueOn, overdue, ...stored }: Due, now: Date): AttentionRow {
  const row = withWindow(stored);
  const reasons: AttentionReason[] = [];
  if (dueOn === LOCKS_DAY) reasons.push("locked");
  if (windowHasPassed(row.window, now)) reasons.push("window_passed");
  if (overdue) reasons.push(row.status === "booking_confirmed" ? "missed_collection" : "no_news");
  return { ...row, reasons };
}

/** The shipments that the office should look at, the longest overdue first. */
@Injectable()
export class AttentionQueue {
  private readonly page: (...values: unknown[]) => Promise<Due[]>;
  private readonly total: (...values: unknown[]) => Promise<{ count: number }[]>;

  constructor(
    database: Database,
    private readonly clock: Clock,
  ) {
    this.page = database.prepare("attention_page", PAGE);
    this.total = database.prepare("attention_count", COUNT);
  }

  async list({ limit, cursor }: PageQuery): Promise<Page<AttentionRow>> {
    const now = this.clock.now();
    const after = readCursor(cursor, dayAndIdKey) ?? [LOCKS_DAY, NIL];
    const rows = await this.page(now, officeDay(now), ...after, limit + 1);
    const { items, nextCursor } = toPage(rows, limit, ({ dueOn, id }) => [dueOn, id]);
    return { items: items.map((due) => toAttentionRow(due, now)), nextCursor };
  }

  async count(): Promise<number> {
    const now = this.clock.now();
    return one(await this.total(now, officeDay(now))).count;
  }
}
