import { sql } from "drizzle-orm";
import { check, date, index, numeric, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";
import { currencyEnum, MONEY } from "../prices/prices.tables";

/** "expired" is not stored: it is an answered quote whose last day has passed. */
export const quoteStatusEnum = pgEnum("quote_status", ["open", "answered", "booked", "declined"]);

export const quotes = pgTable(
  "quotes",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    description: text().notNull(),
    photoKeys: uuid().array().notNull(),
    postcode: text().notNull(),
    destinationCity: text().notNull(),
    status: quoteStatusEnum().notNull(),
    price: numeric(MONEY),
    currency: currencyEnum().notNull(),
    validUntil: date(),
    declineReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index().on(table.status, table.id),
    check(
      "quotes_answer_is_whole",
      sql`${table.status} in ('open', 'declined') or (${table.price} is not null and ${table.validUntil} is not null)`,
    ),
  ],
);
