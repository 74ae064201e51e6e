import type { Skipped } from "@ips/shared/contracts/moves";
import { color, space } from "@ips/shared/tokens";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../form/Checkbox";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { Text } from "../Text";

interface TickLineProps {
  id: string;
  number: string;
  detail: string | undefined;
  ticked: boolean;
  onToggle: (id: string) => void;
}

export const TickLine = memo(function TickLine({
  id,
  number,
  detail,
  ticked,
  onToggle,
}: TickLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Checkbox label={number} hint={detail} value={ticked} onChange={() => onToggle(id)} />
    </View>
  );
});

/** A shipment, or a pasted row, that was left out, and why. */
export const SkippedLine = memo(function SkippedLine({ skipped }: { skipped: Skipped }): ReactElement {
  const { row, number, reason } = skipped;
  return (
    <Row gap="md" style={[styles.line, styles.skipped]}>
      <Icon icon={CircleMinus} size={24} tone="notice" />
      <Column gap="none" grow>
        <Text variant="strong">{[row && `Row ${row}`, number].filter(Boolean).join(" · ")}</Text>
        <Text tone="notice">{reason}</Text>
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: color.line },
  skipped: { paddingVertical: space.sm },
});
