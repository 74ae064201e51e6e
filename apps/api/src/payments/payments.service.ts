import type { Page, PageQuery } from "@ips/shared/contracts/common";
import type { PaymentProof, ProofToReview } from "@ips/shared/contracts/files";
import { Injectable } from "@nestjs/common";
import { and, eq, gt } from "drizzle-orm";
import { AccountsService } from "../accounts/accounts.service";
import { users } from "../accounts/accounts.tables";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { one } from "../common/one";
import { idKey, readCursor, toPage } from "../common/paging";
import { Refusal } from "../common/refusal";
import { attachFiles, releaseFile } from "../files/attachments";
import { files } from "../files/files.tables";
import { shipments } from "../shipments/shipments.tables";
import { holdShipment, type Viewer } from "../tracking/hold";
import { recordChange } from "../tracking/record-change";
import { paymentProofs } from "./payments.tables";

type ProofRow = typeof paymentProofs.$inferSelect;
type Verdict = { status: "approved" } | { status: "rejected"; reason: string };

function toProof({ fileKey, status, reason, uploadedAt }: ProofRow, contentType: string): PaymentProof {
  return { fileKey, contentType, status, reason, uploadedAt: uploadedAt.toISOString() };
}

@Injectable()
export class PaymentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
  ) {}

  submit(owner: Viewer, shipmentId: string, fileKey: string): Promise<PaymentProof> {
    return this.database.transaction(async (tx) => {
      await this.accounts.lock(tx, owner.id);
      const { status } = await holdShipment(tx, shipmentId, owner);
      if (status === "rejected" || status === "cancelled") {
        throw Refusal.conflict("finished", `This shipment was ${status}, so there is nothing to pay.`);
      }
      const earlier = await this.proofOf(tx, shipmentId);
      if (earlier?.status === "approved")
        throw Refusal.conflict("approved", "This payment is already approved.");
      const contentType = one(await attachFiles(tx, owner.id, [fileKey]));
      const now = this.clock.now();
      const proof: ProofRow = {
        shipmentId,
        fileKey,
        status: "under_review",
        reason: null,
        uploadedAt: now,
        reviewedBy: null,
      };
      await tx
        .insert(paymentProofs)
        .values(proof)
        .onConflictDoUpdate({ target: paymentProofs.shipmentId, set: proof });
      if (earlier) await releaseFile(tx, owner.id, earlier.fileKey);
      await recordChange(tx, { ids: [shipmentId], actor: owner, now });
      return toProof(proof, contentType);
    });
  }

  /** `seenKey` is the file that staff looked at: a verdict never passes to a replacement. */
  review(staff: Viewer, shipmentId: string, seenKey: string, verdict: Verdict): Promise<PaymentProof> {
    return this.database.transaction(async (tx) => {
      await holdShipment(tx, shipmentId, staff);
      const proof = await this.proofOf(tx, shipmentId);
      if (!proof) throw Refusal.conflict("no_proof", "No proof of payment has been uploaded.");
      if (proof.fileKey !== seenKey) {
        const message = "The customer has replaced this proof. Look at the new one.";
        throw Refusal.conflict("proof_replaced", message, { fileKey: proof.fileKey });
      }
      if (proof.status !== "under_review")
        throw Refusal.conflict("reviewed", `This proof is already ${proof.status}.`);
      await tx
        .update(paymentProofs)
        .set({ ...verdict, reviewedBy: staff.id })
        .where(eq(paymentProofs.shipmentId, shipmentId));
      await recordChange(tx, { ids: [shipmentId], actor: staff, now: this.clock.now() });
      const { contentType } = one(
        await tx.select({ contentType: files.contentType }).from(files).where(eq(files.key, seenKey)),
      );
      return toProof({ ...proof, ...verdict }, contentType);
    });
  }

  /** The proofs under review, the oldest shipment first. */
  async queue({ limit, cursor }: PageQuery): Promise<Page<ProofToReview>> {
    const [after] = readCursor(cursor, idKey) ?? [];
    const { number, total, currency } = shipments;
    const rows = await this.database.orm
      .select({
        proof: paymentProofs,
        contentType: files.contentType,
        number,
        total,
        currency,
        customerName: users.name,
      })
      .from(paymentProofs)
      .innerJoin(files, eq(files.key, paymentProofs.fileKey))
      .innerJoin(shipments, eq(shipments.id, paymentProofs.shipmentId))
      .innerJoin(users, eq(users.id, shipments.ownerId))
      .where(
        and(
          eq(paymentProofs.status, "under_review"),
          after ? gt(paymentProofs.shipmentId, after) : undefined,
        ),
      )
      .orderBy(paymentProofs.shipmentId)
      .limit(limit + 1);
    const items = rows.map(({ proof, contentType, ...owed }) => ({
      ...toProof(proof, contentType),
      ...owed,
      shipmentId: proof.shipmentId,
    }));
    return toPage(items, limit, ({ shipmentId }) => [shipmentId]);
  }

  private async proofOf(tx: Tx, shipmentId: string): Promise<ProofRow | undefined> {
    const [proof] = await tx.select().from(paymentProofs).where(eq(paymentProofs.shipmentId, shipmentId));
    return proof;
  }
}
