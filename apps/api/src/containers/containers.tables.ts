import { date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../adapters/database/columns";

/** One voyage of a container: the same steel box may sail again under the same number. */
export const containers = pgTable(
  "containers",
  {
    id: uuid().primaryKey(),
    number: text().notNull(),
    vessel: text(),
    expectedArrival: date(),
    windowFrom: date(),
    windowTo: date(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.number)],
);

export type ContainerRow = typeof containers.$inferSelect;
