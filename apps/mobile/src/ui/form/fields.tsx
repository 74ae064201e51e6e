import type { ReactElement } from "react";
import { type FieldValues, type Path, type PathValue, useController } from "react-hook-form";
import { Button, type ButtonProps } from "../Button";
import { Callout } from "../Callout";
import { useIsOffline } from "../Offline";
import { ClosingGuard, useGuard } from "../unsaved";
import { Checkbox } from "./Checkbox";
import { Choice, type ChoiceProps } from "./Choice";
import { DayInput, type DayInputProps } from "./DayInput";
import { Input, type TextEntryProps } from "./Input";
import type { InputProps, LabelProps } from "./Labelled";
import type { SchemaForm } from "./use-schema-form";

interface Binding<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  name: NoInfer<Path<Values>>;
}

type Bound<Values extends FieldValues, Parsed, Props> = Binding<Values, Parsed> &
  Omit<Props, "value" | "onChange" | "error">;

/** The value, change handler and error of one field, to spread on any input. */
export function useField<Values extends FieldValues, Parsed>(
  form: SchemaForm<Values, Parsed>,
  name: Path<Values>,
): Omit<InputProps<PathValue<Values, Path<Values>>, unknown>, "label"> {
  const { field, fieldState } = useController({ control: form.control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

/** `last` makes the return key submit the form. */
export function TextField<Values extends FieldValues, Parsed>({
  form,
  name,
  last,
  ...rest
}: Bound<Values, Parsed, TextEntryProps & { last?: boolean }>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  const offline = useIsOffline();
  return (
    <Input
      ref={ref}
      value={String(value ?? "")}
      onChange={onChange}
      error={fieldState.error?.message}
      {...(last && !offline && { enterKeyHint: "go", onSubmitEditing: () => void form.submit() })}
      {...rest}
    />
  );
}

export function CheckboxField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...rest
}: Bound<Values, Parsed, LabelProps>): ReactElement {
  const field = useField(form, name);
  return <Checkbox {...field} value={Boolean(field.value)} {...rest} />;
}

export function ChoiceField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...rest
}: Bound<Values, Parsed, ChoiceProps<unknown>>): ReactElement {
  return <Choice {...useField(form, name)} {...rest} />;
}

export function DayField<Values extends FieldValues, Parsed>({
  form,
  name,
  ...rest
}: Bound<Values, Parsed, DayInputProps>): ReactElement {
  return <DayInput {...useField(form, name)} {...rest} />;
}

interface SubmitButtonProps extends Omit<ButtonProps, "onPress" | "busy"> {
  form: Pick<SchemaForm<FieldValues>, "submit" | "busy" | "edited" | "failure">;
}

/** The form's failure, if any, and the button that sends it. */
export function SubmitButton({ form, ...rest }: SubmitButtonProps): ReactElement {
  useGuard(ClosingGuard, form.edited);
  return (
    <>
      <Callout kind="error" message={form.failure} />
      <Button needsConnection busy={form.busy} onPress={form.submit} {...rest} />
    </>
  );
}
