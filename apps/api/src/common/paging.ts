import type { Page, ShortListQuery } from "@ips/shared/contracts/common";
import { z } from "zod";
import { Refusal } from "./refusal";

type CursorKey = readonly (string | number | boolean | Date | null)[];

/** The usual sort key: an instant, then the id to break ties. */
export const instantAndIdKey = z.tuple([z.iso.datetime().transform((text) => new Date(text)), z.uuid()]);

/** For tables whose ids sort by age. */
export const idKey = z.tuple([z.guid()]);

/** The sort key of the last row that the caller has seen, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw Refusal.invalid({ cursor: "That cursor is not from this list. Start again from the first page." });
  }
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => CursorKey,
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null };
}

/** Makes a page from a short list that was read whole. */
export function sliceToPage<Row>(rows: Row[], { limit = rows.length, cursor }: ShortListQuery): Page<Row> {
  const [start] = readCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
  return toPage(rows.slice(start), limit, () => [start + limit]);
}
