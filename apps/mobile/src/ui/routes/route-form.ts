import { type Route, routeInputSchema } from "@ips/shared/contracts/routes";
import type { Day } from "@ips/shared/days";
import type { Country } from "@ips/shared/people";
import { splitEntries } from "@ips/shared/typed-text";
import { throughContract, typedNumber } from "../form/through-contract";

export interface TypedRoute {
  name: string;
  region: string;
  country: Country;
  postcodePrefixes: string;
  towns: string;
  collectionDates: Day[];
  active: boolean;
  centre: string;
  radiusKm: string;
}

export function typedRoute(route?: Route): TypedRoute {
  const area = route?.mapArea;
  return {
    name: route?.name ?? "",
    region: route?.region ?? "",
    country: route?.country ?? "GB",
    postcodePrefixes: route?.postcodePrefixes.join(", ") ?? "",
    towns: route?.towns.join(", ") ?? "",
    collectionDates: route?.collectionDates ?? [],
    active: route?.active ?? true,
    centre: area ? `${area.latitude}, ${area.longitude}` : "",
    radiusKm: area ? String(area.radiusKm) : "",
  };
}

export const splitPrefixes = (typed: string): string[] => typed.split(/[\s,;/&]+/).filter(Boolean);

function toMapArea({ centre, radiusKm }: TypedRoute): object | null {
  if (!centre.trim() && !radiusKm.trim()) return null;
  const parts = centre
    .replaceAll("−", "-")
    .split(/[\s,;()]+/)
    .filter(Boolean);
  const [latitude, longitude] = parts.length === 2 ? parts.map(Number) : [];
  return { latitude, longitude, radiusKm: typedNumber(radiusKm, /km/i) };
}

export const typedRouteSchema = throughContract(
  routeInputSchema,
  (typed: TypedRoute) => ({
    ...typed,
    postcodePrefixes: splitPrefixes(typed.postcodePrefixes),
    towns: splitEntries(typed.towns),
    mapArea: toMapArea(typed),
  }),
  (path) => (path[0] === "mapArea" ? [path[1] === "radiusKm" ? "radiusKm" : "centre"] : path.slice(0, 1)),
);
