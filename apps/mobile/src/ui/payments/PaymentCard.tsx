import type { Shipment } from "@ips/shared/contracts/shipments";
import { showMoney } from "@ips/shared/money";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Card } from "../Card";
import { Chip } from "../Chip";
import type { OpenFile } from "../files/Picture";
import { Column, Row } from "../Layout";
import type { Loadable } from "../Loaded";
import { Text } from "../Text";
import { ProofFile } from "./ProofFile";
import { ProofReview } from "./ProofReview";
import type { Review } from "./ReviewDialog";
import { UploadDialog } from "./UploadDialog";

const chips = {
  none: { label: "No proof yet", tone: "secondary" },
  under_review: { label: "Under review", tone: "notice" },
  approved: { label: "Approved", tone: "green" },
  rejected: { label: "Proof rejected", tone: "error" },
} as const;

export interface PaymentProps {
  shipment: Shipment;
  instructions: string | undefined;
  picture: Loadable<string> | undefined;
  review: Review;
  onOpenFile: OpenFile;
  onUpload: (proof: { shipmentId: string; uri: string }) => Promise<unknown>;
}

function HowToPay({ shipment, instructions }: PaymentProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="strong">How to pay</Text>
      <Text selectable>{instructions || "Ask the office how to pay."}</Text>
      <Text selectable tone="secondary">{`Give ${shipment.number} as the reference.`}</Text>
    </Column>
  );
}

function UploadButton({ shipment, onUpload }: PaymentProps): ReactElement {
  const [open, setOpen] = useState(false);
  const replacing = shipment.paymentProof?.status === "under_review";
  const label = replacing ? "Replace proof" : "Upload proof";
  return (
    <>
      <Button label={label} icon={Upload} variant="secondary" needsConnection onPress={() => setOpen(true)} />
      {open && (
        <UploadDialog
          title={label}
          onUpload={(uri) => onUpload({ shipmentId: shipment.id, uri })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function PaymentCard(props: PaymentProps): ReactElement | null {
  const { shipment, picture, review, onOpenFile } = props;
  const { id, number, status, total, currency, paymentProof: proof, desk } = shipment;
  const calledOff = status === "rejected" || status === "cancelled";
  if (calledOff && !proof) return null;
  const mayPay = !desk && !calledOff && proof?.status !== "approved";
  const toReview = desk &&
    proof?.status === "under_review" && {
      ...proof,
      shipmentId: id,
      number,
      total,
      currency,
      customerName: desk.customer.name,
    };
  return (
    <Card title="Payment">
      <Row spread wrap>
        <Text variant="figure" tabular>
          {showMoney(total, currency)}
        </Text>
        <Chip {...chips[proof?.status ?? "none"]} />
      </Row>
      <Callout kind="error" message={proof?.reason} />
      {mayPay && <HowToPay {...props} />}
      {proof && (
        <ProofFile proof={proof} number={number} picture={picture} height={160} onOpenFile={onOpenFile} />
      )}
      {mayPay && <UploadButton {...props} />}
      {toReview && (
        <Button label="Review payment" variant="secondary" onPress={() => review.onShow(toReview)} />
      )}
      <ProofReview {...review} />
    </Card>
  );
}
