import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";

export const recipients = pgTable(
  "recipients",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    phone: text().notNull(),
    city: text().notNull(),
    addressLine: text(),
    depotPickup: boolean().notNull(),
    depotName: text(),
  },
  (table) => [index().on(table.ownerId, table.id)],
);
