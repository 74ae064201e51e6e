import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { Client } from "pg";
import { dependencies } from "../../package.json";
import { openEmbeddedStore } from "../../src/adapters/database/embedded-store";

const serverUrl = process.env.TEST_DATABASE_URL;

/** The embedded database runs transactions one at a time, so only a server shows races. */
export const onPostgres = Boolean(serverUrl);

async function administer(statement: string) {
  const client = new Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshDatabase() {
  const name = `ips_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

// Loading a blank cluster takes a third of the time that making one does.
async function blankCluster() {
  const name = `pglite-${dependencies["@electric-sql/pglite"]}.tar`;
  const file = join(import.meta.dirname, "../../node_modules/.cache", name);
  if (!existsSync(file)) {
    const engine = await PGlite.create();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await (await engine.dumpDataDir("none")).arrayBuffer()));
    await rename(draft, file);
    await engine.close();
  }
  return new Blob([await readFile(file)]);
}

export async function memoryStore() {
  return openEmbeddedStore({ loadDataDir: await blankCluster() });
}
