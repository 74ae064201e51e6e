import { sql } from "drizzle-orm";
import { users } from "../accounts/accounts.tables";
import type { Database, Tx } from "../adapters/database/database";
import { LISTENER_NAME } from "../adapters/database/listener-connection";
import { migrate, releaseSchemaVersion, storeSchemaVersion } from "../adapters/database/migrate";
import { OperatorError } from "../common/operator-error";
import { batchesIn, checkBackupFile, type Manifest, type Progress, rowsIn } from "./backup-file";
import { foreignKeysOf, tablesOf } from "./catalogue";

export interface CheckedBackup {
  file: string;
  manifest: Manifest;
}

function refusal(reason: string): OperatorError {
  return new OperatorError(`${reason} Nothing was changed.`);
}

export async function checkBackup(file: string): Promise<CheckedBackup> {
  const manifest = await checkBackupFile(file);
  if (manifest.schemaVersion > releaseSchemaVersion()) {
    throw refusal("This backup was made by a newer release of ips. Install that release to restore it.");
  }
  return { file, manifest };
}

async function requireEmptyStore(database: Database, { schemaVersion }: Manifest): Promise<void> {
  const storeVersion = await storeSchemaVersion(database);
  // Everything else is entered by someone with an account.
  if (storeVersion > 0 && (await database.orm.$count(users)) > 0) {
    throw refusal("This store already holds data. Restore into an empty DATA_DIR or an empty database.");
  }
  if (storeVersion > schemaVersion) {
    throw refusal(
      "This backup is from an older release. Restore it into a store that has never been started.",
    );
  }
  // A running server would go on signing with the key that the restore replaces. One listener is our own.
  const listeners = await database.rows(sql`
    select from pg_stat_activity where datname = current_database() and application_name = ${LISTENER_NAME}`);
  if (listeners.length > 1) throw refusal("A server is running on this database. Stop it first.");
}

async function loadRows(
  database: Database,
  tx: Tx,
  backup: CheckedBackup,
  progress: Progress,
): Promise<void> {
  const tables = (await tablesOf(database)).filter(({ name }) => name in backup.manifest.rowCounts);
  for (const { name } of tables) {
    await tx.execute(
      sql`truncate ${sql.identifier(name)}; alter table ${sql.identifier(name)} disable trigger user`,
    );
  }
  let done = 0;
  for await (const { table, rows } of batchesIn(backup.file)) {
    const known = tables.find(({ name }) => name === table);
    if (!known) throw refusal(`The backup holds a table, ${table}, that is no part of ips.`);
    const [name, columns] = [sql.identifier(table), sql.raw(known.columns)];
    await tx.execute(sql`
      insert into ${name} (${columns}) overriding system value
      select ${columns} from unnest(${sql.param(rows)}::public.${name}[])`);
    progress((done += rows.length), rowsIn(backup.manifest));
  }
  for (const { name } of tables) {
    await tx.execute(
      sql`alter table ${sql.identifier(name)} enable trigger user; analyze ${sql.identifier(name)}`,
    );
  }
}

/** One transaction: the schema as the backup knew it, its rows, and then any later migrations. */
export function restore(database: Database, backup: CheckedBackup, progress: Progress): Promise<void> {
  return database.transaction(async (tx) => {
    await requireEmptyStore(database, backup.manifest);
    await migrate(database, backup.manifest.schemaVersion);
    // Put back afterwards, which checks them all at once and lets tables load in any order.
    const foreignKeys = await foreignKeysOf(database);
    for (const { dropStatement } of foreignKeys) await tx.execute(sql.raw(dropStatement));
    await loadRows(database, tx, backup, progress);
    for (const { addStatement } of foreignKeys) await tx.execute(sql.raw(addStatement));
    for (const { name, value } of backup.manifest.sequences) {
      await tx.execute(sql`select setval(quote_ident(${name}), ${value})`);
    }
    await migrate(database);
  });
}
