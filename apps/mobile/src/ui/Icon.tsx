import { radius } from "@ips/shared/tokens";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Ink, ink, type Tint, tint } from "./tones";

/** Import each by its own path, such as `lucide-react-native/icons/ship`: the package's root bundles them all. */
export type Glyph = LucideIcon;

interface IconProps<Tone> {
  icon: Glyph;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the word beside it carries the meaning. */
export function Icon({ icon: Drawing, size = 20, tone = "default" }: IconProps<Ink>): ReactElement {
  return (
    <View aria-hidden>
      <Drawing size={size} color={ink[tone]} />
    </View>
  );
}

export function IconDisc({ icon, size = 40, tone = "green" }: IconProps<Tint>): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint[tone] }]}>
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
