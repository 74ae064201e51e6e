import { CHAT_ROLES, type Citation } from "@ips/shared/contracts/assistant";
import { index, jsonb, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";

export const chatRoleEnum = pgEnum("chat_role", CHAT_ROLES);

export const chatMessages = pgTable(
  "chat_messages",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: chatRoleEnum().notNull(),
    text: text().notNull(),
    cited: jsonb().$type<Citation[]>().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.id)],
);
