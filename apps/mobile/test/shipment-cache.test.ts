import { STATUSES } from "@ips/shared/stages";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import fc from "fast-check";
import { timedOut } from "../src/api/errors";
import { keepDetailsAtHand } from "../src/query/offline-details";
import { ShipmentCache, shipmentKey } from "../src/query/shipment-cache";
import { SampleShipments } from "./support/sample-server";

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** A cache whose every request is answered by the server at once, but delivered only when the test says. */
function connected(count) {
  jest.clearAllTimers();
  const server = new SampleShipments();
  for (let made = 0; made < count; made++) server.book();
  const replies = [];
  const asked = [];
  const ask = (kind, answer) =>
    new Promise((resolve, reject) => {
      asked.push(kind);
      replies.push({ deliver: () => resolve(answer), lose: () => reject(timedOut()) });
    });
  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const cache = new ShipmentCache(client, {
    page: (query) => ask("page", server.page(query)),
    detail: (id) => ask("detail", server.detail(id)),
  });
  const watch = (options) => {
    const observer = new QueryObserver(client, options);
    const history = [];
    observer.subscribe(({ data }) => data && data !== history.at(-1) && history.push(data));
    return history;
  };
  const settle = async (quietMs = 300) => {
    do {
      for (const reply of replies.splice(0)) reply.deliver();
      await pass(quietMs);
    } while (replies.length > 0);
  };
  const hear = (update) => cache.take({ type: "update", update });
  return { server, client, cache, replies, asked, watch, settle, hear, id: server.all[0].id };
}

beforeAll(() => jest.useFakeTimers());

test("a lone event patches its own row at once, with no request", async () => {
  const { server, cache, asked, watch, settle, hear, id } = connected(3);
  const lists = watch(cache.list());
  await settle();
  const before = lists.at(-1).rows;
  hear(server.advance(id));
  expect(lists.at(-1).rows[0].status).toBe("booking_confirmed");
  expect(lists.at(-1).rows.map((row, index) => row === before[index])).toEqual([false, true, true]);
  await settle();
  expect(asked).toEqual(["page"]);
});

test("a list is loaded whole, and a burst of thousands is drawn twice", async () => {
  const { server, cache, asked, watch, settle, hear } = connected(2_000);
  const lists = watch(cache.list());
  await settle();
  expect(asked).toHaveLength(10);
  for (const { id } of server.all) hear(server.advance(id));
  await settle();
  expect(lists).toHaveLength(3);
  expect(lists.at(-1).rows).toEqual(server.page().items);
  expect(asked).toHaveLength(10);
});

test("an old list or detail reply cannot undo a newer event", async () => {
  const { server, cache, replies, watch, hear, id } = connected(1);
  const [lists, details] = [watch(cache.list()), watch(cache.detail(id))];
  await pass(0);
  hear(server.advance(id));
  for (const reply of replies.splice(0)) reply.deliver();
  await pass(0);
  expect([lists[0].rows[0].status, details[0].status]).toEqual(["booking_confirmed", "booking_confirmed"]);
});

test.each([
  ["unknown ids", ({ server }) => [server.book(), server.book()]],
  ["a changed row", ({ server, id }) => [server.redirect(id, "Gweru")]],
  ["a gap in the versions", ({ server, id }) => [server.redirect(id, "Gweru"), server.advance(id)].slice(1)],
])("%s: one reload", async (_name, happen) => {
  const world = connected(2);
  const lists = world.watch(world.cache.list());
  await world.settle();
  happen(world).forEach(world.hear);
  await world.settle();
  expect(world.asked).toEqual(["page", "page"]);
  expect(lists.at(-1).rows).toEqual(world.server.page().items);
});

test("a poll that times out does not stop the next", async () => {
  const { server, cache, replies, watch, settle, id } = connected(1);
  const lists = watch(cache.list());
  await settle();
  cache.take({ type: "poll" });
  await pass(0);
  replies.pop().lose();
  await pass(0);
  server.advance(id);
  cache.take({ type: "poll" });
  await settle();
  expect(lists.at(-1).rows[0].status).toBe("booking_confirmed");
});

