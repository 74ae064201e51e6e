import { Pool } from "pg";
import { OperatorError } from "../../common/operator-error";
import { ListenerConnection } from "./listener-connection";
import type { Store } from "./store";

const CONNECTIONS = 10;
const WAIT_FOR_CONNECTION_MS = 10_000;

export async function openServerStore(url: string): Promise<Store> {
  const listener = new ListenerConnection(url);
  await listener.open().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to the database in DATABASE_URL: ${error.message || error.code}`);
  });
  const pool = new Pool({
    connectionString: url,
    application_name: "ips",
    // Compiling a query, or starting workers for it, takes longer than running any of ours. Disks no longer seek.
    options: "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1",
    max: CONNECTIONS,
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
    keepAlive: true,
  });
  // A broken connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return {
    pool,
    listen: (channel, handlers) => listener.listen(channel, handlers),
    close: async () => {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}
