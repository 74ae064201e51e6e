import { type Day, officeDay } from "@ips/shared/days";
import { Refusal } from "../common/refusal";

// A desk's clock may run a little ahead of the server's.
const CLOCK_SLACK_MS = 60_000;

/** The time that staff gave for something that has happened, if they gave one. */
export function readPastInstant(at: string | undefined, now: Date): Date | undefined {
  if (at === undefined) return undefined;
  const instant = new Date(at);
  if (instant.getTime() > now.getTime() + CLOCK_SLACK_MS) {
    throw Refusal.ruledOut(
      "in_the_future",
      "at",
      "That time is in the future. Give the time that it happened.",
    );
  }
  return instant > now ? now : instant;
}

export const BEFORE_PREVIOUS_STAGE = "That time is before its previous stage.";

/** Never earlier than what came before, even when another process's clock ran ahead of this one's. */
export function latest(first: Date, others: readonly (Date | null)[]): Date {
  return others.reduce<Date>((later, other) => (other && other > later ? other : later), first);
}

export function requireNotPast(day: Day, field: string, now: Date): void {
  if (day < officeDay(now))
    throw Refusal.ruledOut("in_the_past", field, "That day has passed. Choose today or later.");
}
