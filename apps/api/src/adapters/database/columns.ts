import { type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";

/** Milliseconds, as in a JavaScript Date, so that a value read back compares equal to the stored one. */
export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}
