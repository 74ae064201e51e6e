import type { ShipmentUpdate } from "@ips/shared/contracts/shipments";
import type { Status } from "@ips/shared/stages";
import { sql } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { groupBy } from "../common/group-by";
import { type StoredWindow, withWindow } from "../shipments/row-query";

export const SHIPMENT_CHANNEL = "shipment_changes";

// At about 90 bytes each, this many stay under NOTIFY's 8,000.
const SHIPMENTS_PER_MESSAGE = 80;

export interface Changed extends StoredWindow {
  id: string;
  ownerId: string;
  status: Status;
  version: number;
  updatedAt: string;
}

/** One message: what its shipments have in common, then each one's own id, owner and version. */
export type Announcement = [
  common: Omit<ShipmentUpdate, "id" | "version">,
  shipments: [string, string, number][],
];

/** Tells every API process about one change's shipments, when `tx` commits. */
export async function announce(tx: Tx, changed: Changed[], rowChanged: boolean): Promise<void> {
  const messages: string[] = [];
  const alike = groupBy(changed, (row) => `${row.status}${row.windowFrom}${row.windowTo}${row.promisedBy}`);
  for (const group of alike.values()) {
    const { status, updatedAt, window, daysLater } = withWindow(group[0]);
    const common = { status, updatedAt, window, daysLater, rowChanged: rowChanged || undefined };
    for (let start = 0; start < group.length; start += SHIPMENTS_PER_MESSAGE) {
      const part = group.slice(start, start + SHIPMENTS_PER_MESSAGE);
      messages.push(
        JSON.stringify([
          common,
          part.map((row) => [row.id, row.ownerId, row.version]),
        ] satisfies Announcement),
      );
    }
  }
  await tx.execute(
    sql`select pg_notify(${SHIPMENT_CHANNEL}, message) from unnest(${sql.param(messages)}::text[]) message`,
  );
}
