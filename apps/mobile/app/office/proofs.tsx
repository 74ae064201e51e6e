import type { ReactElement } from "react";
import { useProofQueue, useProofReview } from "../../src/query/proof-review";
import { ProofQueueView } from "../../src/ui/payments/ProofQueueView";

export default function ProofQueueRoute(): ReactElement {
  return <ProofQueueView proofs={useProofQueue()} review={useProofReview()} />;
}
