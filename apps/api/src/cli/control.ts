import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { addAccount, type NewAccount } from "../accounts/add-account";
import type { DataFolder, FolderInUse } from "../adapters/database/data-folder";
import type { Database } from "../adapters/database/database";
import { digest } from "../common/digest";
import { OperatorError } from "../common/operator-error";

// Only one process can open the embedded database, so other commands ask the server that holds it.
// They reach it on loopback, with a secret from a file that only the folder's owner can read.

type Order = { add: NewAccount } | { snapshot: true };

/** Calls wait while the files are copied, which is far quicker than reading the rows out. */
async function takeSnapshot(database: Database, folder: DataFolder): Promise<string> {
  const copy = join(folder.snapshots, randomUUID());
  await database.transaction(async (tx) => {
    await tx.execute(sql`checkpoint`);
    await cp(folder.database, copy, { recursive: true }).catch(async (error: unknown) => {
      await rm(copy, { recursive: true, force: true });
      throw error;
    });
  });
  return copy;
}

/** Returns the function that stops taking orders. */
export async function takeOrders(database: Database, folder: DataFolder): Promise<() => Promise<void>> {
  const secret = randomBytes(32).toString("hex");
  const carryOut = async (request: IncomingMessage): Promise<string> => {
    if (digest(request.headers.authorization ?? "") !== digest(secret)) throw new Error("Wrong secret.");
    const order = (await json(request)) as Order;
    if ("snapshot" in order) return takeSnapshot(database, folder);
    return (await addAccount(database.orm, order.add, new Date())).id;
  };
  const server = createServer((request, response) => {
    carryOut(request).then(
      (result) => response.end(result),
      (error: Error) => response.writeHead(400).end(error.message),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  await writeFile(folder.controlFile, JSON.stringify({ port, secret }), { mode: 0o600 });
  return async () => {
    await rm(folder.controlFile, { force: true });
    await once(server.close(), "close");
  };
}

/** Throws `inUse` if the folder's holder is not a server that is ready. */
export async function askServer(folder: DataFolder, order: Order, inUse: FolderInUse): Promise<string> {
  const contact = await readFile(folder.controlFile, "utf8").catch(() => Promise.reject(inUse));
  const { port, secret } = JSON.parse(contact);
  const response = await fetch(`http://127.0.0.1:${port}`, {
    method: "POST",
    headers: { authorization: secret },
    body: JSON.stringify(order),
  }).catch(() => Promise.reject(inUse));
  if (!response.ok) throw new OperatorError(await response.text());
  return response.text();
}
