import { bareCode } from "./typed-text";

/** "zw 48213", "ZW48213" and "48213" are all "ZW-48213". */
export function readShipmentNumber(typed: string): string | null {
  const digits = /^(?:ZW)?(\d{5,8})$/.exec(bareCode(typed))?.[1];
  return digits ? `ZW-${digits}` : null;
}

/** Every number in a text that is written with its ZW. */
function findShipmentNumbers(text: string): string[] {
  return [...text.matchAll(/\bZW[^\S\t\r\n]*(?:[-\u2010-\u2015_][^\S\t\r\n]*)?(\d{5,8})\b/gi)].map(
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

/** A spreadsheet may dress bare digits as an amount: "48,213" or "48213.00". */
const AS_AMOUNT = /^"?(\d{2,3},\d{3}|\d+)(?:\.0+)?"?$/;

/** What is never a title or a header: something like a shipment number, or a formula that found none. */
const MEANT_AS_NUMBER = /^(ZW\W?)?\d+\w?$|\b\d{5,8}\b|^(#[A-Z/0]+[!?]?|N\/A|NaN)$/i;

function readLine(line: string): Omit<PastedRow, "row">[] {
  const amount = AS_AMOUNT.exec(line)?.[1];
  const cells = amount ? [amount.replace(",", "")] : line.split(/[\s,;|"']+/).filter(Boolean);
  const marked = findShipmentNumbers(line).map((number) => ({ text: number, number }));
  const mistyped = cells
    .filter((cell) => /^ZW\W?\w/i.test(cell) && findShipmentNumbers(cell).length === 0)
    .map((text) => ({ text, number: null }));
  if (marked.length > 0 || mistyped.length > 0) return [...marked, ...mistyped];
  if (cells.every((cell) => /^\d+$/.test(cell)))
    return cells.map((text) => ({ text, number: readShipmentNumber(text) }));
  return /[\p{L}\d]/u.test(line) ? [{ text: line, number: null }] : [];
}

/**
 * Reads shipment numbers pasted from a spreadsheet or a message. Blank rows, a title and a header are passed over.
 * Bare digits count only on a row that holds nothing else, since beside other columns they may be a price or a phone.
 */
export function readPastedNumbers(pasted: string): PastedRow[] {
  const rows = pasted
    .normalize("NFKC")
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => readLine(line.trim()).map((read) => ({ row: index + 1, ...read })));
  const first = rows.findIndex(({ number, text }) => number !== null || MEANT_AS_NUMBER.test(text));
  return rows.slice(Math.max(first, 0));
}
