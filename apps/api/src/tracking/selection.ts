import { TOO_MANY_SHIPMENTS, type Skipped } from "@ips/shared/contracts/moves";
import { LIMITS } from "@ips/shared/limits";
import { and, eq, type SQL } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { shipments } from "../shipments/shipments.tables";
import { amongIds, type Held, holdShipments, idsOf } from "./hold";

export interface Choice {
  containerId?: string;
  routeId?: string;
  collectionDate?: string;
  shipmentIds?: string[];
}

export const NO_SUCH_SHIPMENT = "There is no such shipment.";

function chosenBy({ containerId, routeId, collectionDate, shipmentIds = [] }: Choice): SQL | undefined {
  if (containerId) return eq(shipments.containerId, containerId);
  if (routeId && collectionDate) {
    return and(eq(shipments.routeId, routeId), eq(shipments.collectionDate, collectionDate));
  }
  return amongIds(shipments.id, shipmentIds);
}

/** Locks the shipments that staff chose, and lists the ids that name none. */
export async function holdChosen(tx: Tx, choice: Choice): Promise<{ held: Held[]; unknown: Skipped[] }> {
  const held = await holdShipments(tx, chosenBy(choice));
  if (held.length > LIMITS.bulkShipments) throw Refusal.tooLarge(TOO_MANY_SHIPMENTS);
  const missing = new Set(choice.shipmentIds);
  if (missing.size > 0) for (const id of idsOf(held)) missing.delete(id);
  return { held, unknown: [...missing].map((id) => ({ id, number: null, reason: NO_SUCH_SHIPMENT })) };
}
