import { TOO_MANY_SHIPMENTS, type Skipped } from "@ips/shared/contracts/moves";
import { LIMITS } from "@ips/shared/limits";
import { readPastedNumbers } from "@ips/shared/shipment-numbers";
import { sql } from "drizzle-orm";
import type { Executor } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { shipments } from "../shipments/shipments.tables";
import { NO_SUCH_SHIPMENT } from "../tracking/selection";

const SHOWN_CHARACTERS = 60;

export interface PastedList {
  /** The row on which each shipment first stands, by its id. */
  rowOf: Map<string, number>;
  unread: Skipped[];
}

export async function findPasted(executor: Executor, pasted: string): Promise<PastedList> {
  const rows = readPastedNumbers(pasted);
  if (rows.length > LIMITS.bulkShipments) throw Refusal.tooLarge(TOO_MANY_SHIPMENTS);
  const found = await executor
    .select({ id: shipments.id, number: shipments.number })
    .from(shipments)
    .where(sql`${shipments.number} = any(${sql.param(rows.map(({ number }) => number))}::text[])`);
  const idOf = new Map<string | null, string>(found.map(({ id, number }) => [number, id]));
  const list: PastedList = { rowOf: new Map(), unread: [] };
  for (const { row, text, number } of rows) {
    const id = idOf.get(number);
    const reason = number
      ? NO_SUCH_SHIPMENT
      : `"${text.slice(0, SHOWN_CHARACTERS)}" is not a shipment number.`;
    if (!id) list.unread.push({ id: null, number, row, reason });
    else if (!list.rowOf.has(id)) list.rowOf.set(id, row);
  }
  return list;
}
