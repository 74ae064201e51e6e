import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import type { Settings } from "../../config/settings";
import { durableOptions } from "./durable-fs";
import { openEmbeddedStore } from "./embedded-store";
import { openServerStore } from "./server-store";
import type { Store } from "./store";

export function openStore({ databaseUrl, dataDir }: Settings): Promise<Store> {
  return databaseUrl ? openServerStore(databaseUrl) : openFolder(dataDir);
}

async function openFolder(dataDir: string): Promise<Store> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return openEmbeddedStore(durableOptions(join(dataDir, "database")));
}
