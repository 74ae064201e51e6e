import { sealInputSchema } from "@ips/shared/contracts/handover";
import type { Seal, Shipment } from "@ips/shared/contracts/shipments";
import { isActive } from "@ips/shared/stages";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { Dialog } from "../Dialog";
import { DialogButton, type SavingProps } from "../DialogButton";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Row } from "../Layout";
import { ReasonDialog } from "../ReasonDialog";
import { SealsCard } from "../shipment/SealsCard";

export interface SealCalls {
  onRecordSeal: (code: string) => Promise<unknown>;
  onVoidSeal: (sealId: string, note: string) => Promise<unknown>;
}

function SealDialog({ onSave, onClose }: SavingProps<string>): ReactElement {
  const form = useSchemaForm({
    schema: sealInputSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onSave(code).then(onClose),
  });
  return (
    <Dialog title="Record a seal" onClose={onClose}>
      <TextField
        form={form}
        name="code"
        label="Seal code"
        kind="code"
        hint="It cannot be edited later, only voided."
        last
      />
      <SubmitButton form={form} label="Save seal" />
    </Dialog>
  );
}

export function OfficeSeals({
  shipment,
  onRecordSeal,
  onVoidSeal,
}: SealCalls & { shipment: Shipment }): ReactElement {
  if (!isActive(shipment.status)) return <SealsCard shipment={shipment} />;
  const voiding = ({ id, code, voidedAt }: Seal): ReactNode =>
    !voidedAt && (
      <DialogButton label="Void" aria-label={`Void ${code}`} variant="quiet">
        {(close) => (
          <ReasonDialog
            title={`Void seal ${code}?`}
            message="It stays on the record, with your reason, which the sender reads."
            confirmLabel="Void seal"
            danger
            onConfirm={(note) => onVoidSeal(id, note)}
            onClose={close}
          />
        )}
      </DialogButton>
    );
  return (
    <SealsCard shipment={shipment} actionFor={voiding}>
      <Row wrap>
        <DialogButton label="Record a seal" icon={Plus}>
          {(close) => <SealDialog onSave={onRecordSeal} onClose={close} />}
        </DialogButton>
      </Row>
    </SealsCard>
  );
}
