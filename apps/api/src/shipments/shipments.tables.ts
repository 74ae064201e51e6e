import type { Goods } from "@ips/shared/goods";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";
import { containers } from "../containers/containers.tables";
import { currencyEnum, itemTypeEnum, MONEY } from "../prices/prices.tables";
import { quotes } from "../quotes/quotes.tables";
import { routes } from "../routes/routes.tables";

/** What was booked. Where it is now lives in `progress`. Ids are UUIDv7, so they sort by age. */
export const shipments = pgTable(
  "shipments",
  {
    id: uuid().primaryKey(),
    number: text().notNull().unique(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    routeId: uuid().references(() => routes.id),
    collectionDate: date(),
    collectionAddress: text().notNull(),
    collectionPostcode: text().notNull(),
    total: numeric(MONEY).notNull(),
    currency: currencyEnum().notNull(),
    quoteId: uuid()
      .unique("shipments_one_for_a_quote")
      .references(() => quotes.id),
    sealRequested: boolean().notNull(),
    collectionCode: text(),
    qrToken: text().unique("shipments_qr_token_unique"),
    containerId: uuid().references(() => containers.id),
    createdAt: instant().notNull(),
    // Summaries of the recipients and items, so that a list or a search reads no other table.
    destinations: text().array().notNull(),
    goods: jsonb().$type<Goods[]>().notNull(),
    recipientCount: integer().notNull(),
    depotOnly: boolean().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index().on(table.containerId, table.id),
    index().on(table.routeId, table.collectionDate),
    index("shipments_search").using("gin", table.searchText.op("gin_trgm_ops")),
    check("shipments_total_not_negative", sql`${table.total} >= 0`),
    check("shipments_code_is_six_digits", sql`${table.collectionCode} ~ '^[0-9]{6}$'`),
    check("shipments_have_a_recipient", sql`${table.recipientCount} > 0`),
  ],
);

/** A shipment's own copy of a recipient, so that editing or deleting the saved one rewrites nothing. */
export const shipmentRecipients = pgTable(
  "shipment_recipients",
  {
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    recipientId: uuid().notNull(),
    position: integer().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    city: text().notNull(),
    addressLine: text(),
    depotPickup: boolean().notNull(),
    depotName: text(),
    deliveryCode: text(),
    outForDeliveryAt: instant(),
    deliveredAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.shipmentId, table.recipientId] }),
    index().on(table.recipientId),
    unique("shipment_recipients_codes_differ").on(table.shipmentId, table.deliveryCode),
    check("shipment_recipients_code_is_six_digits", sql`${table.deliveryCode} ~ '^[0-9]{6}$'`),
    check(
      "shipment_recipients_go_out_first",
      sql`${table.deliveredAt} is null or coalesce(${table.deliveredAt} >= ${table.outForDeliveryAt}, false)`,
    ),
  ],
);

export type ShipmentRecipientRow = typeof shipmentRecipients.$inferSelect;

export const shipmentItems = pgTable(
  "shipment_items",
  {
    id: uuid().primaryKey(),
    shipmentId: uuid().notNull(),
    recipientId: uuid().notNull(),
    itemType: itemTypeEnum().notNull(),
    quantity: integer().notNull(),
    description: text(),
    unitPrice: numeric(MONEY).notNull(),
    /** Zero when no seals were asked for. */
    sealPrice: numeric(MONEY).notNull(),
  },
  (table) => [
    index().on(table.shipmentId),
    foreignKey({
      name: "shipment_items_recipient_fk",
      columns: [table.shipmentId, table.recipientId],
      foreignColumns: [shipmentRecipients.shipmentId, shipmentRecipients.recipientId],
    }),
    check("shipment_items_quantity_positive", sql`${table.quantity} > 0`),
  ],
);
