import type { Shipment } from "@ips/shared/contracts/shipments";
import { isActive } from "@ips/shared/stages";
import { describeChanges } from "@ips/shared/wording/alerts";
import { deviceReader } from "@ips/shared/wording/tracked";
import { useEffect } from "react";
import { pushGateway } from "../push/gateway";
import { useNotifications } from "../push/use-notifications";
import { lastNotified, lastSeen } from "./bookmarks";
import { queryClient } from "./client";
import { shipmentCache } from "./live";
import { keepDetailsAtHand } from "./offline-details";
import { detailsKey, type ShipmentList } from "./shipment-cache";
import { useOwnShipments } from "./shipments";
import { whenStored } from "./when-stored";

/** The details say what changed, so changes made while the app was away are told in the same way. */
function emitChanges(shipment: Shipment): void {
  const after = lastNotified.get(shipment.id) ?? shipment.version;
  lastNotified.advance(shipment);
  for (const { version, ...words } of describeChanges(shipment, after, deviceReader(new Date()))) {
    pushGateway.emit({ id: `${shipment.id}-${version}`, shipmentId: shipment.id, ...words });
  }
}

function watchOwnShipments(): () => void {
  const watching = keepDetailsAtHand(shipmentCache, Math.random);
  watching.add(whenStored<Shipment>(queryClient, detailsKey).subscribe(emitChanges));
  watching.add(
    whenStored<ShipmentList>(queryClient, shipmentCache.list().queryKey).subscribe(({ rows }) => {
      lastSeen.startAt(rows);
      lastNotified.startAt(rows);
    }),
  );
  return () => watching.unsubscribe();
}

/**
 * Whichever screen is open, keeps a customer's shipments current and on the device, and notifies of each change.
 * Returns the latest change in words.
 */
export function useOwnTracking(onOpen: (shipmentId: string) => void): string {
  const worthAsking = useOwnShipments().data?.some(({ status }) => isActive(status)) ?? false;
  useEffect(() => watchOwnShipments(), []);
  return useNotifications(pushGateway, { worthAsking, onOpen });
}
