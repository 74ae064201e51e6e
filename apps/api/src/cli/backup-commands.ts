import { constants, existsSync } from "node:fs";
import { access, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { DataFolder, FolderInUse } from "../adapters/database/data-folder";
import { Database } from "../adapters/database/database";
import { openEmbeddedStore } from "../adapters/database/embedded-store";
import { openStore, withStore } from "../adapters/database/open-store";
import type { Store } from "../adapters/database/store";
import { backUp } from "../backup/back-up";
import type { Progress } from "../backup/backup-file";
import { checkBackup, restore } from "../backup/restore";
import { OperatorError } from "../common/operator-error";
import type { Settings } from "../config/settings";
import { askServer } from "./control";

const REPORT_EVERY_MS = 1000;

function reporting(verb: string): Progress {
  let reportedAt = -Infinity;
  return (done, inAll) => {
    if (done < inAll && performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    console.error(`${verb} ${done} of ${inAll} rows (${Math.floor((100 * done) / inAll)}%)`);
  };
}

export async function backUpCommand(settings: Settings, file: string): Promise<void> {
  const folder = new DataFolder(settings.dataDir);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  await access(dirname(file), constants.W_OK).catch(() => {
    throw new OperatorError(`${dirname(file)} must be a folder that this user can write to.`);
  });
  if (!settings.databaseUrl && !folder.holdsDatabase) {
    throw new OperatorError(
      `There is no store in ${folder.path}. Set DATA_DIR or DATABASE_URL as for ips serve.`,
    );
  }
  const write = (store: Store): Promise<void> => backUp(new Database(store), file, reporting("Backed up"));
  try {
    await withStore(openStore(settings), write);
  } catch (failure) {
    if (!(failure instanceof FolderInUse)) throw failure;
    const snapshot = await askServer(folder, { snapshot: true }, failure);
    await withStore(openEmbeddedStore({ dataDir: snapshot }), write).finally(() =>
      rm(snapshot, { recursive: true, force: true }),
    );
  }
  console.log(`Wrote ${file}.`);
}

export async function restoreCommand(settings: Settings, file: string): Promise<void> {
  const backup = await checkBackup(file);
  await withStore(openStore(settings), (store) =>
    restore(new Database(store), backup, reporting("Restored")),
  );
  console.log(`Restored ${file}.`);
}
