import type { Page } from "@ips/shared/contracts/common";
import type { PaymentProof, ProofToReview } from "@ips/shared/contracts/files";
import { http } from "./http";

const proofPath = (shipmentId: string): string => `/shipments/${shipmentId}/payment-proof`;

export const paymentsApi = {
  queue: (cursor: string | undefined, signal: AbortSignal): Promise<Page<ProofToReview>> =>
    http.get("/payment-proofs", { query: { cursor }, signal }),
  submit: (shipmentId: string, fileKey: string): Promise<PaymentProof> =>
    http.put(proofPath(shipmentId), { fileKey }),
  approve: ({ shipmentId, fileKey }: ProofToReview): Promise<PaymentProof> =>
    http.post(`${proofPath(shipmentId)}/approve`, { fileKey }),
  reject: ({ shipmentId, fileKey }: ProofToReview, reason: string): Promise<PaymentProof> =>
    http.post(`${proofPath(shipmentId)}/reject`, { fileKey, reason }),
};
