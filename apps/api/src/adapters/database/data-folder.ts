import { closeSync, existsSync, mkdirSync, openSync, rmSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { OperatorError } from "../../common/operator-error";

export class FolderInUse extends OperatorError {}

/** DATA_DIR, which holds the embedded database. */
export class DataFolder {
  readonly database: string;
  /** Says how to reach the server that holds the folder. */
  readonly controlFile: string;
  /** Copies of the database that a backup is reading. */
  readonly snapshots: string;

  constructor(readonly path: string) {
    this.database = join(path, "database");
    this.controlFile = join(path, "control.json");
    this.snapshots = join(path, "snapshots");
  }

  get holdsDatabase(): boolean {
    return existsSync(this.database);
  }

  /**
   * Two processes on one folder would lose each other's commits. The lock is the operating system's,
   * so a crash frees it at once. Returns the function that releases it.
   */
  lock(): () => void {
    const descriptor = this.openLockFile();
    if (!tryLock(descriptor)) {
      closeSync(descriptor);
      throw new FolderInUse(
        `The data folder ${this.path} is already in use by another ips process. Stop that one, or set DATA_DIR to another folder. To run several servers, set DATABASE_URL.`,
      );
    }
    for (const leftover of [this.controlFile, this.snapshots])
      rmSync(leftover, { recursive: true, force: true });
    return () => closeSync(descriptor);
  }

  private openLockFile(): number {
    try {
      mkdirSync(this.path, { recursive: true, mode: 0o700 });
      return openSync(join(this.path, "lock"), "a", 0o600);
    } catch (error) {
      throw new OperatorError(`DATA_DIR must be a folder that this user can write to. ${error}`);
    }
  }
}
