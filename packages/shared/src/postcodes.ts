import { parse, validOutcode } from "postcode";
import type { Country } from "./people";

export interface Postcode {
  /** As it is printed: "LE1 5WW", "D08 XY12", or the first part alone. */
  text: string;
  whole: boolean;
  /** What a route may list to cover it, the most specific first: LE1, LE. */
  prefixes: string[];
}

const EIRCODE = /^([AC-FHKNPRTV-Y]\d{2}|D6W)([\dAC-FHKNPRTV-Y]{4})?$/;

export const POSTCODE_HINTS: Record<Country, string> = {
  GB: "a UK postcode, like LE1 5WW",
  IE: "an Eircode, like D08 XY12",
};

const compact = (typed: string): string => typed.toUpperCase().replace(/[\s.,\-–\u200B-\u200F]/g, "");

function readEircode(typed: string): Postcode | null {
  // No Eircode holds the letter O, so one can only be a zero.
  const [, key, rest] = EIRCODE.exec(compact(typed).replaceAll("O", "0")) ?? [];
  if (!key) return null;
  return { text: rest ? `${key} ${rest}` : key, whole: rest !== undefined, prefixes: [key] };
}

function readUkPostcode(typed: string): Postcode | null {
  const bare = compact(typed);
  const parsed = parse(bare);
  if (!parsed.valid && !validOutcode(bare)) return null;
  const outward = parsed.outcode ?? bare;
  const area = outward.replace(/\d.*/, "");
  return { text: parsed.postcode ?? outward, whole: parsed.valid, prefixes: [outward, area] };
}

/** Reads a whole postcode or its first part, as typed. */
export function readPostcode(typed: string, country: Country): Postcode | null {
  return country === "IE" ? readEircode(typed) : readUkPostcode(typed);
}

/** Reads what a route lists: a UK area or outward code, or an Eircode routing key. */
export function readRoutePrefix(typed: string, country: Country): string | null {
  // "LE1-5" is a range, which must not pass for LE15.
  if (/\d\s*[-–.,]\s*\d/.test(typed)) return null;
  if (country === "GB" && /^[A-Z]{1,2}$/.test(compact(typed))) return compact(typed);
  const postcode = readPostcode(typed, country);
  return postcode && !postcode.whole ? postcode.text : null;
}

/** One lettered outward code for each London district that has them. */
const LETTERED = ["E1W", "EC1A", "EC2A", "EC3A", "EC4A", "N1C", "SW1A", "W1B", "WC1A", "WC2A"];

/** An outward code that a UK route seems to cover and does not: SW1A, when it lists only SW1. */
export function letteredDistrict(typedPrefixes: readonly string[]): string | undefined {
  const listed = typedPrefixes.map(compact);
  const covered = (code: string): boolean =>
    readUkPostcode(code)?.prefixes.some((prefix) => listed.includes(prefix)) ?? false;
  return LETTERED.find((code) => listed.includes(code.slice(0, -1)) && !covered(code));
}

/** How closely a route's prefixes fit a postcode: 0 is not at all, and higher is more specific. */
export function postcodeFit(postcode: Postcode, routePrefixes: readonly string[]): number {
  return postcode.prefixes.find((prefix) => routePrefixes.includes(prefix))?.length ?? 0;
}
