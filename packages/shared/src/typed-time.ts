/** "9:05", "09.05", "0905" and "9:05 am" are all "09:05". */
export function readTime(typed: string): string | null {
  const [, hours, minutes = "00", half] =
    /^(\d{1,2})[:.h]?([0-5]\d)?([ap]m)?$/.exec(typed.toLowerCase().replace(/\s|(?<=[apm])\./g, "")) ?? [];
  if (hours === undefined) return null;
  const hour = Number(hours);
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  const onTheClock = half ? (hour % 12) + (half === "pm" ? 12 : 0) : hour;
  return `${String(onTheClock).padStart(2, "0")}:${minutes}`;
}

/** A day and a time, as typed. */
export interface TypedMoment {
  day: string;
  time: string;
}

/** The instant on this device's clock, or null where the time cannot be read. */
export function readMoment({ day, time }: TypedMoment): string | null {
  const onTheClock = readTime(time);
  return onTheClock && new Date(`${day}T${onTheClock}:00`).toISOString();
}
