import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { one } from "../../common/one";
import { OperatorError } from "../../common/operator-error";
import { migrationsFolder } from "../../shipped-files";
import type { Database } from "./database";

// A schema's version is the time at which its newest migration was generated.

export function releaseSchemaVersion(): number {
  return Math.max(...readMigrationFiles({ migrationsFolder }).map((migration) => migration.folderMillis));
}

/** Zero for a blank store. Refuses one that a newer release has written. */
export async function storeSchemaVersion(database: Database): Promise<number> {
  const { present } = one(
    await database.rows<{ present: boolean }>(
      sql`select exists (select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations') as present`,
    ),
  );
  if (!present) return 0;
  const { version } = one(
    await database.rows<{ version: number }>(
      sql`select coalesce(max(created_at), 0) as version from drizzle.__drizzle_migrations`,
    ),
  );
  if (version > releaseSchemaVersion()) {
    throw new OperatorError(
      "This store was written by a newer release of ips, and has been left as it is. Install that release to use it.",
    );
  }
  return version;
}

/**
 * Processes that start together take turns, and the later ones find nothing to do. Drizzle's own
 * runner keeps the same journal, but cannot join a transaction or stop at a version, as a restore must.
 */
export function migrate(database: Database, upTo = Infinity): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('ips migrations'))`);
    const current = await storeSchemaVersion(database);
    if (current === 0) {
      await tx.execute(sql`
        create schema if not exists drizzle;
        create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
    }
    for (const { sql: statements, hash, folderMillis } of readMigrationFiles({ migrationsFolder })) {
      if (folderMillis <= current || folderMillis > upTo) continue;
      for (const statement of statements) await tx.execute(sql.raw(statement));
      await tx.execute(
        sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
      );
    }
  });
}
