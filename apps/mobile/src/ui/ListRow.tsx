import { space, touch } from "@ips/shared/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { type Glyph, Icon, IconDisc } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** A chip or a figure; a button only when the row has no `onPress`. */
  right?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, right, onPress }: ListRowProps): ReactElement {
  // With less room than this for the words, `right` goes under them.
  const flexBasis = 110 * useWindowDimensions().fontScale;
  const content = (
    <>
      {icon && <IconDisc icon={icon} />}
      <Row wrap grow>
        <Column gap="none" style={[styles.words, { flexBasis }]}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </Column>
        {right}
      </Row>
      {onPress && <Icon icon={ChevronRight} tone="secondary" />}
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  row: { minHeight: touch.least, flexDirection: "row", alignItems: "center", gap: space.md },
});
