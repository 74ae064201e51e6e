export const REMOVED = "[removed]";

export interface Named {
  name: string;
  phone: string | null;
  email?: string;
}

const escaped = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&");

function phonePattern(e164: string): string {
  const [, country = "", national = ""] = /^\+(44|353|263)?(\d+)$/.exec(e164) ?? [];
  return `(?:(?:\\+|00)?${country}[ ]?)?(?:\\(0\\)[ ]?|0)?${[...national].join("[ ().-]*")}`;
}

/** Matches these people's whole names, emails and phone numbers, in any case and spacing. */
export function mentionsOf(people: readonly Named[]): RegExp {
  const patterns = people.flatMap(({ name, phone, email }) => [
    escaped(name).replace(/\s+/g, "\\s+"),
    ...(phone ? [phonePattern(phone)] : []),
    ...(email ? [escaped(email)] : []),
  ]);
  const longestFirst = [...new Set(patterns)].sort((a, b) => b.length - a.length);
  return new RegExp(`(?<![\\p{L}\\d])(?:${longestFirst.join("|")})(?![\\p{L}\\d])`, "giu");
}
