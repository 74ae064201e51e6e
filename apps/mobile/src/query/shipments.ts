import type { Shipment, ShipmentRow } from "@ips/shared/contracts/shipments";
import { hashKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { shipmentCache, useLiveState } from "./live";
import type { ShipmentFilter, ShipmentList } from "./shipment-cache";

export { shipmentKey } from "./shipment-cache";

export interface Rows {
  data: ShipmentRow[] | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface PagedRows extends Rows {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

// Show more loads the list again from the top, so it doubles the length.
const firstRows = 50;

/** A list loaded before the stream is ready could miss a change, and would have to be loaded again. */
const useMayLoad = (): boolean => useLiveState() !== "connecting";

/** Every shipment of the signed-in customer, newest first. */
export function useOwnShipments(): Rows {
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...shipmentCache.list(),
    enabled: useMayLoad(),
  });
  return { data: data?.rows, error, dataUpdatedAt, refetch };
}

/** The office's list, newest first. */
export function useShipmentList(filter: ShipmentFilter): PagedRows {
  const filterKey = hashKey([filter]);
  const [asked, setAsked] = useState<{ filterKey: string; count: number; before?: ShipmentList }>();
  const longer = asked?.filterKey === filterKey ? asked : undefined;
  const count = longer?.count ?? firstRows;
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...shipmentCache.list(filter, count),
    enabled: useMayLoad(),
  });
  // Not as placeholderData: the cache copies whatever it is given, so that would redraw without end.
  const list = data ?? longer?.before;
  return {
    data: list?.rows,
    error,
    dataUpdatedAt,
    refetch,
    hasNextPage: list?.more ?? false,
    isFetchingNextPage: list !== data && !error,
    fetchNextPage: () => setAsked({ filterKey, count: count * 2, before: list }),
  };
}

export const useShipment = (id: string): UseQueryResult<Shipment> => useQuery(shipmentCache.detail(id));

/** For the shipment that a write answers with. */
export const keepShipment = (shipment: Shipment): void => shipmentCache.keep(shipment);
