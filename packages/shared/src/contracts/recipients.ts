import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema, optionalText, requiredText } from "./common";

const recipientShape = {
  name: requiredText("the recipient's name", LIMITS.nameLength),
  phone: requiredText("the recipient's phone number", 40),
  city: requiredText("the city or town", LIMITS.nameLength),
  addressLine: optionalText(LIMITS.addressLength),
  depotPickup: z.boolean("Choose door delivery or depot collection."),
  depotName: optionalText(LIMITS.nameLength),
};

export const recipientInputSchema = z
  .object({ ...recipientShape, depotPickup: recipientShape.depotPickup.default(false) })
  .refine(({ depotPickup, addressLine }) => depotPickup || addressLine, {
    path: ["addressLine"],
    error: "Enter the street address, or choose depot collection.",
  });
export type RecipientInput = z.output<typeof recipientInputSchema>;

export const recipientPatchSchema = z.object(recipientShape).partial();
export type RecipientPatch = z.output<typeof recipientPatchSchema>;

export const recipientDetailsSchema = z.object({
  name: z.string(),
  phone: z.string(),
  city: z.string(),
  addressLine: z.string().nullable(),
  depotPickup: z.boolean(),
  depotName: z.string().nullable(),
});
export type RecipientDetails = z.output<typeof recipientDetailsSchema>;

export const recipientSchema = recipientDetailsSchema.extend({ id: idSchema, ownerId: idSchema });
export type Recipient = z.output<typeof recipientSchema>;
