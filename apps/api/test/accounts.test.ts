import { expect, test } from "vitest";
import { PASSWORD, useApi } from "./support/api";

const api = useApi();
const newPassword = "another sample password";
const signIn = (email, password = PASSWORD) => api.anyone.post("/auth/signin", { email, password });

test("a profile edit is checked as a whole, and cannot change the role", async () => {
  const user = await api.customer();
  expect((await user.patch("/me", { country: "IE" }).expect(400)).body.fields).toHaveProperty("postcode");
  const { body } = await user.patch("/me", { country: "IE", postcode: "d08x1y2", role: "staff" }).expect(200);
  expect(body).toMatchObject({ role: "customer", postcode: "D08 X1Y2", currency: "EUR", phone: user.phone });
});

test("a second deletion request keeps the first one's time", async () => {
  const user = await api.customer();
  const { body } = await user.post("/me/deletion-request").expect(200);
  expect(body.deletionRequestedAt).not.toBeNull();
  api.clock.advance({ days: 1 });
  await user.post("/me/deletion-request").expect(200, body);
});

test("changing the password needs the old one and signs out every other session", async () => {
  const user = await api.customer();
  const { refreshToken } = (await signIn(user.email)).body;
  await user.post("/me/password", { currentPassword: "wrong", newPassword }).expect(400);
  await user.post("/me/password", { currentPassword: PASSWORD, newPassword }).expect(204);
  await user.get("/me").expect(200);
  await api.anyone.post("/auth/refresh", { refreshToken }).expect(401);
  await signIn(user.email).expect(401);
  await signIn(user.email, newPassword).expect(200);
});

test("a reset code works once, as typed, for its own account, for a day", async () => {
  const [staff, user, other] = [await api.staff(), await api.customer(), await api.customer()];
  const issue = async () => (await staff.post(`/users/${user.id}/reset-code`)).body.code;
  const reset = (email, code) => api.anyone.post("/auth/reset-password", { email, code, newPassword });
  const stale = await issue();
  api.clock.advance({ days: 1 });
  await reset(user.email, stale).expect(400);
  const code = await issue();
  await reset(other.email, code).expect(400);
  await reset(user.email, code.toLowerCase().replaceAll("-", " ")).expect(200);
  await reset(user.email, code).expect(400);
  await user.get("/me").expect(401);
  await signIn(user.email, newPassword).expect(200);
});

test("disabling an account shuts it out at once, and can be undone", async () => {
  const [staff, agent] = [await api.staff(), await api.agent()];
  await staff.patch(`/users/${staff.id}`, { disabled: true }).expect(409);
  await staff.patch("/users/not-an-id", { disabled: true }).expect(404);
  await staff.patch(`/users/${agent.id}`, { disabled: true }).expect(200);
  await agent.get("/me").expect(401);
  expect((await signIn(agent.email).expect(401)).body.code).toBe("account_disabled");
  await staff.patch(`/users/${agent.id}`, { disabled: false }).expect(200);
  await signIn(agent.email).expect(200);
});

test("the list pages through colleagues, and a search finds customers too", async () => {
  const staff = await api.staff();
  await api.agent();
  const customer = await api.customer({ name: "100% Sample", phone: "+447400999888" });
  const ids = async (query) =>
    (await staff.get(`/users?${query}`).expect(200)).body.items.map((user) => user.id);
  const { items, nextCursor } = (await staff.get("/users?limit=1")).body;
  expect([items[0].id, ...(await ids(`cursor=${nextCursor}`))]).toEqual(await ids(""));
  expect(await ids("")).not.toContain(customer.id);
  expect(await ids("q=%25")).toEqual([customer.id]);
  expect(await ids("q=07400 999")).toEqual([customer.id]);
  await staff.get("/users?cursor=nonsense").expect(400);
});
