import { reasonSchema } from "@ips/shared/contracts/common";
import type { ReactElement, ReactNode } from "react";
import { Dialog } from "./Dialog";
import { SubmitButton, TextField } from "./form/fields";
import { useSchemaForm } from "./form/use-schema-form";
import { Text } from "./Text";

interface ReasonDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The dialog closes when this resolves, and shows the message if it rejects. */
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ReasonDialog(props: ReasonDialogProps): ReactElement {
  const { title, message, confirmLabel, danger, onConfirm, onClose, children } = props;
  const form = useSchemaForm({
    schema: reasonSchema,
    defaultValues: { reason: "" },
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      onClose();
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      <TextField form={form} name="reason" label="Reason" kind="multiline" />
      <SubmitButton form={form} label={confirmLabel} variant={danger ? "danger" : "primary"} />
    </Dialog>
  );
}
