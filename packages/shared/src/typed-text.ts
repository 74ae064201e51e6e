/** Text without case, accents, spaces or punctuation, for comparing names of places. */
export function folded(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

/** A code or number without the spaces and separators that people add, in capitals. */
export function bareCode(typed: string): string {
  return typed.toUpperCase().replace(/[\s.#/_\-\u2010-\u2015\u200B-\u200F]/g, "");
}

/** The entries of a list typed with commas, semicolons, tabs or lines between them. */
export function splitEntries(typed: string): string[] {
  return typed
    .split(/[,;\t\r\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}
