import * as z from "zod";
import { LIMITS } from "../limits";
import { daySchema, idSchema, instantSchema, optionalText } from "./common";
import { statusSchema } from "./timeline";

const moveShape = { to: statusSchema, at: instantSchema.optional(), note: optionalText(LIMITS.noteLength) };

export const stageMoveSchema = z.object({
  ...moveShape,
  recipientIds: z
    .array(idSchema)
    .min(1, "Choose at least one recipient.")
    .max(LIMITS.recipientsPerShipment)
    .optional(),
});
export type StageMove = z.output<typeof stageMoveSchema>;

export const TOO_MANY_SHIPMENTS = `One call takes at most ${LIMITS.bulkShipments} shipments.`;

// The length is checked first, so that an oversized list is refused without reading every id.
export const shipmentIdsSchema = z
  .array(z.string(), "List the shipments.")
  .min(1, "Choose at least one shipment.")
  .max(LIMITS.bulkShipments, TOO_MANY_SHIPMENTS)
  .pipe(z.array(idSchema.toLowerCase()));

/** True when exactly one way of choosing shipments is given, and a route comes with its date. */
export function choosesOneWay(
  choice: { routeId?: string; collectionDate?: string },
  ...others: unknown[]
): boolean {
  const ways = [choice.routeId, ...others].filter((way) => way !== undefined);
  return ways.length === 1 && (choice.routeId === undefined) === (choice.collectionDate === undefined);
}

export const bulkMoveSchema = z
  .object({
    ...moveShape,
    preview: z.boolean().optional(),
    containerId: idSchema.optional(),
    routeId: idSchema.optional(),
    collectionDate: daySchema.optional(),
    shipmentIds: shipmentIdsSchema.optional(),
    /** For out_for_delivery: sends out only the recipients in this city. */
    city: optionalText(LIMITS.nameLength),
  })
  .refine(
    (move) => choosesOneWay(move, move.containerId, move.shipmentIds),
    "Choose the shipments in one way: a container, a route with its collection date, or a list.",
  );
export type BulkMove = z.output<typeof bulkMoveSchema>;

/** `cities` comes with a preview only. */
const chosenSchema = z.object({ id: idSchema, number: z.string(), cities: z.array(z.string()).optional() });
export type Chosen = z.output<typeof chosenSchema>;

/** An id or number that matches no shipment has null for the other. `row` is its place in a pasted list. */
const skippedSchema = chosenSchema.extend({
  id: idSchema.nullable(),
  number: z.string().nullable(),
  reason: z.string(),
  row: z.int().optional(),
});
export type Skipped = z.output<typeof skippedSchema>;

export const bulkResultSchema = z.object({ moved: z.array(chosenSchema), skipped: z.array(skippedSchema) });
export type BulkResult = z.output<typeof bulkResultSchema>;

export const loadResultSchema = z.object({ added: z.array(chosenSchema), skipped: z.array(skippedSchema) });
export type LoadResult = z.output<typeof loadResultSchema>;
