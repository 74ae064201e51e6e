import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { Refusal } from "../src/common/refusal";
import { Housekeeping } from "../src/housekeeping";
import { storedAnswers } from "../src/idempotency/idempotency.tables";
import { StoredAnswers } from "../src/idempotency/stored-answers";
import { PASSWORD, useApi } from "./support/api";

const api = useApi();
const colleague = () => ({
  role: "agent",
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  name: "Sample Agent",
  phone: "07400 123456",
});
const add = (caller, key, body) => caller.post("/users", body).set("Idempotency-Key", key);

test("six at once, on two servers, do the work once and get one answer", async () => {
  const staff = await api.staff();
  const callers = [staff, staff.on(await api.another())];
  const body = colleague();
  const replies = await Promise.all(
    Array.from({ length: 6 }, (_, n) => add(callers[n % 2], "one", body).expect(201)),
  );
  expect(new Set(replies.map((reply) => reply.text)).size).toBe(1);
});

test("a key belongs to one user and one body, for 24 hours", async () => {
  const [staff, other] = [await api.staff(), await api.staff()];
  await add(staff, "key", colleague()).expect(201);
  expect((await add(staff, "key", colleague()).expect(409)).body.code).toBe("key_reused");
  await add(other, "key", colleague()).expect(201);
  api.clock.advance({ hours: 24 });
  await add(staff, "key", colleague()).expect(201);
  await api.app.get(Housekeeping).sweep();
  expect(await api.database.orm.$count(storedAnswers)).toBe(1);
});

test.for([
  ["a 422 is kept with its work", new Refusal(422, "no", "No.", { attemptsLeft: 4 }), 1],
  ["a 423 keeps its work but not its answer", new Refusal(423, "no", "No."), 2],
  ["a failure keeps nothing", new Error("broken"), 0],
])("%s", async ([, error, rowsSaved]) => {
  const table = sql.identifier(randomUUID());
  await api.database.rows(sql`create table ${table} ()`);
  const call = { userId: randomUUID(), keyHash: "key", requestHash: "body" };
  const work = async () => {
    await api.database.transaction((tx) => tx.execute(sql`insert into ${table} default values`));
    throw error;
  };
  for (let attempt = 0; attempt < 2; attempt++) {
    const thrown = await api.app
      .get(StoredAnswers)
      .once(call, work)
      .catch((reason) => reason);
    expect([thrown.message, thrown.body]).toEqual([error.message, error.body]);
  }
  expect(await api.database.rows(sql`select from ${table}`)).toHaveLength(rowsSaved);
});

test("a reset code is never stored, and erasure drops answers that mention a user", async () => {
  const staff = await api.staff();
  const { body: agent } = await add(staff, "add", colleague());
  const { body: reset } = await staff
    .post(`/users/${agent.id}/reset-code`)
    .set("Idempotency-Key", "code")
    .expect(201);
  const stored = async () => JSON.stringify(await api.database.orm.select().from(storedAnswers));
  expect(await stored()).toContain(agent.email);
  expect(await stored()).not.toContain(reset.code);
  await api.database.transaction((tx) => api.app.get(StoredAnswers).forget(tx, agent.id, []));
  expect(await stored()).not.toContain(agent.email);
});
