import { NOTICE_KINDS, TOPICS } from "@ips/shared/notices";
import { STATUSES } from "@ips/shared/stages";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";
import { containers } from "../containers/containers.tables";
import { shipments } from "../shipments/shipments.tables";

export const statusEnum = pgEnum("shipment_status", STATUSES);
/** In the order that entries made by one change are shown. */
export const entryKindEnum = pgEnum("entry_kind", ["handover", "stage", "notice", "estimate"]);
export const topicEnum = pgEnum("entry_topic", TOPICS);
export const noticeKindEnum = pgEnum("notice_kind", NOTICE_KINDS);

/**
 * Where each shipment is. It is apart from `shipments` because a container's move rewrites thousands of these rows,
 * and every column and index here adds to that. Its row is the lock for any change to the shipment.
 */
export const progress = pgTable(
  "progress",
  {
    shipmentId: uuid()
      .primaryKey()
      .references(() => shipments.id),
    ownerId: uuid().notNull(),
    status: statusEnum().notNull(),
    version: integer().notNull(),
    updatedAt: instant().notNull(),
    /** When the current stage began. */
    stageAt: instant().notNull(),
    windowFrom: date(),
    windowTo: date(),
    ownWindowFrom: date(),
    ownWindowTo: date(),
    /** The end of the window at collection, against which a delay is measured. */
    promisedBy: date(),
    collectedOn: date(),
    arrivedOn: date(),
    deliveredCount: integer().notNull().default(0),
    failedAttempts: integer().notNull().default(0),
    lockedUntil: instant(),
    /** The first day on which, unless something happens, a collection is missed or the silence is too long. */
    overdueOn: date(),
  },
  (table) => [
    index().on(table.status, table.shipmentId),
    index("progress_attention")
      .on(sql`least(${table.overdueOn}, ${table.windowTo} + 1)`, table.shipmentId)
      .where(sql`${table.status} between 'booking_confirmed' and 'out_for_delivery'`),
    index()
      .on(table.lockedUntil)
      .where(sql`${table.lockedUntil} is not null`),
    check("progress_window_in_order", sql`${table.windowFrom} <= ${table.windowTo}`),
  ],
);

export type ProgressRow = typeof progress.$inferSelect;

export const notices = pgTable(
  "notices",
  {
    id: uuid().primaryKey(),
    containerId: uuid().references(() => containers.id),
    shipmentId: uuid().references(() => shipments.id),
    kind: noticeKindEnum().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
    withdrawnAt: instant(),
    withdrawnBy: uuid().references(() => users.id),
  },
  (table) => [
    index().on(table.containerId),
    index().on(table.shipmentId),
    check("notices_have_one_subject", sql`num_nonnulls(${table.containerId}, ${table.shipmentId}) = 1`),
  ],
);

/**
 * A notice's text stays in `notices`. There is no foreign key, as each would cost a look-up a row:
 * entries are made only from the rows of `progress` that the same statement has just changed.
 */
export const timelineEntries = pgTable(
  "timeline_entries",
  {
    shipmentId: uuid().notNull(),
    version: integer().notNull(),
    kind: entryKindEnum().notNull(),
    status: statusEnum(),
    topic: topicEnum(),
    text: text(),
    recipientIds: uuid().array(),
    previousFrom: date(),
    previousTo: date(),
    windowFrom: date(),
    windowTo: date(),
    fromContainer: boolean().notNull().default(false),
    noticeId: uuid(),
    at: instant().notNull(),
    recordedAt: instant().notNull(),
    actorId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shipmentId, table.version, table.kind] }),
    index()
      .on(table.noticeId)
      .where(sql`${table.noticeId} is not null`),
    check("timeline_stage_has_status", sql`(${table.kind} = 'stage') = (${table.status} is not null)`),
  ],
);
