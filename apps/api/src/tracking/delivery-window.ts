import type { DaySpan, Office } from "@ips/shared/contracts/office";
import { type Day, type DayRange, plusDays } from "@ips/shared/days";

export interface WindowFacts {
  ownWindowFrom: Day | null;
  ownWindowTo: Day | null;
  containerWindowFrom: Day | null;
  containerWindowTo: Day | null;
  arrivedOn: Day | null;
  expectedArrival: Day | null;
  collectedOn: Day | null;
  collectionDate: Day | null;
}

export function rangeOf(from: Day | null, to: Day | null): DayRange | null {
  return from && to ? { from, to } : null;
}

function after(day: Day | null, { least, most }: DaySpan): DayRange | null {
  return day === null ? null : { from: plusDays(day, least), to: plusDays(day, most) };
}

export function windowAfterCollection(day: Day | null, office: Office): DayRange | null {
  return after(day, office.transitDays);
}

/** The best that is known: what staff set, else from the arrival, else from the collection. */
export function deliveryWindow(facts: WindowFacts, office: Office): DayRange | null {
  return (
    rangeOf(facts.ownWindowFrom, facts.ownWindowTo) ??
    rangeOf(facts.containerWindowFrom, facts.containerWindowTo) ??
    after(facts.arrivedOn ?? facts.expectedArrival, office.daysAfterArrival) ??
    windowAfterCollection(facts.collectedOn ?? facts.collectionDate, office)
  );
}
