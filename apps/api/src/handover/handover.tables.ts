import { HANDOVER_KINDS } from "@ips/shared/contracts/shipments";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";
import { shipments } from "../shipments/shipments.tables";

export const handoverKindEnum = pgEnum("handover_kind", HANDOVER_KINDS);

export const handoverAttempts = pgTable(
  "handover_attempts",
  {
    id: uuid().primaryKey(),
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    kind: handoverKindEnum().notNull(),
    success: boolean().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.shipmentId)],
);

export const seals = pgTable(
  "seals",
  {
    id: uuid().primaryKey(),
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    code: text().notNull(),
    /** The code without separators, so that AB-12 and AB12 are one seal. A voided code stays taken. */
    bareCode: text().notNull().unique("seals_code_unique"),
    recordedBy: uuid()
      .notNull()
      .references(() => users.id),
    recordedAt: instant().notNull(),
    voidedAt: instant(),
    voidedBy: uuid().references(() => users.id),
    voidNote: text(),
  },
  (table) => [
    index().on(table.shipmentId),
    check("seals_void_has_an_author", sql`(${table.voidedAt} is null) = (${table.voidedBy} is null)`),
  ],
);
