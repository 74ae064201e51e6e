import type { ProofToReview } from "@ips/shared/contracts/files";
import { showMoment } from "@ips/shared/date-wording";
import { showMoney } from "@ips/shared/money";
import Receipt from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { ListRow } from "../ListRow";
import type { LoadableList } from "../Loaded";
import { ListScreen } from "../Screen";
import { ProofReview } from "./ProofReview";
import type { Review } from "./ReviewDialog";

export function ProofQueueView({
  proofs,
  review,
}: {
  proofs: LoadableList<ProofToReview>;
  review: Review;
}): ReactElement {
  return (
    <ListScreen
      title="Payment review"
      query={proofs}
      keyOf={({ shipmentId }) => shipmentId}
      renderItem={(proof) => (
        <Card onPress={() => review.onShow(proof)}>
          <ListRow
            icon={Receipt}
            title={`${proof.number} · ${showMoney(proof.total, proof.currency)}`}
            detail={`${proof.customerName}\nSent ${showMoment(new Date(proof.uploadedAt))}`}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon={Receipt}
          title="No proofs to review"
          message="A proof appears here as soon as a customer uploads it."
        />
      }
    >
      <ProofReview {...review} />
    </ListScreen>
  );
}
