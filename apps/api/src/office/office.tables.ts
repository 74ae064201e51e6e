import type { Office } from "@ips/shared/contracts/office";
import { sql } from "drizzle-orm";
import { boolean, check, jsonb, pgTable } from "drizzle-orm/pg-core";

/** One row at most. Until staff save it, the defaults apply. */
export const officeSettings = pgTable(
  "office_settings",
  { single: boolean().primaryKey().default(true), settings: jsonb().$type<Office>().notNull() },
  (table) => [check("office_settings_single", sql`${table.single}`)],
);
