import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";
import { pino } from "pino";

/** Log ids and route patterns, never a URL, a body or anything that a person typed. */
export const log = pino({ base: { pid: process.pid }, timestamp: pino.stdTimeFunctions.isoTime });

/** Query errors quote their parameters and the rows at fault, so only their codes are kept. */
export function describeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { name: typeof error };
  const frames = error.stack?.split("\n").filter((line) => line.startsWith("    at "));
  if (error instanceof DatabaseError) {
    return { name: "DatabaseError", code: error.code, constraint: error.constraint, frames };
  }
  return { name: error.name, message: error.message, frames };
}
