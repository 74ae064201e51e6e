import { color, radius } from "@ips/shared/tokens";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../Button";
import { Row } from "../Layout";
import { Text } from "../Text";

interface QuantityProps {
  /** Read out, not drawn: the buttons are "Fewer: <label>" and "More: <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function Quantity({ label, value, onChange, min = 0, max }: QuantityProps): ReactElement {
  return (
    <Row role="group" aria-label={label} gap="none" style={styles.pill}>
      <IconButton
        icon={Minus}
        label={`Fewer: ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="control" tabular center aria-live="polite" style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`More: ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "flex-start", borderWidth: 1, borderColor: color.outline, borderRadius: radius.pill },
  count: { minWidth: 24 },
});
