import { type SQL, sql } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { announcementsOfChanged } from "./announcement";

export const SHIPMENT_CHANNEL = "shipment_changes";

/** Runs `change`, a WITH clause that names its rows `changed`, and tells every API process when `tx` commits. */
export async function announce(tx: Tx, change: SQL, rowChanged: boolean): Promise<void> {
  await tx.execute(
    sql`${change} select pg_notify(${SHIPMENT_CHANNEL}, message) from (${announcementsOfChanged(rowChanged)}) messages`,
  );
}
