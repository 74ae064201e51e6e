import type { ShipmentRecipient } from "@ips/shared/contracts/shipments";
import { type NoticeInput, noticeInputSchema } from "@ips/shared/contracts/timeline";
import { NOTICE_KINDS, TOPIC_NAMES } from "@ips/shared/notices";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactElement } from "react";
import { ConfirmDialog } from "../ConfirmDialog";
import { Dialog } from "../Dialog";
import { DialogButton, type SavingProps } from "../DialogButton";
import { ChoiceField, SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";

const kinds = NOTICE_KINDS.map((value) => ({ value, label: TOPIC_NAMES[value] }));

interface NoticeProps {
  /** Left out for a container, whose notices go to everyone in it. */
  recipients?: ShipmentRecipient[];
  onSave: (notice: NoticeInput) => Promise<unknown>;
}

function NoticeDialog({ recipients, onSave, onClose }: NoticeProps & SavingProps<NoticeInput>): ReactElement {
  const form = useSchemaForm({
    schema: noticeInputSchema,
    defaultValues: { kind: "info", text: "", recipientId: null },
    onSubmit: (notice) => onSave(notice).then(onClose),
  });
  const hint = recipients
    ? undefined
    : "Every sender in the container reads this, and so does each recipient's link.";
  return (
    <Dialog title="Post a notice" onClose={onClose}>
      <ChoiceField form={form} name="kind" label="Kind" options={kinds} segmented />
      <TextField form={form} name="text" label="Notice" kind="multiline" hint={hint} />
      {recipients && (
        <ChoiceField
          form={form}
          name="recipientId"
          label="Who reads it"
          options={[
            { value: null, label: "The sender only" },
            ...recipients.map(({ recipientId, name }) => ({
              value: recipientId,
              label: `The sender and ${name}`,
              hint: "It shows on their link too.",
            })),
          ]}
        />
      )}
      <SubmitButton form={form} label="Post notice" />
    </Dialog>
  );
}

export function PostNotice(props: NoticeProps): ReactElement {
  return (
    <DialogButton label="Post a notice" icon={Megaphone}>
      {(close) => <NoticeDialog {...props} onClose={close} />}
    </DialogButton>
  );
}

interface WithdrawNoticeProps {
  text: string;
  fromContainer?: boolean;
  onWithdraw: () => Promise<unknown>;
}

export function WithdrawNotice({ text, fromContainer, onWithdraw }: WithdrawNoticeProps): ReactElement {
  const readers = fromContainer ? "Everyone in the container" : "The sender and their recipients";
  return (
    <DialogButton label="Withdraw" aria-label={`Withdraw: ${text}`} variant="quiet">
      {(close) => (
        <ConfirmDialog
          title="Withdraw this notice?"
          message={`“${text}” ${readers} will no longer see it. The office's record keeps it.`}
          confirmLabel="Withdraw notice"
          danger
          onConfirm={onWithdraw}
          onClose={close}
        />
      )}
    </DialogButton>
  );
}
