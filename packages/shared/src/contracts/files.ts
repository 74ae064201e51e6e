import * as z from "zod";
import { LIMITS } from "../limits";
import { currencySchema, idSchema, instantSchema, moneySchema, requiredText } from "./common";

export const DOCUMENT_KINDS = ["invoice", "delivery_note"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const PROOF_STATUSES = ["under_review", "approved", "rejected"] as const;

export const fileKeySchema = z.object({ fileKey: idSchema });
export type FileKey = z.output<typeof fileKeySchema>;

export const documentSchema = z.object({ kind: z.enum(DOCUMENT_KINDS), fileKey: idSchema });
export type ShipmentDocument = z.output<typeof documentSchema>;

export const paymentProofSchema = z.object({
  fileKey: idSchema,
  contentType: z.string(),
  status: z.enum(PROOF_STATUSES),
  reason: z.string().nullable(),
  uploadedAt: instantSchema,
});
export type PaymentProof = z.output<typeof paymentProofSchema>;

export const proofRejectionSchema = fileKeySchema.extend({
  reason: requiredText("a reason", LIMITS.noteLength),
});
export type ProofRejection = z.output<typeof proofRejectionSchema>;

/** A proof in the office's queue, with what it should pay. */
export const proofToReviewSchema = paymentProofSchema.extend({
  shipmentId: idSchema,
  number: z.string(),
  customerName: z.string(),
  total: moneySchema,
  currency: currencySchema,
});
export type ProofToReview = z.output<typeof proofToReviewSchema>;
