import * as z from "zod";
import { LIMITS } from "../limits";
import { RULES } from "../rules";
import {
  anyText,
  currencySchema,
  daySchema,
  idSchema,
  instantSchema,
  moneyField,
  moneySchema,
  optionalText,
  pageQuerySchema,
  requiredText,
} from "./common";

export const QUOTE_STATUSES = ["open", "answered", "booked", "expired", "declined"] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const quoteInputSchema = z.object({
  description: anyText("a description", LIMITS.quoteDescriptionLength).min(
    RULES.leastQuoteDescription,
    `Describe the goods in at least ${RULES.leastQuoteDescription} characters, with sizes if you can.`,
  ),
  postcode: requiredText("the collection postcode", 20),
  destinationCity: requiredText("the city or town that it goes to", LIMITS.nameLength),
  photoKeys: z
    .array(idSchema)
    .max(LIMITS.quotePhotos, `Add at most ${LIMITS.quotePhotos} photos.`)
    .default([]),
});
export type QuoteInput = z.output<typeof quoteInputSchema>;

export const quoteAnswerSchema = z
  .object({ price: requiredText("a price", 40), currency: currencySchema, validUntil: daySchema })
  .transform((answer, context) => ({
    ...answer,
    price: moneyField(context, "price", answer.price, answer.currency),
  }))
  // An answer is firm, so a slip that made it free could not be taken back.
  .refine(({ price }) => price !== "0.00", { path: ["price"], error: "Enter a price above 0." });
export type QuoteAnswer = z.output<typeof quoteAnswerSchema>;

export const quoteDeclineSchema = z.object({ reason: optionalText(LIMITS.noteLength) });
export type QuoteDecline = z.output<typeof quoteDeclineSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  customerName: z.string(),
  description: z.string(),
  photoKeys: z.array(idSchema),
  postcode: z.string(),
  destinationCity: z.string(),
  status: z.enum(QUOTE_STATUSES),
  price: moneySchema.nullable(),
  currency: currencySchema,
  validUntil: daySchema.nullable(),
  declineReason: z.string().nullable(),
  /** The shipment that it was booked as. */
  shipmentId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Quote = z.output<typeof quoteSchema>;

export const quoteQuerySchema = pageQuerySchema.extend({ status: z.enum(QUOTE_STATUSES).optional() });
export type QuoteQuery = z.output<typeof quoteQuerySchema>;
