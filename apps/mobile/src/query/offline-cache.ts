import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

/** Spread into a query's options to keep its data on the device. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity } as const;

const prefix = "query:";
const maxAgeMs = 180 * 24 * 3_600_000;
const saveDelayMs = 1_000;
/** In characters. Android cannot read back a row over 2 MB, and a browser gives a site about 5 MB. */
const maxRowLength = 900_000;
const maxTotalLength = 2_000_000;

interface SavedQuery {
  userId: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const savedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** One row for each query, so that a change rewrites that query alone, and a burst of changes does so once. */
export class OfflineCache {
  private readonly changed = new Set<Query>();
  /** The length of each row, the longest unchanged first. */
  private readonly lengths = new Map<string, number>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: QueryClient,
    private readonly currentUserId: () => string | undefined,
  ) {}

  /** Fills the client from the device, then keeps the device up to date. */
  async start(): Promise<void> {
    // The server has everything that is saved here, so storage that fails must not stop the app.
    await this.restore().catch(() => undefined);
    this.client.getQueryCache().subscribe((event) => {
      if (!event.query.meta?.keptOffline) return;
      if (event.type === "removed") {
        this.changed.delete(event.query);
        this.drop(prefix + event.query.queryHash);
      } else if (event.type === "updated" && event.action.type === "success") {
        this.changed.add(event.query);
        this.timer ??= setTimeout(() => this.flush(), saveDelayMs);
      }
    });
  }

  flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const userId = this.currentUserId();
    for (const { queryHash, queryKey, state } of this.changed) {
      if (userId)
        this.save(prefix + queryHash, { userId, queryKey, data: state.data, updatedAt: state.dataUpdatedAt });
    }
    this.changed.clear();
  }

  async wipe(): Promise<void> {
    this.client.clear();
    for (const key of await savedKeys()) this.drop(key);
  }

  private async restore(): Promise<void> {
    const rows = (await AsyncStorage.multiGet(await savedKeys()))
      .flatMap(([key, text]) =>
        text ? { key, length: text.length, ...(JSON.parse(text) as SavedQuery) } : [],
      )
      .sort((a, b) => a.updatedAt - b.updatedAt);
    for (const { key, length, userId, queryKey, data, updatedAt } of rows) {
      if (userId !== this.currentUserId() || Date.now() - updatedAt > maxAgeMs) {
        this.drop(key);
        continue;
      }
      const options = this.client.defaultQueryOptions({ queryKey, ...keptOffline });
      const query = this.client.getQueryCache().build(this.client, options);
      query.setData(data, { updatedAt, manual: true });
      query.invalidate();
      this.lengths.set(key, length);
    }
  }

  private save(key: string, row: SavedQuery): void {
    const text = JSON.stringify(row);
    if (text.length > maxRowLength) return;
    this.lengths.delete(key);
    let total = [...this.lengths.values()].reduce((sum, length) => sum + length, text.length);
    for (const [oldest, length] of this.lengths) {
      if (total <= maxTotalLength) break;
      total -= length;
      this.drop(oldest);
    }
    this.lengths.set(key, text.length);
    AsyncStorage.setItem(key, text).catch(() => undefined);
  }

  private drop(key: string): void {
    this.lengths.delete(key);
    AsyncStorage.removeItem(key).catch(() => undefined);
  }
}
