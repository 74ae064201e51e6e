import * as z from "zod";

type FieldPath = PropertyKey[];

/**
 * A form's schema, where what is typed differs in shape from what is sent: a list in one box, say.
 * `fieldOf` gives the form's field for a path in the contract.
 */
export function throughContract<Typed, Parsed>(
  contract: z.ZodType<Parsed>,
  toBody: (typed: Typed) => unknown,
  fieldOf: (path: FieldPath, typed: Typed) => FieldPath,
): z.ZodType<Parsed, Typed> {
  return z.custom<Typed>().transform((typed, context) => {
    const result = contract.safeParse(toBody(typed));
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) {
      context.addIssue({ code: "custom", path: fieldOf(path, typed), message });
    }
    return z.NEVER;
  });
}

/** A number as typed, with its unit or without. Anything else is NaN, which a contract refuses. */
export function typedNumber(typed: string, unit: RegExp): number {
  const bare = typed.replace(unit, "").trim();
  return bare ? Number(bare) : NaN;
}

/** The form's path for `list.index.field` in a body that left the blank rows out. */
export function pathAmongBlanks<Row>(
  path: FieldPath,
  rows: readonly Row[],
  filledIn: (row: Row) => boolean,
): FieldPath {
  const sentRows = rows.flatMap((row, index) => (filledIn(row) ? [index] : []));
  return path.map((part) => (typeof part === "number" ? (sentRows[part] ?? part) : part));
}
