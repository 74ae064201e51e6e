/** A calendar day, "2027-03-28". It is the same day in every time zone, and sorts as text. */
export type Day = string;

export interface DayRange {
  from: Day;
  to: Day;
}

export const OFFICE_ZONE = "Europe/London";
export const ZIMBABWE_ZONE = "Africa/Harare";
export const DAY_MS = 86_400_000;

const officeCalendar = new Intl.DateTimeFormat("en-GB", {
  timeZone: OFFICE_ZONE,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

/** The day that the office's calendar shows at an instant. */
export function officeDay(instant: Date): Day {
  return officeCalendar.format(instant).split("/").reverse().join("-");
}

export function plusDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

export function sameRange(a: DayRange | null, b: DayRange | null): boolean {
  return a?.from === b?.from && a?.to === b?.to;
}
