import { bareCode } from "./typed-text";

/** "zw 48213", "ZW48213" and "48213" are all "ZW-48213". */
export function readShipmentNumber(typed: string): string | null {
  const digits = /^(?:ZW)?(\d{5,8})$/.exec(bareCode(typed))?.[1];
  return digits ? `ZW-${digits}` : null;
}

/** Every number in a text that is written with its ZW. */
export function findShipmentNumbers(text: string): string[] {
  return [...text.matchAll(/\bZW[^\S\t\r\n]*[-\u2010-\u2015_]?[^\S\t\r\n]*(\d{5,8})\b/gi)].map(
    ([, digits]) => `ZW-${digits}`,
  );
}

export interface PastedRow {
  /** Counted from 1, as a spreadsheet does. */
  row: number;
  text: string;
  /** Null where the row holds nothing that reads as a number. */
  number: string | null;
}

/**
 * Reads shipment numbers pasted from a spreadsheet or a message. Blank rows, a title and a header are passed over.
 * Bare digits count only on a row that holds nothing else, since beside other columns they may be a price or a phone.
 */
export function readPastedNumbers(pasted: string): PastedRow[] {
  const rows = pasted.split(/\r\n|\r|\n/).flatMap((line, index): PastedRow[] => {
    const cells = line.split(/[\s,;|"']+/).filter(Boolean);
    const at = (text: string, number: string | null): PastedRow => ({ row: index + 1, text, number });
    const marked = findShipmentNumbers(line);
    const mistyped = cells.filter((cell) => /^ZW\W?\w/i.test(cell) && findShipmentNumbers(cell).length === 0);
    if (marked.length > 0 || mistyped.length > 0) {
      return [...marked.map((number) => at(number, number)), ...mistyped.map((cell) => at(cell, null))];
    }
    if (cells.every((cell) => /^\d+$/.test(cell)))
      return cells.map((cell) => at(cell, readShipmentNumber(cell)));
    return [at(line.trim(), null)];
  });
  const first = rows.findIndex(({ number, text }) => number !== null || /^(ZW\W?)?\d+\w?$/i.test(text));
  return rows.slice(Math.max(first, 0));
}
