import { refuseField } from "@ips/shared/contracts/common";
import { readTime } from "@ips/shared/typed-time";
import * as z from "zod";

/** A day and a time on this device's clock, as typed. Null means now. */
export type TypedMoment = { day: string; time: string } | null;

function toInstant(moment: TypedMoment, context: z.RefinementCtx): string | undefined {
  if (!moment) return undefined;
  const time = readTime(moment.time);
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
