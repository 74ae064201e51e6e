import { index, pgTable, primaryKey, smallint, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../adapters/database/columns";

export const storedAnswers = pgTable(
  "stored_answers",
  {
    // No foreign key: its lock on the user's row, taken last, could deadlock with an erasure.
    userId: uuid().notNull(),
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    refusalStatus: smallint(),
    body: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] }), index().on(table.expiresAt)],
);
