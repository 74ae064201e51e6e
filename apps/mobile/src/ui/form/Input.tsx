import { color, space } from "@ips/shared/tokens";
import { type ReactElement, type Ref, useId } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { type InputProps, inputStyles, Labelled } from "./Labelled";

const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

const keypads = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { ...verbatim, inputMode: "email", autoComplete: "email" },
  password: { ...verbatim, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: "new-password" },
  phone: { inputMode: "tel" },
  /** Postcodes, shipment numbers and seal codes. */
  code: { autoCapitalize: "characters", autoCorrect: false },
  digits: { inputMode: "numeric" },
  money: { inputMode: "decimal" },
  search: { ...verbatim, inputMode: "search" },
} satisfies Record<string, TextInputProps>;

export interface TextEntryProps
  extends InputProps<string>, Omit<TextInputProps, "value" | "onChange" | "style"> {
  kind?: keyof typeof keypads;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hint,
  error,
  kind = "text",
  onChange,
  ...rest
}: TextEntryProps): ReactElement {
  const noteId = useId();
  return (
    <Labelled label={label} hint={hint} error={error} noteId={noteId}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        onChangeText={onChange}
        placeholderTextColor={color.textSecondary}
        style={[
          inputStyles.box,
          inputStyles.text,
          styles.input,
          kind === "multiline" && styles.multiline,
          error ? inputStyles.invalid : null,
        ]}
        {...keypads[kind]}
        {...rest}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { color: color.text, outlineColor: color.greenButton },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: "top" },
});
