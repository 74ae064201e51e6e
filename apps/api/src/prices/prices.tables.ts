import { ITEM_TYPES } from "@ips/shared/goods";
import { CURRENCIES } from "@ips/shared/money";
import { sql } from "drizzle-orm";
import { check, numeric, pgEnum, pgTable, unique, uuid } from "drizzle-orm/pg-core";

export const itemTypeEnum = pgEnum("item_type", ITEM_TYPES);
export const currencyEnum = pgEnum("currency", CURRENCIES);

/** Wide enough for the largest booking that the limits allow. */
export const MONEY = { precision: 15, scale: 2 };

export const priceRules = pgTable(
  "price_rules",
  {
    id: uuid().primaryKey().defaultRandom(),
    itemType: itemTypeEnum().notNull(),
    currency: currencyEnum().notNull(),
    unitPrice: numeric(MONEY).notNull(),
    sealPrice: numeric(MONEY).notNull(),
  },
  (table) => [
    unique("price_rules_one_each").on(table.itemType, table.currency),
    check("price_rules_not_negative", sql`${table.unitPrice} >= 0 and ${table.sealPrice} >= 0`),
  ],
);
