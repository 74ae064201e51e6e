import { expect, test } from "vitest";
import { useApi } from "./support/api";

const api = useApi();

test("a body that is broken or too large gets a clear refusal", async () => {
  expect((await api.anyone.post("/auth/signin", "{oops").expect(400)).body.message).toContain("JSON");
  const { body } = await api.anyone.post("/auth/signin", { email: "x".repeat(2 ** 20) }).expect(413);
  expect(body).toEqual({ code: "too_large", message: "A request may hold at most 1 MB." });
  await api.anyone
    .get("/no-such-page")
    .expect(404)
    .expect("Content-Security-Policy", /default-src 'self'/);
});

test("a forwarded call is taken only from a declared proxy, and only over https", async () => {
  const forwarded = (server, protocol) =>
    server.anyone.get("/me").set({ "X-Forwarded-For": "192.0.2.1", "X-Forwarded-Proto": protocol });
  const behind = (TRUST_PROXY) => api.another({ TRUST_PROXY, PUBLIC_URL: "https://ship.example.com" });
  expect((await forwarded(api, "https").expect(400)).body.message).toContain("TRUST_PROXY");
  await forwarded(await behind("192.0.2.0/24"), "https").expect(400);
  const proxied = await behind("127.0.0.1");
  expect((await forwarded(proxied, "http").expect(400)).body.code).toBe("not_encrypted");
  await forwarded(proxied, "https").expect(401);
});

test("a user's calls count across servers, for a minute, and against nobody else", async () => {
  const [user, other] = [await api.customer(), await api.customer()];
  const [first, second] = [
    await api.another({ CALLS_PER_MINUTE: "20" }),
    await api.another({ CALLS_PER_MINUTE: "20" }),
  ];
  for (let call = 0; call < 20; call++) await user.on(first).get("/me").expect(200);
  expect((await user.on(first).get("/me").expect(429)).body.message).toContain("20 a minute");
  await user.on(second).get("/me").expect(429);
  await other.on(second).get("/me").expect(200);
  api.clock.advance({ minutes: 1 });
  await user.on(second).get("/me").expect(200);
});
