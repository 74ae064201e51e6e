import * as z from "zod";
import { LIMITS } from "../limits";
import { readRoutePrefix } from "../postcodes";
import {
  anyText,
  countrySchema,
  daySchema,
  idSchema,
  refuseField,
  requiredText,
  shortListQuerySchema,
} from "./common";
import { townsSchema } from "./office";

const latitudeSchema = z.number("Enter a latitude and a longitude, like 52.63, -1.13.").min(-90).max(90);
const longitudeSchema = z.number("Enter a longitude, like -1.13.").min(-180).max(180);

export const mapAreaSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  radiusKm: z
    .number("Enter a radius in km.")
    .positive("The radius must be above zero.")
    .max(500, "The radius is at most 500 km."),
});
export type MapArea = z.output<typeof mapAreaSchema>;

const routeShape = {
  name: requiredText("the route's name", LIMITS.nameLength),
  region: requiredText("the region", LIMITS.nameLength),
  country: countrySchema,
  postcodePrefixes: z
    .array(anyText("a postcode area", 20), "List the postcode areas.")
    .max(LIMITS.routePrefixes, `List at most ${LIMITS.routePrefixes} postcode areas.`),
  towns: townsSchema,
  collectionDates: z
    .array(daySchema, "List the collection dates.")
    .max(LIMITS.routeDates, `List at most ${LIMITS.routeDates} dates.`),
  active: z.boolean("Say whether the route is published."),
  mapArea: mapAreaSchema.nullable().optional(),
};

const PREFIX_HINTS = {
  GB: "a postcode area like LE, or an outward code like LE1",
  IE: "an Eircode routing key like D08",
};

export const routeInputSchema = z
  .object({ ...routeShape, towns: townsSchema.default([]), active: routeShape.active.default(true) })
  .transform((route, context) => {
    const prefixes = route.postcodePrefixes
      .filter(Boolean)
      .map(
        (typed) =>
          readRoutePrefix(typed, route.country) ??
          refuseField(context, ["postcodePrefixes"], `"${typed}" is not ${PREFIX_HINTS[route.country]}.`),
      );
    return {
      ...route,
      postcodePrefixes: [...new Set(prefixes)],
      collectionDates: [...new Set(route.collectionDates)].sort(),
    };
  });
export type RouteInput = z.output<typeof routeInputSchema>;

export const routePatchSchema = z.object(routeShape).partial();
export type RoutePatch = z.output<typeof routePatchSchema>;

export const routeSchema = z.object({
  ...routeShape,
  id: idSchema,
  mapArea: mapAreaSchema.nullable(),
  /** The dates far enough ahead to book. */
  bookableDates: z.array(daySchema),
  matches: z.boolean(),
  /** Only a match by postcode can be booked. */
  matchedBy: z.enum(["postcode", "town", "position"]).nullable(),
});
export type Route = z.output<typeof routeSchema>;

export const routeQuerySchema = shortListQuerySchema.extend({
  country: countrySchema.optional(),
  postcode: anyText("a postcode", 20).optional(),
  city: anyText("a city", LIMITS.nameLength).optional(),
  latitude: z.coerce.number().pipe(latitudeSchema).optional(),
  longitude: z.coerce.number().pipe(longitudeSchema).optional(),
  /** For staff: unpublished routes too. */
  all: z.stringbool().optional(),
});
export type RouteQuery = z.output<typeof routeQuerySchema>;
