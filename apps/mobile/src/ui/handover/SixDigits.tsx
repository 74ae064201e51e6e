import { color, radius, space } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";
import { CODE_LENGTH, digitsOf } from "../../handover/visit";
import { type InputProps, Labelled } from "../form/Labelled";
import { Text } from "../Text";

export function SixDigits(
  props: InputProps<string> & { editable: boolean; onSubmit?: () => void },
): ReactElement {
  const { label, hint, error, value, editable, onChange, onSubmit } = props;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <CodeField
        aria-label={label}
        accessibilityHint={error ?? hint}
        cellCount={CODE_LENGTH}
        inputMode="numeric"
        autoComplete="off"
        // The field's own limit would cut a pasted "004 217" short.
        maxLength={undefined}
        // A hidden caret also hides Android's Paste menu.
        caretHidden={value !== ""}
        editable={editable}
        value={value}
        onChangeText={(typed) => onChange(digitsOf(typed))}
        onSubmitEditing={onSubmit}
        rootStyle={styles.cells}
        textInputStyle={Platform.OS === "web" && styles.unseen}
        renderCell={({ index, symbol, isFocused }) => (
          <View key={index} aria-hidden style={[styles.cell, isFocused && styles.focused]}>
            <Text variant="figure" tabular>
              {symbol}
            </Text>
          </View>
        )}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // The library leaves its input faintly visible, which only iOS needs, to take touches.
  unseen: { opacity: 0 },
  cells: { gap: space.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: color.inputLine,
    borderRadius: radius.input,
  },
  focused: { borderColor: color.greenButton, backgroundColor: color.greenTint },
});
