import type { Shipment, ShipmentRow } from "@ips/shared/contracts/shipments";
import { isActive } from "@ips/shared/stages";
import { filter, map, mergeAll, mergeMap, Observable, type Subscription, timer } from "rxjs";
import { type ShipmentCache, type ShipmentList, shipmentKey } from "./shipment-cache";

/** A container's move reaches all its owners in the same instant, so their fetches are spread out. */
const spreadMs = 3_000;
const atOnce = 2;

/** Keeps the detail of each of the owner's active shipments on the device, whether it was opened or not. */
export function keepDetailsAtHand(cache: ShipmentCache, random: () => number): Subscription {
  const { client } = cache;
  const { queryKey, queryHash } = client.defaultQueryOptions(cache.list());
  const queued = new Set<string>();
  const rows = (): ShipmentRow[] => client.getQueryData<ShipmentList>(queryKey)?.rows ?? [];

  const isBehind = (row: ShipmentRow): boolean => {
    const held = client.getQueryData<Shipment>(shipmentKey(row.id));
    return held ? held.version < row.version : isActive(row.status);
  };

  const catchUp = async (id: string): Promise<void> => {
    const stillBehind = (): boolean => rows().some((row) => row.id === id && isBehind(row));
    // It may change again during the fetch. A failure is left for the next load of the list.
    for (let failed = false; !failed && stillBehind();) {
      failed = await client.fetchQuery({ ...cache.detail(id), staleTime: 0 }).then(
        () => false,
        () => true,
      );
    }
    queued.delete(id);
  };

  const lists = new Observable<ShipmentRow[]>((subscriber) =>
    client.getQueryCache().subscribe((event) => {
      const stored = event.type === "updated" && event.action.type === "success";
      if (stored && event.query.queryHash === queryHash) subscriber.next(rows());
    }),
  );

  return lists
    .pipe(
      mergeAll(),
      filter((row) => !queued.has(row.id) && isBehind(row)),
      mergeMap(({ id }) => {
        queued.add(id);
        return timer(random() * spreadMs).pipe(map(() => id));
      }),
      mergeMap(catchUp, atOnce),
    )
    .subscribe();
}
