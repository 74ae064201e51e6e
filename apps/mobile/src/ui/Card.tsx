import { cardShadow, color, radius, space } from "@ips/shared/tokens";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "./Text";
import { type Tint, tint } from "./tones";
import { Touch } from "./Touch";

interface CardProps {
  children?: ReactNode;
  title?: string;
  /** A flat tinted ground in place of white with a shadow. */
  tone?: Tint;
  /** Makes the whole card a button, which must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  "aria-label"?: string;
  testID?: string;
}

export function Card({ children, title, tone, onPress, style, ...rest }: CardProps): ReactElement {
  const look = [styles.card, tone ? { backgroundColor: tint[tone] } : styles.raised, style];
  const content = (
    <>
      {title ? <Text variant="heading">{title}</Text> : null}
      {children}
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={look} {...rest}>
      {content}
    </Touch>
  ) : (
    <View role="group" aria-label={title} style={look} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  raised: { backgroundColor: color.page, boxShadow: cardShadow },
});
