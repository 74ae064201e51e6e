import { type StageMove, stageMoveSchema } from "@ips/shared/contracts/moves";
import type { Shipment, ShipmentRecipient } from "@ips/shared/contracts/shipments";
import { showMoment } from "@ips/shared/date-wording";
import { RULES } from "@ips/shared/rules";
import { moveFor, STATUS_NAMES, type Status } from "@ips/shared/stages";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Card } from "../Card";
import { type Dated, datedForm } from "../desk/dated-form";
import { MomentInput } from "../desk/MomentInput";
import { Dialog } from "../Dialog";
import { DialogButton, type SavingProps } from "../DialogButton";
import { Checkbox } from "../form/Checkbox";
import { SubmitButton, TextField, useField } from "../form/fields";
import { Labelled } from "../form/Labelled";
import { useSchemaForm } from "../form/use-schema-form";
import { Row } from "../Layout";
import { whereabouts } from "../recipients/whereabouts";
import { Text } from "../Text";
import { useNow } from "../use-now";

export interface StageCalls {
  onMove: (move: StageMove) => Promise<unknown>;
  onGo: (path: string) => void;
}

interface TypedMove extends Dated {
  note: string;
  recipientIds: string[];
}

interface MoveDialogProps extends SavingProps<StageMove> {
  to: Status;
  /** Those who can be sent out, where there is a choice. */
  waiting: ShipmentRecipient[];
}

function MoveDialog({ to, waiting, onSave, onClose }: MoveDialogProps): ReactElement {
  const choosing = waiting.length > 0;
  const form = useSchemaForm({
    schema: datedForm(stageMoveSchema, ({ note, recipientIds }: TypedMove) => ({
      to,
      note,
      ...(choosing && { recipientIds }),
    })),
    defaultValues: { at: null, note: "", recipientIds: waiting.map(({ recipientId }) => recipientId) },
    onSubmit: (move) => onSave(move).then(onClose),
  });
  const [at, chosen] = form.watch(["at", "recipientIds"]);
  const who = useField(form, "recipientIds");
  const choose = (id: string, going: boolean): void =>
    who.onChange(going ? [...chosen, id] : chosen.filter((other) => other !== id));
  return (
    <Dialog title={STATUS_NAMES[to]} onClose={onClose}>
      {choosing && (
        <Labelled label="Who goes out" error={who.error}>
          {waiting.map((recipient) => (
            <Checkbox
              key={recipient.recipientId}
              label={recipient.name}
              hint={whereabouts(recipient)}
              value={chosen.includes(recipient.recipientId)}
              onChange={(going) => choose(recipient.recipientId, going)}
            />
          ))}
        </Labelled>
      )}
      <MomentInput {...useField(form, "at")} value={at} />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        hint="The sender reads it. A move cannot be undone."
        last
      />
      <SubmitButton form={form} label="Update stage" />
    </Dialog>
  );
}

export function StageUpdate({ shipment, onMove, onGo }: StageCalls & { shipment: Shipment }): ReactElement {
  const { status, recipients, number, handoverLockedUntil } = shipment;
  const now = useNow();
  const waiting = recipients.filter(({ outForDeliveryAt }) => !outForDeliveryAt);
  const othersFollow = status === "out_for_delivery" && waiting.length > 0;
  const to = othersFollow ? status : moveFor(status, "staff", "stage")?.to;
  const nobodyAtTheDoor =
    othersFollow && recipients.every(({ outForDeliveryAt, deliveredAt }) => !outForDeliveryAt || deliveredAt);
  const handover = nobodyAtTheDoor ? undefined : moveFor(status, "staff", "handover");
  const lockEnds = handoverLockedUntil && new Date(handoverLockedUntil);
  return (
    <Card title="Stage update">
      {lockEnds && lockEnds > now && (
        <Callout
          kind="error"
          title={`Handover locked until ${showMoment(lockEnds)}`}
          message={`A wrong code was given ${RULES.handoverAttempts} times. The lock ends by itself.`}
        />
      )}
      {handover && (
        <Text tone="secondary">{`"${STATUS_NAMES[handover.to]}" needs the six-digit code. An agent enters it at the door, or you can if it is phoned in.`}</Text>
      )}
      <Row wrap>
        {to && (
          <DialogButton
            label={othersFollow ? "Send out the others" : `Move to "${STATUS_NAMES[to]}"`}
            variant="primary"
          >
            {(close) => (
              <MoveDialog
                to={to}
                waiting={to === "out_for_delivery" && recipients.length > 1 ? waiting : []}
                onSave={onMove}
                onClose={close}
              />
            )}
          </DialogButton>
        )}
        {handover && (
          <Button
            label="Enter the code"
            icon={ScanLine}
            variant="secondary"
            onPress={() => onGo(`/office/handover?q=${number}`)}
          />
        )}
      </Row>
    </Card>
  );
}
