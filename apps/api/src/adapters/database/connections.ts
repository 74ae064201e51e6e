import type { Pool, PoolClient } from "pg";
import { DatabaseUnavailable } from "./errors";

/** Lends a connection. Unlike `pool.query`, a refused statement does not cost the connection. */
export async function pooled<T>(pool: Pool, use: (client: PoolClient) => Promise<T>): Promise<T> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new DatabaseUnavailable("No database connection", { cause });
  });
  try {
    return await use(client);
  } finally {
    client.release();
  }
}
