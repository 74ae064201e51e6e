import { sql } from "drizzle-orm";
import type { Database, Tx } from "../adapters/database/database";
import { storeSchemaVersion } from "../adapters/database/migrate";
import { OperatorError } from "../common/operator-error";
import { type Batch, type Manifest, type Progress, rowsIn, writeBackupFile } from "./backup-file";
import { sequencesOf, type Table, tablesOf } from "./catalogue";

const ROWS_A_BATCH = 1000;

async function* batchesOf(database: Database, tx: Tx, { name, holdsFiles }: Table): AsyncGenerator<Batch> {
  await tx.execute(sql`
    declare reader no scroll cursor for select (source.*)::text as record from ${sql.identifier(name)} source`);
  const fetch = sql.raw(`fetch ${holdsFiles ? 1 : ROWS_A_BATCH} from reader`);
  for (;;) {
    const rows = await database.rows<{ record: string }>(fetch, tx);
    if (rows.length === 0) break;
    yield { table: name, rows: rows.map((row) => row.record) };
  }
  await tx.execute(sql`close reader`);
}

/** Streams the store, as it stood at one moment, to a file. */
export function backUp(database: Database, file: string, progress: Progress): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.execute(
      sql`set transaction isolation level repeatable read, read only; set local datestyle = iso`,
    );
    const schemaVersion = await storeSchemaVersion(database);
    if (schemaVersion === 0) throw new OperatorError("This database holds no ips store to back up.");
    const tables = await tablesOf(database);
    const sequences = await sequencesOf(database);
    const manifest: Manifest = { format: "ips backup", schemaVersion, sequences, rowCounts: {} };
    for (const { name } of tables) manifest.rowCounts[name] = await tx.$count(sql`${sql.identifier(name)}`);

    async function* batches(): AsyncGenerator<Batch> {
      let done = 0;
      for (const table of tables) {
        for await (const batch of batchesOf(database, tx, table)) {
          yield batch;
          progress((done += batch.rows.length), rowsIn(manifest));
        }
      }
    }
    await writeBackupFile(file, manifest, batches());
  });
}
