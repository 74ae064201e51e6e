import { COUNTRIES, ROLES } from "@ips/shared/people";
import { sql } from "drizzle-orm";
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../adapters/database/columns";

export const roleEnum = pgEnum("role", ROLES);
export const countryEnum = pgEnum("country", COUNTRIES);

/** Rows are never deleted, because history points at them: erasure blanks them. */
export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    role: roleEnum().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    postcode: text(),
    city: text(),
    country: countryEnum().notNull(),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
    disabledAt: instant(),
    erasedAt: instant(),
  },
  (table) => [
    uniqueIndex("users_email_unique")
      .on(table.email)
      .where(sql`${table.erasedAt} is null`),
    index().on(table.createdAt, table.id),
    index("users_search").using(
      "gin",
      table.name.op("gin_trgm_ops"),
      table.email.op("gin_trgm_ops"),
      table.phone.op("gin_trgm_ops"),
    ),
  ],
);

export type UserRow = typeof users.$inferSelect;

export const passwordResets = pgTable("password_resets", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});
