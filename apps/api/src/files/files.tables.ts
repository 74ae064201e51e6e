import { customType, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const files = pgTable(
  "files",
  {
    key: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    contentType: text().notNull(),
    bytes: bytea().notNull(),
    createdAt: instant().notNull(),
    /** Set until an upload is attached to something. */
    expiresAt: instant(),
  },
  (table) => [index().on(table.ownerId, table.createdAt), index().on(table.expiresAt)],
);
