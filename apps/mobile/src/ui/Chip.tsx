import { radius, space } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { type Tint, tint } from "./tones";

export function Chip({
  label,
  tone = "green",
  icon,
}: {
  label: string;
  tone?: Tint;
  icon?: Glyph;
}): ReactElement {
  return (
    // The outer row keeps the chip at its own width within a column.
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: tint[tone] }]}>
        {icon && <Icon icon={icon} size={14} tone={tone} />}
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  chip: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.pill },
});
