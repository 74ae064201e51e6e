import { format } from "date-fns/format";
import type { Day, DayRange } from "./days";
import { counted } from "./goods";

// Noon on the local clock, which no change of the clocks skips, so that every zone prints the same day.
const onDay = (day: Day): Date => new Date(`${day}T12:00:00`);

/** "Fri 12 Feb" */
export function showDay(day: Day): string {
  return format(onDay(day), "EEE d MMM");
}

/** "14 Oct 2026" */
export function showDayAndYear(day: Day): string {
  return format(onDay(day), "d MMM yyyy");
}

/** "3 – 8 Mar", "15 Feb – 1 Mar"; `long` spells the months out. */
export function showRange({ from, to }: DayRange, length: "short" | "long" = "short"): string {
  const pattern = length === "long" ? "d MMMM" : "d MMM";
  const end = format(onDay(to), pattern);
  if (from === to) return end;
  return `${format(onDay(from), from.slice(0, 7) === to.slice(0, 7) ? "d" : pattern)} – ${end}`;
}

/** "Mon 28 Dec, 10:14", in the zone that the date carries. */
export function showMoment(moment: Date): string {
  return format(moment, "EEE d MMM, HH:mm");
}

/** The day of a moment, in the zone that it carries. */
export function dayOf(moment: Date): Day {
  return format(moment, "yyyy-MM-dd");
}

/** "just now", "2 min ago", "3 hours ago", "21 days ago" */
export function showAge(then: Date, now: Date): string {
  const minutes = Math.floor((now.getTime() - then.getTime()) / 60_000);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 24 ? counted(hours, "hour") : counted(Math.floor(hours / 24), "day")} ago`;
}
