import type { RouteQuery } from "@ips/shared/contracts/routes";
import { POSTCODE_HINTS, readPostcode } from "@ips/shared/postcodes";
import type { UserRow } from "../accounts/accounts.tables";
import { Refusal } from "../common/refusal";
import type { Place } from "./matching";

/** The place that a query asks about. The caller's own address fills in only when it names no other. */
export function placeAskedFor(
  query: RouteQuery,
  home: Pick<UserRow, "country" | "postcode" | "city">,
): Place {
  const { country = home.country, latitude, longitude } = query;
  const address = query.postcode || query.city || country !== home.country ? query : home;
  const postcode = address.postcode ? readPostcode(address.postcode, country) : null;
  if (query.postcode && !postcode) throw Refusal.invalid({ postcode: `Enter ${POSTCODE_HINTS[country]}.` });
  const located = latitude !== undefined && longitude !== undefined && !query.postcode;
  return { country, postcode, city: address.city, position: located ? { latitude, longitude } : undefined };
}
