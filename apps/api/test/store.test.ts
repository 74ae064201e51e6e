import { randomBytes } from "node:crypto";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { Database } from "../src/adapters/database/database";
import { migrate } from "../src/adapters/database/migrate";
import { openServerStore } from "../src/adapters/database/server-store";
import { backUp } from "../src/backup/back-up";
import { tablesOf } from "../src/backup/catalogue";
import { checkBackup, restore } from "../src/backup/restore";
import { useApi } from "./support/api";
import { scratchFolder } from "./support/program";
import { freshDatabase, memoryStore, onPostgres } from "./support/stores";

const api = useApi();

async function blankDatabase() {
  const server = onPostgres ? await freshDatabase() : undefined;
  const store = await (server ? openServerStore(server.url) : memoryStore());
  onTestFinished(() => store.close().then(server?.drop));
  return new Database(store);
}

async function everyRow(database) {
  const rows = {};
  for (const { name } of await tablesOf(database)) {
    rows[name] = await database.rows(sql`select md5(t::text) from ${sql.identifier(name)} t order by 1`);
  }
  return rows;
}

test("migrations that start together both succeed, and a newer store is refused", async () => {
  const database = await blankDatabase();
  await Promise.all([migrate(database), migrate(database)]);
  await database.rows(sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e12)`);
  await expect(migrate(database)).rejects.toThrow("newer release");
});

test("a restore gives back every row, byte and sequence", async () => {
  await api.customer({ name: 'Quote " comma , (brackets) \\ Ṱhandi\n🛢', city: "" });
  const extraTable = sql`create table samples (id int generated always as identity, bytes bytea, tags text[], facts jsonb)`;
  await api.database.rows(extraTable);
  await api.database.rows(
    sql`insert into samples (bytes, tags, facts) values (${randomBytes(3e6)}, '{"a,b",NULL}', '{"n": 1.10}')`,
  );
  const file = join(scratchFolder(), "backup");
  await backUp(api.database, file, () => {});
  const target = await blankDatabase();
  await target.rows(extraTable);
  await restore(target, await checkBackup(file), () => {});
  expect(await everyRow(target)).toEqual(await everyRow(api.database));
  expect(await target.rows(sql`insert into samples default values returning id`)).toEqual([{ id: 2 }]);
});

if (onPostgres) {
  test("cut off from the database, calls get 503; afterwards a sign-out made meanwhile is known", async () => {
    const direct = new URL(api.databaseUrl);
    const sockets = [];
    let cut = false;
    const relay = createServer((near) => {
      if (cut) return near.destroy();
      const far = connect(Number(direct.port), direct.hostname);
      for (const socket of [near, far]) sockets.push(socket.on("error", () => {}));
      near.pipe(far).pipe(near);
    });
    await new Promise((resolve) => relay.listen(0, "127.0.0.1", resolve));
    const relayed = Object.assign(new URL(direct), { host: `127.0.0.1:${relay.address().port}` });
    const server = await api.another({ DATABASE_URL: relayed.href });
    onTestFinished(() => server.stop().then(() => void relay.close()));
    const [leaver, stayer] = [await api.customer(), await api.customer()];

    cut = true;
    for (const socket of sockets) socket.destroy();
    await stayer.on(server).get("/me").expect(503);
    await server.anyone.get("/health").expect(503);
    await api.anyone.post("/auth/signout", { refreshToken: leaver.refreshToken });
    cut = false;
    await leaver.on(server).get("/me").expect(401);
    await stayer.on(server).get("/me").expect(200);
    const listeners = sql`select from pg_stat_activity where datname = current_database() and application_name = 'ips-listener'`;
    await expect.poll(() => api.database.rows(listeners), { timeout: 10_000 }).toHaveLength(2);
    await leaver.on(server).get("/me").expect(401);
  });
}
