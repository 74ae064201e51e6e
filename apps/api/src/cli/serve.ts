import { DataFolder } from "../adapters/database/data-folder";
import { Database } from "../adapters/database/database";
import type { Settings } from "../config/settings";
import { type RunningServer, type ServerOverrides, startServer } from "../server";
import { takeOrders } from "./control";

/** Serves until SIGTERM or Ctrl-C, then lets calls in flight finish. */
export async function serve(
  settings: Settings,
  whenReady: (server: RunningServer) => Promise<void> | void,
  overrides?: ServerOverrides,
): Promise<void> {
  const server = await startServer(settings, overrides);
  // Not `once`: a package manager passes Ctrl-C on, so the signal can arrive twice.
  const toldToStop = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  const stopOrders = settings.databaseUrl
    ? undefined
    : await takeOrders(server.app.get(Database), new DataFolder(settings.dataDir));
  try {
    await whenReady(server);
    await toldToStop;
  } finally {
    await stopOrders?.();
    await server.stop();
  }
}
