import type { Country } from "@ips/shared/people";
import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { Refusal } from "./refusal";

/**
 * A number as typed, in E.164. It is taken as `home`'s unless it names another country.
 * This rule is not in the contracts, because the world's numbering plans would add 160 kB to the app.
 */
export function readPhone(typed: string, home: Country | "ZW"): string {
  const phone = parsePhoneNumberFromString(typed, home);
  if (phone?.isPossible()) return phone.number;
  throw Refusal.invalid({
    phone: "That is not a whole phone number. For another country, start with + and its code.",
  });
}
