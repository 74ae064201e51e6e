import { bigint, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { instant } from "../adapters/database/columns";

// Both tables are unlogged: they describe open connections, which no crash outlives.

/** An API process. Its streams stop counting when it stops renewing its row. */
export const streamHosts = pgTable("stream_hosts", {
  id: uuid().primaryKey(),
  expiresAt: instant().notNull(),
});

export const openStreams = pgTable(
  "open_streams",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    /** A user or a link. */
    holderId: uuid().notNull(),
    hostId: uuid().notNull(),
  },
  (table) => [index().on(table.holderId)],
);
