import type { PaymentProof, ProofToReview } from "@ips/shared/contracts/files";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { RequestFailure } from "../api/errors";
import { http } from "../api/http";
import { paymentsApi } from "../api/payments";
import { shipmentReads } from "../api/shipment-reads";
import { PDF_TYPE } from "../files/named-file";
import { openUpload, usePictures } from "./files";
import { useRefreshOnChange } from "./live";
import { detailsKey } from "./shipment-cache";
import { type PagedList, usePagedList } from "./use-paged-list";
import { useWrite } from "./use-write";

const queueKey = ["payment-proofs"];

/** Undefined for a PDF, which opens in the device's viewer. */
export function useProofPicture(proof: PaymentProof | null | undefined): UseQueryResult<string> | undefined {
  return usePictures(proof && proof.contentType !== PDF_TYPE ? [proof.fileKey] : [])[0];
}

export function useProofQueue(): PagedList<ProofToReview> {
  useRefreshOnChange(queueKey);
  return usePagedList({ queryKey: queueKey, fetchPage: paymentsApi.queue });
}

export interface ProofReview {
  proof: ProofToReview | undefined;
  picture: UseQueryResult<string> | undefined;
  onShow: (proof: ProofToReview | undefined) => void;
  onOpenFile: typeof openUpload;
  /** With a reason it rejects, and without one it approves. */
  onDecide: (verdict: { proof: ProofToReview; reason?: string }) => Promise<PaymentProof>;
}

/** The file on show does not follow live changes, so that a verdict never lands on one swapped in under the tap. */
export function useProofReview(): ProofReview {
  const [shown, onShow] = useState<ProofToReview>();
  const decide: ProofReview["onDecide"] = async ({ proof, reason }) => {
    try {
      return await (reason ? paymentsApi.reject(proof, reason) : paymentsApi.approve(proof));
    } catch (error) {
      if (error instanceof RequestFailure && error.code === "proof_replaced") {
        const { paymentProof } = await shipmentReads(http).detail(proof.shipmentId);
        onShow((current) => (current === proof ? { ...proof, ...paymentProof } : current));
      }
      throw error;
    }
  };
  return {
    proof: shown,
    picture: useProofPicture(shown),
    onShow,
    onOpenFile: openUpload,
    onDecide: useWrite(decide, { refreshes: [queueKey, detailsKey] }).mutateAsync,
  };
}
