import { ACTIVE_STATUSES } from "@ips/shared/stages";
import { and, eq, inArray } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { shipments } from "../shipments/shipments.tables";
import { type Held, holdShipments } from "../tracking/hold";
import { progress } from "../tracking/tracking.tables";
import { type ContainerRow, containers } from "./containers.tables";

/** Locks a container, so that nothing is loaded while its news goes out. Take it before any shipment's lock. */
export async function holdContainer(tx: Tx, id: string): Promise<ContainerRow> {
  const [container] = await tx.select().from(containers).where(eq(containers.id, id)).for("no key update");
  if (!container) throw Refusal.notFound("container");
  return container;
}

/** Locks the shipments in a container that are still on their way. */
export function holdContents(tx: Tx, id: string): Promise<Held[]> {
  return holdShipments(tx, and(eq(shipments.containerId, id), inArray(progress.status, ACTIVE_STATUSES)));
}
