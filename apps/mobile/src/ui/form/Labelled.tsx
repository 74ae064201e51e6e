import { color, fontSize, radius, space } from "@ips/shared/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { font } from "../fonts";
import { Column } from "../Layout";
import { Text } from "../Text";

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** What every input takes, so that any can be bound to a form or used with plain state. */
export interface InputProps<Value, Changed = Value> extends LabelProps {
  value: Value;
  onChange: (value: Changed) => void;
}

export function InputNote({
  hint,
  error,
  id,
}: Omit<LabelProps, "label"> & { id?: string }): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text id={id} variant="caption" tone={error ? "error" : "secondary"} role={error ? "alert" : undefined}>
      {error ?? hint}
    </Text>
  );
}

export function Labelled(props: LabelProps & { noteId?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="strong">{props.label}</Text>
      {props.children}
      <InputNote id={props.noteId} hint={props.hint} error={props.error} />
    </Column>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.inputLine,
    borderRadius: radius.input,
    backgroundColor: color.page,
  },
  text: { fontFamily: font.regular, fontSize: fontSize.control },
  invalid: { borderColor: color.errorText },
});
