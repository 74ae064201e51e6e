import { DOCUMENT_KINDS } from "@ips/shared/contracts/files";
import { pgEnum, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instant } from "../adapters/database/columns";
import { shipments } from "../shipments/shipments.tables";

export const documentKindEnum = pgEnum("document_kind", DOCUMENT_KINDS);

/** The key is reserved with the confirmation or delivery and the file follows, so a failed PDF loses neither. */
export const documents = pgTable(
  "documents",
  {
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    kind: documentKindEnum().notNull(),
    fileKey: uuid().notNull().unique("documents_file_key_unique").defaultRandom(),
    issuedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shipmentId, table.kind] })],
);
