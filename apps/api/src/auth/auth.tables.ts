import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull(),
    previousTokenHash: text(),
    expiresAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.endedAt)],
);

export const signingKeys = pgTable("signing_keys", {
  name: text().primaryKey(),
  secret: text().notNull(),
});

export const throttles = pgTable("throttles", {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
