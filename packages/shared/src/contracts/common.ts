import * as z from "zod";
import { LIMITS } from "../limits";
import { CURRENCIES, type Currency, readMoney } from "../money";
import { COUNTRIES, type Country } from "../people";
import { POSTCODE_HINTS, readPostcode } from "../postcodes";

export const idSchema = z.guid("That is not a valid id.");
export const countrySchema = z.enum(COUNTRIES, "Choose the United Kingdom (GB) or Ireland (IE).");
export const currencySchema = z.enum(CURRENCIES, "Choose GBP or EUR.");
export const moneySchema = z.string().regex(/^\d+\.\d{2}$/, 'Money is written like "190.00".');

const inThisCentury = (text: string): boolean => text.startsWith("20");
export const daySchema = z.iso
  .date({ error: "Choose a date, written like 2027-03-28.", abort: true })
  .refine(inThisCentury, "Check the year.");
export const instantSchema = z.iso
  .datetime({ offset: true, error: "Give a date and time, written like 2027-03-28T09:30:00Z.", abort: true })
  .refine(inThisCentury, "Check the year.");

export const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "The last day cannot be before the first." });

/** Text that may be empty. `what` reads in "Enter …": "a name", "the reason". */
export function anyText(what: string, most: number): z.ZodString {
  return z
    .string(`Enter ${what}.`)
    .trim()
    .max(most, `Keep this to ${most} characters or fewer.`)
    .refine((value) => !value.includes("\0"), "This holds a character that cannot be saved.");
}

export function requiredText(what: string, most: number): z.ZodString {
  return anyText(what, most).min(1, `Enter ${what}.`);
}

/** Left out, it stays left out; blank, it becomes null. */
export function optionalText(most: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return anyText("text", most)
    .nullable()
    .transform((value) => value || null)
    .optional();
}

export const reasonSchema = z.object({ reason: requiredText("a reason", LIMITS.noteLength) });
export type ReasonInput = z.input<typeof reasonSchema>;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number("The limit is a number.")
    .int("The limit is a whole number.")
    .min(1, "The limit is at least 1.")
    .max(LIMITS.pageSize, `The limit is at most ${LIMITS.pageSize}.`)
    .default(50),
  cursor: anyText("a cursor", 200).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** For a list that is short by nature: without a limit, it comes whole. */
export const shortListQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().optional(),
});
export type ShortListQuery = z.output<typeof shortListQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const problemSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** A message for each field at fault, by its dotted path: "items.0.quantity". */
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.output<typeof problemSchema>;

// The readers below depend on a second field, so they run in an object's transform.

export function refuseField(context: z.RefinementCtx, path: PropertyKey[], message: string): never {
  context.addIssue({ code: "custom", path, message });
  return z.NEVER;
}

export function postcodeField(context: z.RefinementCtx, typed: string, country: Country): string {
  return (
    readPostcode(typed, country)?.text ??
    refuseField(context, ["postcode"], `Enter ${POSTCODE_HINTS[country]}.`)
  );
}

export function moneyField(
  context: z.RefinementCtx,
  field: string,
  typed: string,
  currency: Currency,
): string {
  const read = readMoney(typed, currency);
  return "amount" in read ? read.amount : refuseField(context, [field], read.problem);
}
