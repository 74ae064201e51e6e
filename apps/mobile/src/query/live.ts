import { focusManager, type QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { BehaviorSubject } from "../rx";
import { http } from "../api/http";
import { shipmentReads } from "../api/shipment-reads";
import { onSignOut, sessions } from "../auth/sessions";
import { useOnline } from "../net/connection";
import { followShipments } from "../realtime/stream";
import { queryClient } from "./client";
import { keptOffline } from "./offline-cache";
import { ShipmentCache } from "./shipment-cache";

export type LiveState = "connecting" | "live" | "down";

export const shipmentCache = new ShipmentCache(queryClient, shipmentReads(http), () =>
  sessions.current?.profile.role === "customer" ? keptOffline : {},
);
onSignOut(() => shipmentCache.forget());

const liveState = new BehaviorSubject<LiveState>("connecting");

function watchLiveState(listener: () => void): () => void {
  const subscription = liveState.subscribe(listener);
  return () => subscription.unsubscribe();
}

export const useLiveState = (): LiveState => useSyncExternalStore(watchLiveState, () => liveState.value);

const shipmentSignals = followShipments({
  open: (signal) => http.openStream("/shipments/stream", signal),
  random: Math.random,
});

/** Holds the stream open while the app is in front and the server can be reached. */
export function ShipmentStream(): null {
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const online = useOnline();
  useEffect(() => {
    if (!inFront || !online) return undefined;
    const subscription = shipmentSignals.subscribe((signal) => {
      shipmentCache.take(signal);
      if (signal.type === "ready") liveState.next("live");
      if (signal.type === "down") liveState.next("down");
    });
    return () => {
      subscription.unsubscribe();
      liveState.next("connecting");
    };
  }, [inFront, online]);
  return null;
}

/** Reloads the queries under a key whenever any shipment has changed, or may have. */
export function useRefreshOnChange(queryKey: QueryKey): void {
  const refresh = useEffectEvent(() => {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) void shipmentCache.refresh(query);
  });
  useEffect(() => {
    const subscription = shipmentCache.changes.subscribe(() => refresh());
    return () => subscription.unsubscribe();
  }, []);
}
