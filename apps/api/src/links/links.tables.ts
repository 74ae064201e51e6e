import { foreignKey, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../adapters/database/columns";
import { shipmentRecipients } from "../shipments/shipments.tables";

/** The token is kept as it is, so that the sender can share the same link again. */
export const links = pgTable(
  "links",
  {
    id: uuid().primaryKey().defaultRandom(),
    shipmentId: uuid().notNull(),
    recipientId: uuid().notNull(),
    token: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("links_one_for_a_recipient").on(table.shipmentId, table.recipientId),
    foreignKey({
      name: "links_recipient_fk",
      columns: [table.shipmentId, table.recipientId],
      foreignColumns: [shipmentRecipients.shipmentId, shipmentRecipients.recipientId],
    }),
  ],
);
