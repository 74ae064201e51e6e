import type { DocumentKind } from "@ips/shared/contracts/files";
import { Injectable, type OnModuleDestroy } from "@nestjs/common";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import { Database, type Tx } from "../adapters/database/database";
import { describeError, log } from "../common/log";
import { files } from "../files/files.tables";
import { OfficeService } from "../office/office.service";
import { ShipmentReader } from "../shipments/shipment-reader";
import { shipments } from "../shipments/shipments.tables";
import type { Viewer } from "../tracking/hold";
import { documents } from "./documents.tables";
import { drawPaper } from "./drawing-thread";
import { wordPaper } from "./paper-wording";

// Long enough for the change to reach every screen before the drawing starts.
const DRAWING_DELAY_MS = 1000;

@Injectable()
export class DocumentsService implements OnModuleDestroy {
  private readonly waiting = new Set<NodeJS.Timeout>();
  private drawing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly office: OfficeService,
    private readonly reader: ShipmentReader,
  ) {}

  /** Gives the document its key now. The PDF follows the commit, so a failure there loses nothing. */
  async issue(tx: Tx, shipmentId: string, kind: DocumentKind, issuedAt: Date): Promise<void> {
    await tx.insert(documents).values({ shipmentId, kind, issuedAt });
    tx.afterCommit(() => {
      const timer = setTimeout(() => {
        this.waiting.delete(timer);
        this.drawing = this.drawing
          .then(() => this.make(eq(documents.shipmentId, shipmentId)))
          .catch((error: unknown) =>
            log.warn({ shipmentId, error: describeError(error) }, "a document was not made"),
          );
      }, DRAWING_DELAY_MS);
      this.waiting.add(timer);
    });
  }

  /** Makes the document with this key, if it is the viewer's to see and has no file yet. */
  makeMissing(viewer: Viewer, fileKey: string): Promise<void> {
    return this.make(
      and(
        eq(documents.fileKey, fileKey),
        viewer.role === "staff" ? undefined : eq(shipments.ownerId, viewer.id),
      ),
    );
  }

  async onModuleDestroy(): Promise<void> {
    for (const timer of this.waiting) clearTimeout(timer);
    await this.drawing;
  }

  private async make(which: SQL | undefined): Promise<void> {
    const missing = await this.database.orm
      .select({ document: documents, ownerId: shipments.ownerId })
      .from(documents)
      .innerJoin(shipments, eq(shipments.id, documents.shipmentId))
      .leftJoin(files, eq(files.key, documents.fileKey))
      .where(and(which, isNull(files.key)));
    for (const { document, ownerId } of missing) {
      const { shipmentId, kind, fileKey, issuedAt } = document;
      const shipment = await this.reader.forOffice(shipmentId);
      const bytes = await drawPaper(wordPaper(kind, shipment, await this.office.read(), issuedAt));
      await this.database.transaction(async (tx) => {
        // An erasure may have taken the document away while it was being drawn.
        const [wanted] = await tx.select().from(documents).where(eq(documents.fileKey, fileKey)).for("share");
        const file = { key: fileKey, ownerId, contentType: "application/pdf", bytes, createdAt: issuedAt };
        if (wanted) await tx.insert(files).values(file).onConflictDoNothing();
      });
    }
  }
}
