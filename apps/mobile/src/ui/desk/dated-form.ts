import { refuseField } from "@ips/shared/contracts/common";
import * as z from "zod";

/** A day and a time on this device's clock, as typed. Null means now. */
export type TypedMoment = { day: string; time: string } | null;

/** "9:30", "0930", "9.30" and "9:30 am" are all "09:30". */
export function readTimeOfDay(typed: string): string | null {
  const [, hour, minute = "00", half] =
    /^(\d{1,2})[:.h]?([0-5]\d)?(?:([ap])\.?m\.?)?$/.exec(typed.toLowerCase().replace(/\s/g, "")) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, "0")}:${minute}`;
}

function toInstant(moment: TypedMoment, context: z.RefinementCtx): string | undefined {
  if (!moment) return undefined;
  const time = readTimeOfDay(moment.time);
  if (!time) return refuseField(context, ["at"], "Enter the time, like 14:30.");
  return new Date(`${moment.day}T${time}:00`).toISOString();
}

/** The schema of a form for a move that can be dated back. */
export function datedForm<Typed extends { at: TypedMoment }, Parsed>(
  contract: z.ZodType<Parsed>,
  toBody: (typed: Typed) => object,
): z.ZodType<Parsed, Typed> {
  return z
    .custom<Typed>()
    .transform((typed, context): unknown => ({ ...toBody(typed), at: toInstant(typed.at, context) }))
    .pipe(contract);
}
