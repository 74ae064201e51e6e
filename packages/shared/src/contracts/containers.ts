import * as z from "zod";
import { readContainerNumber } from "../container-numbers";
import { LIMITS } from "../limits";
import {
  dayRangeSchema,
  daySchema,
  idSchema,
  instantSchema,
  optionalText,
  refuseField,
  requiredText,
} from "./common";
import { choosesOneWay, shipmentIdsSchema } from "./moves";
import { noticeSchema, statusSchema } from "./timeline";

export const containerInputSchema = z.object({
  number: requiredText("the container number", 40).transform((typed, context) => {
    const read = readContainerNumber(typed);
    return "number" in read ? read.number : refuseField(context, [], read.problem);
  }),
  vessel: optionalText(LIMITS.nameLength),
  expectedArrival: daySchema.nullish(),
});
export type ContainerInput = z.output<typeof containerInputSchema>;

export const containerPatchSchema = containerInputSchema
  .partial()
  .extend({ reason: optionalText(LIMITS.noteLength) });
export type ContainerPatch = z.output<typeof containerPatchSchema>;

export const containerSchema = z.object({
  id: idSchema,
  number: z.string(),
  vessel: z.string().nullable(),
  expectedArrival: daySchema.nullable(),
  /** The window that staff set for everything in it. */
  window: dayRangeSchema.nullable(),
  createdAt: instantSchema,
  /** How many of its shipments are at each stage. */
  counts: z.partialRecord(statusSchema, z.int()),
  /** Newest first. */
  notices: z.array(noticeSchema),
});
export type Container = z.output<typeof containerSchema>;

/** Only `shipmentIds` takes a shipment out of another container; a route or a pasted list leaves it there. */
export const loadingSchema = z
  .object({
    shipmentIds: shipmentIdsSchema.optional(),
    routeId: idSchema.optional(),
    collectionDate: daySchema.optional(),
    pasted: requiredText("the shipment numbers", LIMITS.pastedCharacters).optional(),
  })
  .refine(
    (loading) => choosesOneWay(loading, loading.shipmentIds, loading.pasted),
    "Choose the shipments in one way: a list, a route with its collection date, or pasted numbers.",
  );
export type Loading = z.output<typeof loadingSchema>;
