import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PoolClient } from "pg";
import { OperatorError } from "../../common/operator-error";
import { migrationsFolder } from "../../shipped-files";
import { pooled } from "./connections";
import type { Store } from "./store";

const LOCK = "hashtext('ips migrations')";

/** The newest migration that this release knows. */
export function releaseSchemaVersion(): number {
  return Math.max(...readMigrationFiles({ migrationsFolder }).map((migration) => migration.folderMillis));
}

async function storeSchemaVersion(client: PoolClient): Promise<number> {
  const journal = await client.query("select to_regclass('drizzle.__drizzle_migrations') as name");
  if (!journal.rows[0].name) return 0;
  const { rows } = await client.query("select max(created_at) as version from drizzle.__drizzle_migrations");
  return Number(rows[0].version);
}

/** Processes that start together take turns, and the later ones find nothing to do. */
export function migrateStore(store: Store): Promise<void> {
  return pooled(store.pool, async (client) => {
    await client.query(`select pg_advisory_lock(${LOCK})`);
    try {
      if ((await storeSchemaVersion(client)) > releaseSchemaVersion()) {
        throw new OperatorError(
          "This store was written by a newer release of ips, and has been left as it is. Install that release to use it.",
        );
      }
      await migrate(drizzle({ client }), { migrationsFolder });
    } finally {
      await client.query(`select pg_advisory_unlock(${LOCK})`);
    }
  });
}
