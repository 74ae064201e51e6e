import * as z from "zod";
import { LIMITS } from "../limits";
import { bareCode } from "../typed-text";
import { daySchema, idSchema, instantSchema, requiredText } from "./common";
import { recipientDetailsSchema } from "./recipients";
import { goodsSchema, HANDOVER_KINDS } from "./shipments";
import { statusSchema } from "./timeline";

const sixDigitCodeSchema = requiredText("the six-digit code", 40)
  .transform(bareCode)
  .pipe(z.string().regex(/^\d{6}$/, "The code is six digits."));

export const sealCodeSchema = requiredText("the seal code", 40)
  .transform((typed) => typed.toUpperCase().replace(/\s/g, ""))
  .pipe(z.string().regex(/^[A-Z0-9][A-Z0-9./#_-]*$/, "A seal code holds letters and digits."));

export const sealInputSchema = z.object({ code: sealCodeSchema });
export const sealVoidSchema = z.object({ note: requiredText("why it is voided", LIMITS.noteLength) });

export const handoverSchema = z.object({
  kind: z.enum(HANDOVER_KINDS, "Choose collection or delivery."),
  code: sixDigitCodeSchema,
  recipientId: idSchema.optional(),
  seals: z
    .array(sealCodeSchema)
    .max(LIMITS.sealsPerCall, `Record at most ${LIMITS.sealsPerCall} seals.`)
    .optional(),
  /** Staff only. */
  at: instantSchema.optional(),
});
export type Handover = z.output<typeof handoverSchema>;

export const handoverDoneSchema = z.object({ ok: z.literal(true) });
export type HandoverDone = z.output<typeof handoverDoneSchema>;

export const lookupQuerySchema = z.object({ q: requiredText("a shipment number", 100) });

/** What the door needs. Names and addresses come only for the leg that is due. */
export const doorViewSchema = z.object({
  id: idSchema,
  number: z.string(),
  status: statusSchema,
  due: z.enum(HANDOVER_KINDS).nullable(),
  lockedUntil: instantSchema.nullable(),
  sealRequested: z.boolean(),
  seals: z.array(z.string()),
  collection: z
    .object({
      name: z.string(),
      phone: z.string().nullable(),
      address: z.string(),
      postcode: z.string(),
      date: daySchema.nullable(),
      items: z.array(goodsSchema),
    })
    .nullable(),
  /** Those who are out for delivery and still waiting. */
  recipients: z.array(recipientDetailsSchema.extend({ recipientId: idSchema, items: z.array(goodsSchema) })),
});
export type DoorView = z.output<typeof doorViewSchema>;
