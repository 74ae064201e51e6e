import * as z from "zod";
import { LIMITS } from "../limits";
import { currencySchema, daySchema, idSchema, moneySchema, optionalText, requiredText } from "./common";
import { itemTypeSchema } from "./prices";

export const bookingItemSchema = z.object({
  itemType: itemTypeSchema,
  quantity: z
    .int("Enter how many, as a whole number.")
    .min(1, "Send at least one.")
    .max(LIMITS.quantity, `One line holds at most ${LIMITS.quantity}.`),
  description: optionalText(LIMITS.descriptionLength),
  recipientId: z.guid("Choose who receives this item."),
});
export type BookingItem = z.output<typeof bookingItemSchema>;

export const bookingSchema = z.object({
  routeId: idSchema.nullish(),
  collectionDate: daySchema.nullish(),
  collectionAddress: requiredText("the collection address", LIMITS.addressLength),
  collectionPostcode: requiredText("the collection postcode", 20),
  sealRequested: z.boolean("Say whether you want seals.").default(false),
  quoteId: idSchema.nullish(),
  expectedTotal: moneySchema.nullish(),
  items: z
    .array(bookingItemSchema, "List the items.")
    .min(1, "Add at least one item.")
    .max(LIMITS.itemLines, `A booking holds at most ${LIMITS.itemLines} lines.`),
});
export type Booking = z.output<typeof bookingSchema>;

export const pricingSchema = z.object({
  total: moneySchema,
  currency: currencySchema,
  /** One for each item, in order; zero in a booking from a quote. */
  lines: z.array(z.object({ unitPrice: moneySchema, sealPrice: moneySchema, amount: moneySchema })),
  sealTotal: moneySchema,
});
export type Pricing = z.output<typeof pricingSchema>;
