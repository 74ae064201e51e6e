import { color, space } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from "react-native";

const deskWidth = 900;

export const useIsDesk = (): boolean => useWindowDimensions().width >= deskWidth;

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | "none";
  align?: ViewStyle["alignItems"];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Column({ gap = "md", align, grow, style, ...rest }: LayoutProps): ReactElement {
  const spacing = { gap: gap === "none" ? 0 : space[gap], alignItems: align };
  return <View style={[spacing, grow && styles.grow, style]} {...rest} />;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ gap = "sm", align = "center", wrap, spread, style, ...rest }: RowProps): ReactElement {
  const flow = [styles.row, wrap && styles.wrap, spread && styles.spread, style];
  return <Column gap={gap} align={align} style={flow} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  spread: { justifyContent: "space-between" },
  divider: { height: 1, backgroundColor: color.line },
});