test("active details are fetched two at a time, and again only when they change", async () => {
  const { server, client, cache, replies, asked, watch, settle, hear, id } = connected(6);
  const ended = server.all[5].id;
  server.change(ended, { status: "cancelled" }, { kind: "stage" });
  keepDetailsAtHand(cache, () => 0.5);
  watch(cache.list());
  await settle();
  expect(asked).toEqual(["page"]);
  await pass(1_500);
  expect(replies).toHaveLength(2);
  await settle();
  hear(server.advance(id));
  cache.take({ type: "ready" });
  await settle(2_000);
  expect(asked.filter((kind) => kind === "detail")).toHaveLength(6);
  expect(client.getQueryData(shipmentKey(id))).toEqual(server.detail(id));
  expect(client.getQueryData(shipmentKey(ended))).toBeUndefined();
});

function expectNeverBack(rows) {
  const reached = new Map();
  for (const { id, status } of rows) {
    expect(STATUSES.indexOf(status)).toBeGreaterThanOrEqual(reached.get(id) ?? 0);
    reached.set(id, STATUSES.indexOf(status));
  }
}

const CHANGES = ["book", "advance", "advance", "delay", "redirect"];
const DELIVERIES = ["event", "event", "repeat", "reply", "reply", "loseReply", "wait", "poll", "write"];

// An event is lost only with its connection, so a loss is always followed by a `ready`.
test.each([
  ["late and repeated", [...CHANGES, ...DELIVERIES]],
  ["lost, late and repeated", [...CHANGES, ...DELIVERIES, "loseEvent"]],
])(
  "fed %s events and replies, the client ends equal to the server and no stage goes back",
  async (_name, kinds) => {
    const steps = fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(50)), { maxLength: 60, size: "max" });
    const holds = fc.asyncProperty(steps, async (script) => {
      const { server, client, cache, replies, watch, settle, hear, id } = connected(2);
      const filter = { status: "booking_confirmed" };
      const [own, filtered, details] = [cache.list(), cache.list(filter, 2), cache.detail(id)].map(watch);
      keepDetailsAtHand(cache, () => 0.1);
      const events = [];
      const snapshots = [server.detail(id)];
      let lost = false;
      for (const [kind, pick] of script) {
        const any = server.all[pick % server.all.length].id;
        const take = (queue) => queue.splice(pick % (queue.length || 1), 1);
        await {
          book: () => events.push(server.book()),
          advance: () => events.push(server.advance(any)),
          delay: () => events.push(server.notice(any, "Delayed", { daysLater: pick % 3 || undefined })),
          redirect: () => events.push(server.redirect(any, `Town ${pick}`)),
          event: () => take(events).forEach(hear),
          repeat: () => events.slice(0, pick).forEach(hear),
          loseEvent: () => (lost = take(events).length > 0 || lost),
          reply: () => take(replies)[0]?.deliver(),
          loseReply: () => take(replies)[0]?.lose(),
          wait: () => pass(pick * 10),
          poll: () => cache.take({ type: "poll" }),
          write: () => cache.keep(snapshots[pick % snapshots.length]),
        }[kind]();
        snapshots.push(server.detail(id));
        await pass(0);
      }
      events.forEach(hear);
      if (lost) cache.take({ type: "ready" });
      await settle(11_000);

      expect(own.at(-1).rows).toEqual(server.page().items);
      expect(filtered.at(-1).rows).toEqual(server.page({ ...filter, limit: 2 }).items);
      expect(details.at(-1)).toEqual(server.detail(id));
      for (const shipment of server.all.filter(({ status }) => status !== "delivered")) {
        expect(client.getQueryData(shipmentKey(shipment.id))).toEqual(shipment);
      }
      for (const lists of [own, filtered]) expectNeverBack(lists.flatMap(({ rows }) => rows));
      expectNeverBack(details);
    });
    await fc.assert(holds, { seed: 20270328, numRuns: 150 });
  },
);
