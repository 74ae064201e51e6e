import type { Link, Shipment } from "@ips/shared/contracts/shipments";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ownShipmentApi } from "../api/own-shipment";
import { lastSeen } from "./bookmarks";
import { queryClient } from "./client";
import { shipmentCache } from "./live";
import type { ShipmentList } from "./shipment-cache";
import { keepShipment, shipmentKey, useShipment } from "./shipments";
import { useWrite } from "./use-write";

interface OwnShipment {
  shipment: UseQueryResult<Shipment>;
  /** The version that was on show at the end of the last visit. */
  seenVersion: number | undefined;
  checkedAt: number;
  onCancel: () => Promise<unknown>;
  onAddLink: (recipientId: string) => Promise<Link>;
  onWithdrawLink: (linkId: string) => Promise<unknown>;
}

/** A detail may have been fetched weeks ago, but was current whenever the list gave the same version. */
function listedAt(id: string, version: number | undefined): number {
  const list = queryClient.getQueryState<ShipmentList>(shipmentCache.list().queryKey);
  return list?.data?.rows.some((row) => row.id === id && row.version === version) ? list.dataUpdatedAt : 0;
}

export function useOwnShipment(id: string): OwnShipment {
  const shipment = useShipment(id);
  const version = shipment.data?.version;
  const [visit, setVisit] = useState<{ id: string; seenVersion: number }>();
  if (visit?.id !== id && version !== undefined) setVisit({ id, seenVersion: lastSeen.get(id) ?? version });
  useEffect(() => {
    if (version !== undefined) lastSeen.advance({ id, version });
  }, [id, version]);

  const refreshes = [shipmentKey(id)];
  const cancel = useWrite(() => ownShipmentApi.cancel(id), { refreshes, onSuccess: keepShipment });
  const addLink = useWrite((recipientId: string) => ownShipmentApi.addLink(id, recipientId), { refreshes });
  const withdrawLink = useWrite((linkId: string) => ownShipmentApi.withdrawLink(id, linkId), { refreshes });
  return {
    shipment,
    seenVersion: visit?.seenVersion,
    checkedAt: Math.max(shipment.dataUpdatedAt, listedAt(id, version)),
    onCancel: cancel.mutateAsync,
    onAddLink: addLink.mutateAsync,
    onWithdrawLink: withdrawLink.mutateAsync,
  };
}
