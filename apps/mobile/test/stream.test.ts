import { HttpClient } from "../src/api/client";
import { SessionStore } from "../src/api/session-store";
import { followShipments } from "../src/realtime/stream";
import { SampleStreams } from "./support/sample-server";

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
let streams;
let signals;
let following;

function follow(open = streams.open, random = () => 0.5) {
  following = followShipments({ open, random }).subscribe((signal) => signals.push(signal));
  return pass(0);
}
const heard = (type) => signals.filter((signal) => signal.type === type);

beforeEach(() => {
  jest.useFakeTimers();
  streams = new SampleStreams();
  signals = [];
});
afterEach(() => following.unsubscribe());

test("an event is read whole, however its bytes are split", async () => {
  await follow();
  const text = 'event: ready\ndata: {}\n\nevent: shipment-updated\ndata: {"id":"é"}\n\n';
  for (const byte of new TextEncoder().encode(text)) streams.write(Uint8Array.of(byte));
  await pass(0);
  expect(signals).toEqual([{ type: "ready" }, { type: "update", update: { id: "é" } }]);
});

test("heartbeats keep one connection open, with no polling", async () => {
  await follow();
  streams.send("ready");
  for (let beat = 0; beat < 20; beat++) {
    await pass(15_000);
    streams.send("heartbeat");
  }
  expect(signals).toEqual([{ type: "ready" }]);
  expect(streams.opened).toHaveLength(1);
});

test("when a proxy passes nothing, the silence is noticed and polls run every 30 s until it is ready", async () => {
  await follow();
  streams.send("ready");
  await pass(35_000);
  expect(signals.at(-1)).toEqual({ type: "down" });
  await pass(89_999);
  expect(heard("poll")).toHaveLength(2);
  await pass(1);
  expect(heard("poll")).toHaveLength(3);

  while (streams.current.length === 0) await pass(100);
  streams.send("ready");
  await pass(34_000);
  expect(signals.at(-1)).toEqual({ type: "ready" });
  expect(streams.current).toHaveLength(1);
});

test("reconnection backs off to a bound, by the random share", async () => {
  const times = [];
  await follow(async () => {
    times.push(Date.now());
    throw new Error("refused");
  });
  await pass(14_000);
  expect(times.slice(1).map((time, index) => time - times[index])).toEqual([
    700, 1200, 2200, 3200, 3200, 3200,
  ]);
});

test("unsubscribing closes the connection and stops every timer", async () => {
  await follow();
  following.unsubscribe();
  expect(streams.current).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test("after an outage that outlasts the access token, one refresh is made and the stream resumes", async () => {
  const sessions = new SessionStore({
    read: async () => JSON.stringify(sessions.current),
    write: async () => undefined,
    exclusively: (work) => work(),
  });
  const sessionWith = (accessToken) => ({ accessToken, refreshToken: "refresh", profile: { id: "sender" } });
  await sessions.save(sessionWith("expired"));
  let up = false;
  let refreshes = 0;
  const fetch = async (url, { headers, signal }) => {
    if (!up) throw new TypeError("Network request failed");
    if (url === "/auth/refresh") return { ok: ++refreshes, json: async () => sessionWith("fresh") };
    if (headers.Authorization === "Bearer fresh") return streams.open(signal);
    return { status: 401, json: async () => ({ code: "signed_out", message: "Sign in." }) };
  };
  const client = new HttpClient({ baseUrl: "", fetch, sessions, newKey: () => "key" });
  await follow((signal) => client.openStream("/shipments/stream", signal));
  await pass(20 * 60_000);
  up = true;
  while (streams.current.length === 0) await pass(100);
  streams.send("ready");
  await pass(0);
  expect(signals.at(-1)).toEqual({ type: "ready" });
  expect(refreshes).toBe(1);
});
