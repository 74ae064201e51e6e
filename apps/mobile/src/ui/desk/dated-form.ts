import { refuseField } from "@ips/shared/contracts/common";
import { readMoment, type TypedMoment } from "@ips/shared/typed-time";
import * as z from "zod";

export interface Dated {
  /** Null means now. */
  at: TypedMoment | null;
}

/** The schema of a form for a move that can be dated back. */
export function datedForm<Typed extends Dated, Parsed>(
  contract: z.ZodType<Parsed>,
  toBody: (typed: Typed) => object,
): z.ZodType<Parsed, Typed> {
  return z
    .custom<Typed>()
    .transform((typed, context): unknown => ({
      ...toBody(typed),
      ...(typed.at && {
        at: readMoment(typed.at) ?? refuseField(context, ["at"], "Enter the time, like 14:30."),
      }),
    }))
    .pipe(contract);
}
