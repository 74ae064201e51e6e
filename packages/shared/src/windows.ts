import { type Day, type DayRange, daysBetween, officeDay } from "./days";

export function windowHasPassed(window: DayRange | null, now: Date): boolean {
  return window !== null && window.to < officeDay(now);
}

/** How far a window ends after the day that was promised, or undefined when it does not. */
export function daysLaterThan(promisedBy: Day | null, windowEnd: Day | null): number | undefined {
  return promisedBy && windowEnd && windowEnd > promisedBy ? daysBetween(promisedBy, windowEnd) : undefined;
}
