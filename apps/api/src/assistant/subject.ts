import type { Reading } from "./read-question";
import type { Cue } from "./vocabulary";

export type Subject =
  | "shipments"
  | "payments"
  | "alterations"
  | "contact"
  | "prices"
  | "transit"
  | "collections"
  | "coverage"
  | "depots"
  | "codes"
  | "duty"
  | "thanks"
  | "unsure";

/** What a question is about. One that is only partly understood, or asks two things, is "unsure". */
export function subjectOf(reading: Reading): Subject {
  const { cues, goods, places, postcodes, numbers, whole, unlistedPlace } = reading;
  const has = (...wanted: Cue[]): boolean => wanted.some((cue) => cues.has(cue));
  const only = (subject: Subject, ...without: Cue[]): Subject => (has(...without) ? "unsure" : subject);
  if (has("duty")) return "duty";
  if (has("code")) return "codes";
  if (has("mishap")) return "unsure";
  if (has("alter")) return only("alterations", "cost", "progress");
  if (has("contact")) return "contact";
  if (has("payment")) return only("payments", "send");

  const own =
    numbers.length > 0 ||
    (has("arrivedYet") && whole) ||
    (has("mine") && (has("shipment", "deliver") || goods.length > 0));
  // Where a shipment stands is true whatever else was said, so a stray word does not matter.
  const asksAfterOwn = own && has("progress", "where", "when", "duration", "arrivedYet");
  if (asksAfterOwn && !has("cost", "seal", "depot", "collect", "send")) return "shipments";
  if (!whole && unlistedPlace && has("deliver", "resides") && places.length === 0)
    return only("coverage", "cost", "when", "duration", "collect", "progress", "outOfZimbabwe");
  if (!whole || has("negation", "outOfZimbabwe")) return "unsure";
  // A sum would add up what was offered as a choice.
  if (has("either") && goods.length > 1) return "unsure";

  const origin = postcodes.length > 0 || places.some(({ side }) => side === "collection");
  const destination = places.some(({ side }) => side === "delivery");
  if (has("cost") || (has("GBP", "EUR") && goods.length > 0)) {
    // A booked shipment keeps the price that it was booked at, which the table may no longer give.
    if (numbers.length > 0 || (own && !has("send"))) return "payments";
    return only(
      "prices",
      "duration",
      "when",
      "progress",
      "where",
      "cover",
      ...(goods.length > 0 ? [] : (["collect", "depot"] as const)),
    );
  }
  if (has("seal"))
    return own || goods.length > 0 ? "unsure" : only("prices", "duration", "when", "progress", "where");
  if (numbers.length > 0) return "shipments";
  if (has("depot")) return own ? "unsure" : only("depots", "duration", "when");
  if (own && has("progress")) return "shipments";
  if (has("duration") && !own && !(has("collect") && has("when")))
    return has("collect") && !destination && !has("deliver") ? "unsure" : "transit";
  if (has("collect")) return destination || has("deliver") ? "unsure" : "collections";
  if (own && (has("where", "when", "duration") || !has("send", "deliver", "cover"))) return "shipments";
  if (origin && destination) return "unsure";
  if (origin) return only("collections", "deliver", "progress");
  if (has("GB", "IE") && has("cover", "where", "when")) return only("collections", "deliver", "progress");
  if (destination || has("cover") || (has("deliver", "send") && has("where")))
    return only("coverage", "when", "progress");
  if (has("send") && (goods.length > 0 || has("shipment"))) return only("prices", "when", "progress");
  if (has("progress") && has("shipment")) return "shipments";
  return has("thanks") && goods.length === 0 && [...cues].every((cue) => cue === "thanks" || cue === "filler")
    ? "thanks"
    : "unsure";
}
