import { lazy, type ReactElement, Suspense } from "react";
import type { Review } from "./ReviewDialog";

// Only staff open it, so customers never fetch its form code.
const ReviewDialog = lazy(() => import("./ReviewDialog"));

export function ProofReview({ proof, ...review }: Review): ReactElement {
  return <Suspense>{proof && <ReviewDialog proof={proof} {...review} />}</Suspense>;
}
