import { reasonSchema } from "@ips/shared/contracts/common";
import type { Office } from "@ips/shared/contracts/office";
import type { RecipientInput } from "@ips/shared/contracts/recipients";
import type { RecipientCorrection, Shipment, ShipmentRecipient } from "@ips/shared/contracts/shipments";
import { describeGoods } from "@ips/shared/goods";
import { isActive } from "@ips/shared/stages";
import { recipientStatus } from "@ips/shared/wording/share";
import { type ReactElement, useState } from "react";
import { Card } from "../Card";
import { DialogButton, type SavingProps } from "../DialogButton";
import { Input } from "../form/Input";
import { Column, Row } from "../Layout";
import type { Loadable } from "../Loaded";
import { RecipientDialog } from "../recipients/RecipientDialog";
import { whereabouts } from "../recipients/whereabouts";
import { Text } from "../Text";
import { StageChip } from "../tracking/StageChip";

export interface CorrectionCalls {
  office: Loadable<Office>;
  onCorrect: (recipientId: string, correction: RecipientCorrection) => Promise<unknown>;
}

interface CorrectionDialogProps extends SavingProps<RecipientCorrection> {
  recipient: ShipmentRecipient;
  office: Loadable<Office>;
}

function CorrectionDialog({ onSave, ...dialog }: CorrectionDialogProps): ReactElement {
  const [reason, setReason] = useState("");
  const save = async (details: RecipientInput): Promise<unknown> => {
    const read = reasonSchema.safeParse({ reason });
    if (!read.success) throw new Error(read.error.issues[0]?.message);
    return onSave({ ...details, ...read.data });
  };
  return (
    <RecipientDialog {...dialog} onSave={save}>
      <Input
        label="Reason"
        hint="The sender reads it. Only this shipment changes."
        value={reason}
        onChange={setReason}
      />
    </RecipientDialog>
  );
}

export function RecipientsCard({
  shipment,
  office,
  onCorrect,
}: CorrectionCalls & { shipment: Shipment }): ReactElement {
  const { recipients, status } = shipment;
  return (
    <Card title={recipients.length > 1 ? "Recipients" : "Recipient"}>
      {recipients.map((recipient) => (
        <Row key={recipient.recipientId} align="flex-start">
          <Column gap="xs" grow>
            <Text variant="strong">{recipient.name}</Text>
            <Text>{`${recipient.phone}\n${whereabouts(recipient)}`}</Text>
            {recipient.items.map((item) => (
              <Text key={item.id} tone="secondary">
                {[describeGoods([item]), item.description].filter(Boolean).join(" · ")}
              </Text>
            ))}
            {status === "out_for_delivery" && (
              <StageChip status={recipientStatus(status, recipient)} depotOnly={recipient.depotPickup} />
            )}
          </Column>
          {isActive(status) && !recipient.deliveredAt && (
            <DialogButton label="Edit" aria-label={`Edit ${recipient.name}`} variant="quiet">
              {(close) => (
                <CorrectionDialog
                  recipient={recipient}
                  office={office}
                  onSave={(correction) => onCorrect(recipient.recipientId, correction)}
                  onClose={close}
                />
              )}
            </DialogButton>
          )}
        </Row>
      ))}
    </Card>
  );
}
