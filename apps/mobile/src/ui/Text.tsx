import { fontSize } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { font } from "./fonts";
import { type Ink, ink } from "./tones";

const variants = StyleSheet.create({
  title: { fontFamily: font.bold, fontSize: fontSize.title, lineHeight: 30 },
  figure: { fontFamily: font.bold, fontSize: fontSize.title, lineHeight: 30 },
  heading: { fontFamily: font.bold, fontSize: fontSize.cardTitle, lineHeight: 24 },
  control: { fontFamily: font.semibold, fontSize: fontSize.control, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: fontSize.body, lineHeight: 20 },
  strong: { fontFamily: font.semibold, fontSize: fontSize.body, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: fontSize.caption, lineHeight: 17 },
  captionStrong: { fontFamily: font.semibold, fontSize: fontSize.caption, lineHeight: 17 },
});

const headingLevels: Partial<Record<keyof typeof variants, number>> = { title: 1, heading: 2 };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Ink;
  /** Digits of one width, for money, codes and times. */
  tabular?: boolean;
  center?: boolean;
}

export function Text({
  variant = "body",
  tone = "default",
  tabular,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const level = headingLevels[variant];
  return (
    <NativeText
      {...(level ? { role: "heading", "aria-level": level } : null)}
      style={[
        styles.base,
        variants[variant],
        { color: ink[tone] },
        tabular && styles.tabular,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
});
