import { reasonSchema } from "@ips/shared/contracts/common";
import type { ProofToReview } from "@ips/shared/contracts/files";
import { showMoney } from "@ips/shared/money";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Dialog } from "../Dialog";
import type { OpenFile } from "../files/Picture";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import type { Loadable } from "../Loaded";
import { Text } from "../Text";
import { showToast } from "../toast";
import { useAttempt } from "../use-attempt";
import { ProofFile } from "./ProofFile";

export interface Review {
  proof: ProofToReview | undefined;
  picture: Loadable<string> | undefined;
  onShow: (proof: ProofToReview | undefined) => void;
  onOpenFile: OpenFile;
  onDecide: (verdict: { proof: ProofToReview; reason?: string }) => Promise<unknown>;
}

export default function ReviewDialog({
  proof,
  picture,
  onShow,
  onOpenFile,
  onDecide,
}: Review & { proof: ProofToReview }): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const approval = useAttempt();
  const decide = async (reason?: string): Promise<void> => {
    await onDecide({ proof, reason });
    showToast(reason ? "Proof rejected" : "Payment approved");
    onShow(undefined);
  };
  const form = useSchemaForm({
    schema: reasonSchema,
    defaultValues: { reason: "" },
    onSubmit: ({ reason }) => decide(reason),
  });
  return (
    <Dialog title={`Payment for ${proof.number}`} onClose={() => onShow(undefined)}>
      <Text
        variant="strong"
        tabular
      >{`${showMoney(proof.total, proof.currency)} due from ${proof.customerName}`}</Text>
      <ProofFile
        proof={proof}
        number={proof.number}
        picture={picture}
        height={rejecting ? 180 : 340}
        onOpenFile={onOpenFile}
      />
      {rejecting ? (
        <>
          <TextField
            form={form}
            name="reason"
            label="Reason"
            hint="The customer sees this."
            kind="multiline"
          />
          <SubmitButton form={form} label="Reject proof" variant="danger" />
          <Button label="Not now" variant="quiet" onPress={() => setRejecting(false)} />
        </>
      ) : (
        <>
          <Callout kind="error" message={approval.failure} />
          <Button
            label="Approve"
            busy={approval.busy}
            needsConnection
            onPress={() => approval.attempt(decide)}
          />
          <Button label="Reject" variant="danger" onPress={() => setRejecting(true)} />
        </>
      )}
    </Dialog>
  );
}
