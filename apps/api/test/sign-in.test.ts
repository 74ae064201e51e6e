import { expect, test } from "vitest";
import { PASSWORD, useApi } from "./support/api";

const api = useApi();
const details = { password: PASSWORD, name: "Sample Sender", phone: "07400 123456", country: "GB" };
const signIn = (email, password = PASSWORD, server = api) =>
  server.anyone.post("/auth/signin", { email, password });
const me = (token, server = api) => server.anyone.get("/me").auth(token, { type: "bearer" });
const refresh = (refreshToken, server = api) => server.anyone.post("/auth/refresh", { refreshToken });

test("sign-up cleans what was typed, makes a customer whatever it asks for, and signs in", async () => {
  const typed = { ...details, email: " New.Sender@Example.com ", postcode: "le15ww", role: "staff" };
  const { body } = await api.anyone.post("/auth/signup", typed).expect(201);
  expect(body.profile).toMatchObject({
    role: "customer",
    email: "new.sender@example.com",
    phone: "+447400123456",
    postcode: "LE1 5WW",
    currency: "GBP",
  });
  await me(body.accessToken).expect(200, body.profile);
  await signIn("NEW.SENDER@example.com").expect(200);
});

test("a bad sign-up names each field at fault", async () => {
  const { body } = await api.anyone
    .post("/auth/signup", { ...details, email: "no", password: "x" })
    .expect(400);
  expect(Object.keys(body.fields)).toEqual(["email", "password"]);
});

test("two sign-ups with one email make one account", async () => {
  const signUp = () => api.anyone.post("/auth/signup", { ...details, email: "twice@example.com" });
  const replies = await Promise.all([signUp(), signUp()]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
});

test("a wrong password and an unknown email get the same answer", async () => {
  const { email } = await api.customer();
  const wrong = await signIn(email, "not the password").expect(401);
  await signIn("nobody@example.com").expect(401, wrong.body);
});

test("ten guesses count, across servers, and then even the password waits for the window", async () => {
  const { email } = await api.customer();
  const servers = [api, await api.another()];
  const replies = await Promise.all(
    Array.from({ length: 16 }, (_, n) => signIn(email, "guess", servers[n % 2])),
  );
  expect(replies.filter((reply) => reply.status === 401)).toHaveLength(10);
  const refused = await signIn(email).expect(429);
  expect(Number(refused.headers["retry-after"])).toBeGreaterThan(0);
  api.clock.advance({ minutes: 15 });
  await signIn(email).expect(200);
});

test("sign-ups from one address are limited by the hour", async () => {
  const strict = await api.another({ SIGNUPS_PER_HOUR: "2" });
  const signUp = (n) => strict.anyone.post("/auth/signup", { ...details, email: `hourly${n}@example.com` });
  api.clock.advance({ hours: 1 });
  await signUp(1).expect(201);
  await signUp(2).expect(201);
  expect((await signUp(3).expect(429)).body.message).toContain("2 an hour");
  api.clock.advance({ hours: 1 });
  await signUp(3).expect(201);
});

test("an access token runs out, and a refresh gives a working one", async () => {
  const user = await api.customer();
  const token = user.token();
  await me(token).expect(200);
  api.clock.advance({ minutes: 15 });
  await me(token).expect(401);
  const { body } = await refresh(user.refreshToken).expect(200);
  expect(body.refreshToken).not.toBe(user.refreshToken);
  await me(body.accessToken).expect(200);
});

test("an altered access token is refused", async () => {
  const [header, claims, signature] = (await api.customer()).token().split(".");
  const promoted = Buffer.from(Buffer.from(claims, "base64url").toString().replace("customer", "staff"));
  await me([header, promoted.toString("base64url"), signature].join(".")).expect(401);
});

test("two tabs, or a retry days after a lost reply, get the same next refresh token", async () => {
  const { refreshToken } = await api.customer();
  const tabs = await Promise.all([refresh(refreshToken).expect(200), refresh(refreshToken).expect(200)]);
  api.clock.advance({ days: 3 });
  const retry = await refresh(refreshToken).expect(200);
  expect(tabs.map((tab) => tab.body.refreshToken)).toEqual([
    retry.body.refreshToken,
    retry.body.refreshToken,
  ]);
  await refresh(retry.body.refreshToken).expect(200);
});

test("a refresh token whose successor has been used ends the session", async () => {
  const { refreshToken: first } = await api.customer();
  const second = (await refresh(first)).body.refreshToken;
  const { body: third } = await refresh(second).expect(200);
  await refresh(first).expect(401);
  await refresh(third.refreshToken).expect(401);
  await me(third.accessToken).expect(401);
});

test("a session unused for 90 days, or a token that is no token, is refused", async () => {
  const { refreshToken } = await api.customer();
  api.clock.advance({ days: 90 });
  await refresh(refreshToken).expect(401);
  await refresh("nonsense").expect(401);
});

test("sign-out stops that session on every server, across a restart, and no other session", async () => {
  const user = await api.customer();
  const elsewhere = (await signIn(user.email)).body;
  const other = await api.another();
  await user.on(other).get("/me").expect(200);
  await api.anyone.post("/auth/signout", { refreshToken: user.refreshToken }).expect(204);
  await user.get("/me").expect(401);
  await expect.poll(async () => (await user.on(other).get("/me")).status).toBe(401);
  await refresh(user.refreshToken, other).expect(401);
  await api.restart();
  await user.get("/me").expect(401);
  await me(elsewhere.accessToken).expect(200);
});
