import { distance } from "fastest-levenshtein";

const letters = (word: string): string => [...word].sort().join("");

const undoubled = (word: string): string => word.replace(/(.)\1/g, "$1");

/** A changed or added letter counts only inside a long word: in a short one it makes "trucks" trunks, and a "tablet" a table. */
function isSlipFor(typed: string, word: string): boolean {
  if (typed.length < 3 || typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) return false;
  const edits = distance(typed, word);
  if (edits !== 1) return edits === 2 && letters(typed) === letters(word);
  if (typed.length < word.length || undoubled(typed) === undoubled(word)) return true;
  return word.length > 6 && typed.at(-1) === word.at(-1);
}

/** The known words that a typed one may be: itself, or else those one slip of the thumb away. */
export function spellings(typed: string, known: ReadonlySet<string>): string[] {
  return known.has(typed) ? [typed] : [...known].filter((word) => isSlipFor(typed, word));
}
