import { color, radius, space, touch } from "@ips/shared/tokens";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { Checkbox } from "./Checkbox";
import { type InputProps, Labelled } from "./Labelled";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChoiceProps<Value> extends InputProps<Value | null | undefined, Value> {
  options: readonly ChoiceOption<Value>[];
  /** Pills side by side, for a few short labels. */
  segmented?: boolean;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
  segmented,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={segmented && styles.segments}>
      {options.map((option) => {
        const key = String(option.value);
        const chosen = option.value === value;
        const choose = (): void => onChange(option.value);
        return segmented ? (
          <Touch
            key={key}
            role="radio"
            aria-checked={chosen}
            onPress={choose}
            style={[styles.pill, chosen && styles.chosen]}
          >
            {chosen && <Icon icon={Check} size={16} tone="green" />}
            <Text variant="strong" tone={chosen ? "green" : "secondary"}>
              {option.label}
            </Text>
          </Touch>
        ) : (
          <Checkbox
            key={key}
            radio
            label={option.label}
            hint={option.hint}
            value={chosen}
            onChange={choose}
          />
        );
      })}
    </View>
  );
}

export function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Labelled {...props}>
      <RadioList {...props} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  segments: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  pill: {
    minHeight: touch.least,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.pill,
  },
  chosen: { borderColor: color.greenButton, backgroundColor: color.greenTint },
});
