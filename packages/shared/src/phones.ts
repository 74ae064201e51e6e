import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import type { Country } from "./people";

/** A number as typed, in E.164. It is taken as `home`'s unless it names another country. */
export function readPhone(typed: string, home: Country | "ZW"): string | null {
  const phone = parsePhoneNumberFromString(typed, home);
  return phone?.isPossible() ? phone.number : null;
}
