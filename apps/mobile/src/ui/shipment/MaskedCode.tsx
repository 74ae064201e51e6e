import { color, radius, space } from "@ips/shared/tokens";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { Touch } from "../Touch";

interface MaskedCodeProps {
  /** As in the middle of a sentence: "collection code". */
  name: string;
  code: string;
  /** When to give it out. */
  advice: string;
}

export function MaskedCode({ name, code, advice }: MaskedCodeProps): ReactElement {
  const [shown, setShown] = useState(false);
  const title = name.charAt(0).toUpperCase() + name.slice(1);
  // Spaced, so that a screen reader says six digits and not one large number.
  const spelledOut = shown && ({ role: "img", "aria-label": code.split("").join(" ") } as const);
  return (
    <Column gap="xs">
      <Text variant="strong">{title}</Text>
      <Touch
        aria-label={shown ? undefined : `Show ${name}`}
        onPress={() => setShown(!shown)}
        style={styles.box}
      >
        <Text variant="figure" tabular style={styles.digits} {...spelledOut}>
          {shown ? code : "••••••"}
        </Text>
        <Row gap="xs">
          <Icon icon={shown ? EyeOff : Eye} size={18} tone="green" />
          <Text variant="strong" tone="green">
            {shown ? "Hide" : "Show"}
          </Text>
        </Row>
      </Touch>
      <Text variant="caption" tone="secondary">
        {advice}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.md,
    borderRadius: radius.input,
    backgroundColor: color.sunken,
  },
  digits: { letterSpacing: 4 },
});
