import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { keptOffline, OfflineCache } from "../src/query/offline-cache";

const dayMs = 86_400_000;

async function launch(userId = "first") {
  const client = new QueryClient();
  const cache = new OfflineCache(client, () => userId);
  await cache.start();
  const load = (key, data, options = keptOffline) =>
    client.fetchQuery({ queryKey: [key], queryFn: async () => data, ...options });
  return { client, cache, load, read: (key) => client.getQueryData([key]) };
}

const settle = () => jest.advanceTimersByTimeAsync(2_000);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  AsyncStorage.setItem.mockClear();
});

test("after three weeks, kept queries are back with their age, and others are not", async () => {
  const before = await launch();
  const loadedAt = Date.now();
  await before.load("shipments", ["one"]);
  await before.load("users", ["two"], {});
  await settle();
  jest.setSystemTime(loadedAt + 21 * dayMs);
  const { client, read } = await launch();
  expect(client.getQueryState(["shipments"])).toMatchObject({
    data: ["one"],
    dataUpdatedAt: loadedAt,
    isInvalidated: true,
  });
  expect(read("users")).toBeUndefined();
});

test("a burst of changes rewrites the changed query once", async () => {
  const { client, load } = await launch();
  await load("list", 0);
  await load("detail", 0);
  await settle();
  AsyncStorage.setItem.mockClear();
  for (let version = 1; version <= 500; version++) client.setQueryData(["list"], version);
  await settle();
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  expect((await launch()).read("list")).toBe(500);
});

test("a wipe leaves nothing, not even a save that was waiting", async () => {
  const { cache, load, read } = await launch();
  await load("saved", 1);
  await settle();
  await load("waiting", 2);
  await cache.wipe();
  await settle();
  expect(read("saved")).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("rows that a wipe missed are never shown to the next person", async () => {
  await (await launch()).load("shipments", ["of the first"]);
  await settle();
  expect((await launch("second")).read("shipments")).toBeUndefined();
  await settle();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("an oversized row is not saved, and the oldest rows make room for new ones", async () => {
  const { load } = await launch();
  for (const key of ["oldest", "older", "newest"]) await load(key, "x".repeat(800_000));
  await load("oversized", "x".repeat(1_000_000));
  await settle();
  const { read } = await launch();
  expect(["oldest", "older", "newest", "oversized"].filter(read)).toEqual(["older", "newest"]);
});
