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
