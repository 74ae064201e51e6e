import type { MapArea } from "@ips/shared/contracts/routes";
import { boolean, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { countryEnum } from "../accounts/accounts.tables";

export const routes = pgTable("routes", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  region: text().notNull(),
  country: countryEnum().notNull(),
  postcodePrefixes: text().array().notNull(),
  towns: text().array().notNull(),
  // Text, because the drivers turn an array of dates into instants in the server's own zone.
  collectionDates: text().array().notNull(),
  active: boolean().notNull(),
  mapArea: jsonb().$type<MapArea>(),
});

export type RouteRow = typeof routes.$inferSelect;
