import type { FileKey } from "@ips/shared/contracts/files";
import { DAY_MS } from "@ips/shared/days";
import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import { AccountsService } from "../accounts/accounts.service";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { DocumentsService } from "../documents/documents.service";
import type { Viewer } from "../tracking/hold";
import type { StoredFile } from "./clean-upload";
import { files } from "./files.tables";

// The driver decodes a row in one go, and 10 MB in one row would hold up live updates.
const SLICE_BYTES = 512 * 1024;

@Injectable()
export class FilesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
    private readonly documents: DocumentsService,
  ) {}

  /** Keeps a file for a day, or for good once it is attached to a quote or a proof. */
  store(owner: Viewer, file: StoredFile): Promise<FileKey> {
    return this.database.transaction(async (tx) => {
      await this.accounts.lock(tx, owner.id);
      const createdAt = this.clock.now();
      const expiresAt = new Date(createdAt.getTime() + DAY_MS);
      return one(
        await tx
          .insert(files)
          .values({ ownerId: owner.id, ...file, createdAt, expiresAt })
          .returning({ fileKey: files.key }),
      );
    });
  }

  async read(viewer: Viewer, key: string): Promise<StoredFile> {
    const stored = await this.find(viewer, key);
    if (stored) return stored;
    await this.documents.makeMissing(viewer, key);
    const made = await this.find(viewer, key);
    if (!made) throw Refusal.notFound("file");
    return made;
  }

  private async find(viewer: Viewer, key: string): Promise<StoredFile | undefined> {
    const slices = await this.database.orm
      .select({
        contentType: files.contentType,
        bytes: sql<Buffer>`substr(${files.bytes}, start, ${SLICE_BYTES})`,
      })
      .from(files)
      .crossJoin(sql`generate_series(1, length(${files.bytes}), ${SLICE_BYTES}) as start`)
      .where(and(eq(files.key, key), viewer.role === "staff" ? undefined : eq(files.ownerId, viewer.id)))
      .orderBy(sql`start`);
    const [first] = slices;
    return first && { ...first, bytes: Buffer.concat(slices.map(({ bytes }) => bytes)) };
  }
}
