import { type WindowInput, windowInputSchema } from "@ips/shared/contracts/timeline";
import { type DayRange, officeDay } from "@ips/shared/days";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import type { ReactElement } from "react";
import { Dialog } from "../Dialog";
import { DialogButton, type SavingProps } from "../DialogButton";
import { DayField, SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { ReasonDialog } from "../ReasonDialog";
import { Text } from "../Text";
import { useNow } from "../use-now";

interface WindowProps {
  /** The window that staff set, if they have. */
  set: DayRange | null;
  onSave: (input: WindowInput) => Promise<unknown>;
}

function WindowDialog({ set, onSave, onClose }: WindowProps & SavingProps<WindowInput>): ReactElement {
  const today = officeDay(useNow());
  const form = useSchemaForm({
    schema: windowInputSchema,
    defaultValues: { window: set ?? { from: "", to: "" }, reason: "" },
    onSubmit: (input) => onSave(input).then(onClose),
  });
  const firstDay = form.watch("window.from");
  return (
    <Dialog title="Delivery window" onClose={onClose}>
      <Text tone="secondary">These dates stand, in place of the worked-out ones, until you clear them.</Text>
      <DayField form={form} name="window.from" label="First day" />
      <DayField form={form} name="window.to" label="Last day" minDay={firstDay || today} />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        kind="multiline"
        hint="It shows on the timeline, with the old and new dates."
      />
      <SubmitButton form={form} label="Save window" />
    </Dialog>
  );
}

export function WindowButtons({ set, onSave }: WindowProps): ReactElement {
  return (
    <>
      <DialogButton label={set ? "Change window" : "Set window"} icon={CalendarRange}>
        {(close) => <WindowDialog set={set} onSave={onSave} onClose={close} />}
      </DialogButton>
      {set && (
        <DialogButton label="Clear window" variant="quiet">
          {(close) => (
            <ReasonDialog
              title="Clear the window?"
              message="The dates will again be worked out from the arrival or the collection."
              confirmLabel="Yes, clear it"
              onConfirm={(reason) => onSave({ window: null, reason })}
              onClose={close}
            />
          )}
        </DialogButton>
      )}
    </>
  );
}
