import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useSyncExternalStore } from "react";
import { RequestFailure } from "../api/errors";
import { timeoutMs } from "../api/timeouts";
import { exchange, readJson } from "../api/transport";
import { serverUrl } from "./server-url";

const recheckMs = 3_000;

let checking = false;
let recheck: ReturnType<typeof setTimeout> | undefined;

/**
 * Online means that the server answers. The device's word is only a reason to ask:
 * Wi-Fi may lead nowhere, and a server on this computer needs no network.
 */
export function checkConnection(): void {
  if (checking) return;
  checking = true;
  clearTimeout(recheck);
  const settle = (online: boolean): void => {
    checking = false;
    onlineManager.setOnline(online);
    if (!online) recheck = setTimeout(checkConnection, recheckMs);
  };
  exchange(
    { baseUrl: serverUrl, fetch },
    { method: "GET", path: "/health", timeoutMs: timeoutMs.reachability, read: readJson },
  ).then(
    () => settle(true),
    // The server says this itself while its database is down, and the screens then offer a retry.
    (failure: unknown) => settle(failure instanceof RequestFailure && failure.code === "unavailable"),
  );
}

export function watchConnection(): void {
  onlineManager.setEventListener(() => {
    const subscription = addNetworkStateListener(checkConnection);
    return () => subscription.remove();
  });
  checkConnection();
}

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
