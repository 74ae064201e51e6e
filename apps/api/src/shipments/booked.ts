import { eq } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { one } from "../common/one";
import { shipments } from "./shipments.tables";

/** What was booked, for a shipment that the transaction holds. */
export async function bookedAs(tx: Tx, id: string): Promise<typeof shipments.$inferSelect> {
  return one(await tx.select().from(shipments).where(eq(shipments.id, id)));
}
