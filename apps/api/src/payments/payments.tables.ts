import { PROOF_STATUSES } from "@ips/shared/contracts/files";
import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accounts.tables";
import { instant } from "../adapters/database/columns";
import { files } from "../files/files.tables";
import { shipments } from "../shipments/shipments.tables";

export const proofStatusEnum = pgEnum("proof_status", PROOF_STATUSES);

export const paymentProofs = pgTable(
  "payment_proofs",
  {
    shipmentId: uuid()
      .primaryKey()
      .references(() => shipments.id),
    fileKey: uuid()
      .notNull()
      .references(() => files.key),
    status: proofStatusEnum().notNull(),
    reason: text(),
    uploadedAt: instant().notNull(),
    reviewedBy: uuid().references(() => users.id),
  },
  (table) => [index().on(table.status, table.shipmentId), index().on(table.fileKey)],
);
