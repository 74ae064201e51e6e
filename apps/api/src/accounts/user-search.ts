import { ilike, like, or, type SQL } from "drizzle-orm";
import { containing } from "../adapters/database/patterns";
import { users } from "./accounts.tables";

/** The digits to look for, if a search is a phone number. Stored ones have a country code in place of the zero. */
export function phoneDigits(search: string): string {
  return /^[+\d\s().-]+$/.test(search) ? search.replace("(0)", "").replace(/\D/g, "").replace(/^0+/, "") : "";
}

export function usersMatching(search: string): SQL | undefined {
  const digits = phoneDigits(search);
  return or(
    ilike(users.name, containing(search)),
    ilike(users.email, containing(search)),
    digits ? like(users.phone, containing(digits)) : undefined,
  );
}
