import { color, radius, space, touch } from "@ips/shared/tokens";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";
import { Column } from "../Layout";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { InputNote, type InputProps } from "./Labelled";

interface CheckboxProps extends InputProps<boolean> {
  disabled?: boolean;
  /** One of a set, drawn round. */
  radio?: boolean;
}

export function Checkbox({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  radio,
}: CheckboxProps): ReactElement {
  return (
    <Column gap="none">
      <Touch
        role={radio ? "radio" : "checkbox"}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, radio && styles.round, value && styles.checked]}>
          {value && <Icon icon={Check} size={16} tone="inverse" />}
        </View>
        <Column gap="none" grow>
          <Text variant={value ? "strong" : "body"}>{label}</Text>
          <InputNote hint={hint} />
        </Column>
      </Touch>
      <InputNote error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touch.least,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: color.inputLine,
    borderRadius: 6,
  },
  round: { borderRadius: radius.pill },
  checked: { borderColor: color.greenButton, backgroundColor: color.greenButton },
});
