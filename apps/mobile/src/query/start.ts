import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { onSignOut, sessions } from "../auth/sessions";
import { forgetFiles } from "../files/device-files";
import { watchConnection } from "../net/connection";
import { keepAppOffline } from "../net/keep-app-offline";
import { queryClient } from "./client";
import { OfflineCache } from "./offline-cache";

/** Resolves once the session and its saved data are in memory. Waits for no network. */
export async function startData(): Promise<void> {
  watchConnection();
  keepAppOffline();
  // A keystore that cannot be read, as after a restore to another phone, leads to Sign in.
  await sessions.load().catch(() => undefined);
  const cache = new OfflineCache(queryClient, () => sessions.current?.profile.id);
  await cache.start();
  onSignOut(() => cache.wipe());
  onSignOut(forgetFiles);
  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state !== "active") cache.flush();
  });
}
