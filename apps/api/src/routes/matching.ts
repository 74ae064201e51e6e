import type { MapArea, Route } from "@ips/shared/contracts/routes";
import type { Country } from "@ips/shared/people";
import { type Postcode, postcodeFit } from "@ips/shared/postcodes";
import { folded } from "@ips/shared/typed-text";
import { getDistance } from "geolib";

export type Position = Pick<MapArea, "latitude" | "longitude">;

export interface Place {
  country: Country;
  position?: Position;
  postcode?: Postcode | null;
  city?: string | null;
}

/** Above zero when a route covers the place, and higher for a closer match. */
type Fit = (route: Route, place: Place) => number;

const byPosition: Fit = ({ mapArea }, { position }) =>
  mapArea && position ? 1 - getDistance(mapArea, position) / (mapArea.radiusKm * 1000) : 0;

const byPostcode: Fit = (route, { postcode }) =>
  postcode ? postcodeFit(postcode, route.postcodePrefixes) : 0;

const byTown: Fit = (route, { city }) =>
  Number(route.towns.some((town) => city && folded(town) === folded(city)));

/** Each is tried only when those before it match no route. */
const WAYS = [
  ["position", byPosition],
  ["postcode", byPostcode],
  ["town", byTown],
] as const;

const NEVER = "9999";
const soonerFirst = (a: Route, b: Route): number =>
  (a.bookableDates[0] ?? NEVER).localeCompare(b.bookableDates[0] ?? NEVER);

/** The published routes that cover a place, the best first. */
export function routesCovering(routes: readonly Route[], place: Place): Route[] {
  const candidates = routes.filter((route) => route.active && route.country === place.country);
  for (const [matchedBy, fit] of WAYS) {
    const covering = candidates.filter((route) => fit(route, place) > 0);
    if (covering.length > 0) {
      return covering
        .sort((a, b) => fit(b, place) - fit(a, place) || soonerFirst(a, b))
        .map((route) => ({ ...route, matches: true, matchedBy }));
    }
  }
  return [];
}
