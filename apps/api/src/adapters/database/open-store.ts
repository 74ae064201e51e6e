import type { Settings } from "../../config/settings";
import { DataFolder } from "./data-folder";
import { createCluster, durableOptions } from "./durable-files";
import { openEmbeddedStore } from "./embedded-store";
import { startUpkeep } from "./embedded-upkeep";
import { openServerStore } from "./server-store";
import type { Store } from "./store";

export function openStore({ databaseUrl, dataDir }: Settings): Promise<Store> {
  return databaseUrl ? openServerStore(databaseUrl) : openFolder(new DataFolder(dataDir));
}

export async function withStore<T>(opening: Promise<Store>, use: (store: Store) => Promise<T>): Promise<T> {
  const store = await opening;
  return use(store).finally(() => store.close());
}

async function openFolder(folder: DataFolder): Promise<Store> {
  const unlock = folder.lock();
  if (!folder.holdsDatabase) await createCluster(folder.database);
  const store = await openEmbeddedStore(durableOptions(folder.database));
  const stopUpkeep = startUpkeep(store.pool);
  return {
    ...store,
    close: async () => {
      stopUpkeep();
      await store.close();
      unlock();
    },
  };
}
