import { HttpClient } from "../src/api/client";
import { SessionStore } from "../src/api/session-store";

const sessionOf = (id, turn = 1) => ({
  accessToken: `${id}-${turn}`,
  refreshToken: `r-${id}-${turn}`,
  profile: { id },
});
const reply = (status, body = {}) => ({ status, ok: status < 300, json: async () => body });
const refusal = (status, extra = {}) => reply(status, { code: "refused", message: "Refused.", ...extra });
const lost = () => Promise.reject(new TypeError("Network request failed"));

function sharedStorage() {
  let value = JSON.stringify(sessionOf("first"));
  let queue = Promise.resolve();
  return {
    read: async () => value,
    write: async (next) => void (value = next),
    exclusively(work) {
      const done = queue.then(work);
      queue = done.catch(() => undefined);
      return done;
    },
  };
}

async function openTab(answer, storage = sharedStorage()) {
  const sessions = new SessionStore(storage);
  await sessions.load();
  const calls = [];
  let keys = 0;
  const fetch = async (path, init) => {
    calls.push({ path, ...init });
    return answer(path, init);
  };
  return {
    sessions,
    calls,
    http: new HttpClient({ baseUrl: "", fetch, sessions, newKey: () => `key-${++keys}` }),
  };
}

/** A server for which the first access token has expired. */
const expired =
  (refresh = () => reply(200, sessionOf("first", 2))) =>
  (path, { headers }) => {
    if (path === "/auth/refresh") return refresh();
    return headers.Authorization === "Bearer first-2" ? reply(200, { path }) : refusal(401);
  };

const refreshes = (...tabs) =>
  tabs.flatMap((tab) => tab.calls).filter((call) => call.path === "/auth/refresh");

function held() {
  let release;
  const promise = new Promise((resolve) => (release = resolve));
  return { promise, release };
}

afterEach(() => jest.useRealTimers());

test("five calls and the stream that get 401 together share one refresh", async () => {
  const tab = await openTab(expired());
  const paths = ["/a", "/b", "/c", "/d", "/e"];
  const [stream, ...answers] = await Promise.all([
    tab.http.openStream("/stream", new AbortController().signal),
    ...paths.map((path) => tab.http.get(path)),
  ]);
  expect(stream.status).toBe(200);
  expect(answers).toEqual(paths.map((path) => ({ path })));
  expect(refreshes(tab)).toHaveLength(1);
});

test("two tabs that get 401 together share one refresh", async () => {
  const storage = sharedStorage();
  const tabs = [await openTab(expired(), storage), await openTab(expired(), storage)];
  await Promise.all(tabs.map((tab) => tab.http.get("/a")));
  expect(refreshes(...tabs)).toHaveLength(1);
  expect(tabs.map((tab) => tab.sessions.current.accessToken)).toEqual(["first-2", "first-2"]);
});

test.each([
  ["gets a 503", () => refusal(503)],
  ["is throttled", () => refusal(429)],
  ["loses its reply", lost],
  ["gets a 401 page from a proxy", () => ({ status: 401, ok: false, json: lost })],
])("a refresh that %s leaves the person signed in, and the next call recovers", async (_what, failure) => {
  const refresh = jest.fn(() => reply(200, sessionOf("first", 2))).mockImplementationOnce(failure);
  const { http, sessions } = await openTab(expired(refresh));
  await expect(http.get("/a")).rejects.toThrow();
  expect(sessions.current).toEqual(sessionOf("first"));
  await expect(http.get("/a")).resolves.toEqual({ path: "/a" });
});

test("a refused refresh signs out", async () => {
  const { http, sessions } = await openTab(expired(() => refusal(401)));
  await expect(http.get("/a")).rejects.toMatchObject({ code: "signed_out" });
  expect(sessions.current).toBeNull();
  expect(await sessions.storage.read()).toBeNull();
});

test("a reply to the last person is dropped", async () => {
  const slow = held();
  const { http, sessions } = await openTab(() => slow.promise);
  const call = http.get("/shipments");
  await sessions.save(null);
  await sessions.save(sessionOf("second"));
  slow.release(reply(200, { items: ["of the first"] }));
  await expect(call).rejects.toMatchObject({ code: "signed_out" });
});

test("a refresh that ends after a sign-out does not sign the person back in", async () => {
  const [asked, slow] = [held(), held()];
  const { http, sessions } = await openTab(expired(() => (asked.release(), slow.promise)));
  const call = http.get("/a");
  await asked.promise;
  await sessions.save(null);
  slow.release(reply(200, sessionOf("first", 2)));
  await expect(call).rejects.toMatchObject({ code: "signed_out" });
  expect(await sessions.storage.read()).toBeNull();
});

test("a submission keeps its key until it has a verdict, whatever is sent in between", async () => {
  const answers = [lost, () => reply(200), () => refusal(503), () => refusal(422), () => refusal(422)];
  const { http, calls } = await openTab(() => answers.shift()());
  for (const code of ["111111", "222222", "111111", "111111", "111111"]) {
    await http.post("/handover", { code }).catch(() => undefined);
  }
  expect(calls.map((call) => call.headers["Idempotency-Key"])).toEqual([
    "key-1",
    "key-2",
    "key-1",
    "key-1",
    "key-3",
  ]);
});

test("a call that is never answered times out", async () => {
  jest.useFakeTimers();
  const { http } = await openTab(
    (_path, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  const failure = http.get("/a").catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await failure).toMatchObject({ code: "timed_out", transient: true });
});

test("a refusal carries the server's message, fields and extras", async () => {
  const { http } = await openTab(() => refusal(422, { fields: { code: "Wrong." }, attemptsLeft: 4 }));
  await expect(http.post("/a")).rejects.toMatchObject({
    message: "Refused.",
    fields: { code: "Wrong." },
    body: { attemptsLeft: 4 },
    transient: false,
  });
});

test("typed text stays text in a query", async () => {
  const { http, calls } = await openTab(() => reply(200));
  await http.get("/users", { query: { q: "+44 a&role=staff", cursor: undefined } });
  expect(calls[0].path).toBe("/users?q=%2B44%20a%26role%3Dstaff");
});
