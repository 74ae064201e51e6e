import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

export class DatabaseUnavailable extends Error {}

function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function sqlState(error: unknown): string | undefined {
  const cause = driverError(error);
  return cause instanceof DatabaseError ? cause.code : undefined;
}

// Lost connection, deadlock, exhausted resources, shutdown.
const PASSING_STATES = /^(08|40|53|57)/;
// `pg` gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered a connection error|(read|write) E[A-Z]+$)/;

/** Whether the same call may well succeed a moment later. */
export function isOutage(error: unknown): boolean {
  const cause = driverError(error);
  if (cause instanceof DatabaseError) return PASSING_STATES.test(cause.code ?? "");
  return (
    cause instanceof DatabaseUnavailable || (cause instanceof Error && LOST_CONNECTION.test(cause.message))
  );
}
