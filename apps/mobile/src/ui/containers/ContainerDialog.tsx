import {
  type Container,
  type ContainerInput,
  containerInputSchema,
  containerPatchSchema,
} from "@ips/shared/contracts/containers";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import type { SavingProps } from "../DialogButton";
import { DayField, SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Row } from "../Layout";

const schema = containerInputSchema.extend({ reason: containerPatchSchema.shape.reason });

interface ContainerDialogProps extends SavingProps<ContainerInput & { reason?: string | null }> {
  /** Left out, the form opens a new one. */
  container?: Container;
}

export function ContainerDialog({ container, onSave, onClose }: ContainerDialogProps): ReactElement {
  const promised = container?.expectedArrival ?? null;
  const form = useSchemaForm({
    schema,
    defaultValues: {
      number: container?.number ?? "",
      vessel: container?.vessel ?? "",
      expectedArrival: promised,
      reason: "",
    },
    onSubmit: (input) => onSave(input).then(onClose),
  });
  const arrival = form.watch("expectedArrival");
  return (
    <Dialog title={container ? "Edit container" : "Open a container"} onClose={onClose}>
      <TextField
        form={form}
        name="number"
        label="Container number"
        kind="code"
        hint="Four letters and seven digits, like CSQU 305438 3."
      />
      <TextField form={form} name="vessel" label="Vessel (optional)" kind="name" />
      <DayField
        form={form}
        name="expectedArrival"
        label="Expected in Zimbabwe"
        hint={
          container?.window
            ? "The window that was set for this container stays as it is. Change that too, if it no longer holds."
            : "Once it is known. Delivery windows follow it."
        }
      />
      {arrival && (
        <Row>
          <Button
            label="Remove the date"
            variant="quiet"
            onPress={() => form.setValue("expectedArrival", null)}
          />
        </Row>
      )}
      {promised && arrival !== promised && (
        <TextField
          form={form}
          name="reason"
          label="Why the date has changed"
          kind="multiline"
          hint="Everyone in the container reads it."
        />
      )}
      <SubmitButton form={form} label="Save container" />
    </Dialog>
  );
}
