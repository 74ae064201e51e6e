import type { Goods } from "@ips/shared/goods";
import { LIMITS } from "@ips/shared/limits";
import type { Country } from "@ips/shared/people";
import { type Postcode, readPostcode } from "@ips/shared/postcodes";
import { spellings } from "./spelling";
import { type Cue, type Locality, type Meaning, VOCABULARY } from "./vocabulary";

export interface Reading {
  cues: Set<Cue>;
  goods: Goods[];
  places: Locality[];
  postcodes: Postcode[];
  numbers: string[];
  /** False when a word or a figure was left over, which might change what is being asked. */
  whole: boolean;
  /** The only word left over follows "to" or "in", as a place that the office does not list would. */
  unlistedPlace: boolean;
}

const LONGEST_PHRASE = 4;
const SHIPMENT_NUMBER = /\b(?:zw ?)?(\d{5,8})\b/g;
const POSTCODE =
  /\b(?:[a-z]{1,2}\d[a-z\d]?(?: ?\d[a-z]{2})?|[a-z]\d[\dw] ?(?=[a-z]{0,3}\d)[a-z\d]{4})\b(?! [a-z]{1,3}\d)/g;

/** Lower-case words and figures, with one space between them. "1.5" and "2-3" stay whole, and so unknown. */
function plain(text: string): string {
  const bare = text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, "");
  const spelt = bare.replaceAll("£", " gbp ").replaceAll("€", " eur ").replaceAll("$", " usd ");
  return (spelt.replace(/\b(\d+)x\b|\bx(\d+)\b/g, "$1$2").match(/\d+[.,/-]\d+|[\p{L}\d]+/gu) ?? []).join(" ");
}

/** Reads the longest phrase at each point. A word with no meaning, or a slip with several, gives undefined. */
function meaningsOf(text: string, lexicon: ReadonlyMap<string, Meaning>): (Meaning | undefined)[] {
  const known = new Set([...lexicon.keys()].flatMap((phrase) => phrase.split(" ")));
  const words = text
    .split(" ")
    .filter(Boolean)
    .map((word) => (/^\d+$/.test(word) ? [word] : spellings(word, known)));
  const meanings: (Meaning | undefined)[] = [];
  while (words.length > 0) {
    let phrases = [""];
    let longest = { length: 1, senses: [] as Meaning[] };
    for (const [index, options] of words.slice(0, LONGEST_PHRASE).entries()) {
      phrases = phrases.flatMap((start) => options.map((word) => `${start} ${word}`.trim()));
      const senses = phrases.flatMap((phrase) =>
        /^\d+$/.test(phrase) ? { count: Number(phrase) } : (lexicon.get(phrase) ?? []),
      );
      if (senses.length > 0) longest = { length: index + 1, senses: [...new Set(senses)] };
    }
    meanings.push(longest.senses.length === 1 ? longest.senses[0] : undefined);
    words.splice(0, longest.length);
  }
  return meanings;
}

/** A count belongs to the item that follows it; with none, the item is one. */
function gather(meanings: (Meaning | undefined)[], reading: Reading): void {
  let count: number | undefined;
  for (const meaning of meanings) {
    if (!meaning) reading.whole = false;
    else if ("item" in meaning) {
      reading.goods.push({ itemType: meaning.item, quantity: count ?? 1 });
      count = undefined;
    } else if (count !== undefined && !("cue" in meaning && ["filler", "seal"].includes(meaning.cue)))
      reading.whole = false;
    else if ("count" in meaning) {
      count = meaning.count;
      if (count < 1 || count > LIMITS.quantity) reading.whole = false;
    } else if ("place" in meaning) reading.places.push(meaning.place);
    else reading.cues.add(meaning.cue);
  }
  if (count !== undefined) reading.whole = false;
}

export function readQuestion(text: string, places: readonly Locality[], country: Country): Reading {
  const reading: Reading = {
    cues: new Set(),
    goods: [],
    places: [],
    postcodes: [],
    numbers: [],
    whole: true,
    unlistedPlace: false,
  };
  const rest = plain(text)
    .replace(SHIPMENT_NUMBER, (_typed, digits) => {
      reading.numbers.push(`ZW-${digits}`);
      return "";
    })
    .replace(POSTCODE, (typed) => {
      const postcode = readPostcode(typed, country);
      if (postcode) reading.postcodes.push(postcode);
      return postcode ? "" : typed;
    });
  const named = places.map((place): [string, Meaning] => [plain(place.name), { place }]);
  const leaving = places
    .filter(({ side }) => side === "delivery")
    .map(({ name }): [string, Meaning] => [`from ${plain(name)}`, { cue: "outOfZimbabwe" }]);
  const lexicon = new Map([...named, ...leaving, ...VOCABULARY]);
  gather(meaningsOf(rest, lexicon), reading);
  const placeless = rest.replace(/\b(to|in) [a-z]+/g, (phrase) =>
    meaningsOf(phrase, lexicon).includes(undefined) ? "" : phrase,
  );
  reading.unlistedPlace = placeless !== rest && !meaningsOf(placeless, lexicon).includes(undefined);
  return reading;
}
