import { distance } from "fastest-levenshtein";

const letters = (word: string): string => [...word].sort().join("");

/** A changed letter counts only in a long word: in a short one it makes "truck" a trunk, and "drugs" drums. */
function isSlipFor(typed: string, word: string): boolean {
  if (typed.length < 3 || typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) return false;
  const edits = distance(typed, word);
  if (typed.length !== word.length) return edits === 1 && Math.max(typed.length, word.length) > 3;
  return edits === 1 ? word.length > 5 : edits === 2 && letters(typed) === letters(word);
}

/** The known words that a typed one may be: itself, or else those one slip of the thumb away. */
export function spellings(typed: string, known: ReadonlySet<string>): string[] {
  return known.has(typed) ? [typed] : [...known].filter((word) => isSlipFor(typed, word));
}
