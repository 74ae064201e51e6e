import type { Shipment, ShipmentRow } from "@ips/shared/contracts/shipments";
import { isActive } from "@ips/shared/stages";
import { filter, map, mergeMap, type Subscription, timer } from "../rx";
import { type ShipmentCache, type ShipmentList, shipmentKey } from "./shipment-cache";
import { whenStored } from "./when-stored";

/** A container's move reaches all its owners in the same instant, so their fetches are spread out. */
const spreadMs = 3_000;
const atOnce = 2;

/** Keeps the detail of each of the owner's active shipments on the device, whether it was opened or not. */
export function keepDetailsAtHand(cache: ShipmentCache, random: () => number): Subscription {
  const { client } = cache;
  const { queryKey } = cache.list();
  const queued = new Set<string>();
  const rows = (): ShipmentRow[] => client.getQueryData<ShipmentList>(queryKey)?.rows ?? [];

  const isBehind = (row: ShipmentRow): boolean => {
    const held = client.getQueryData<Shipment>(shipmentKey(row.id));
    return held ? held.version < row.version : isActive(row.status);
  };

  // It may change again during a fetch. A failure is left for the next load of the list.
  const catchUp = async (id: string, askedFor = 0): Promise<void> => {
    const row = rows().find((other) => other.id === id);
    if (row && row.version > askedFor && isBehind(row)) {
      await client.prefetchQuery({ ...cache.detail(id), staleTime: 0 });
      return catchUp(id, row.version);
    }
    queued.delete(id);
  };

  return whenStored<ShipmentList>(client, queryKey)
    .pipe(
      mergeMap((list) => list.rows),
      filter((row) => !queued.has(row.id) && isBehind(row)),
      mergeMap(({ id }) => {
        queued.add(id);
        return timer(random() * spreadMs).pipe(map(() => id));
      }),
      mergeMap((id) => catchUp(id), atOnce),
    )
    .subscribe();
}
