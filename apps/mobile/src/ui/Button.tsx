import { color, radius, space, touch } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { Column } from "./Layout";
import { useIsOffline } from "./Offline";
import { Text } from "./Text";
import { ink } from "./tones";
import { Touch } from "./Touch";

const labelTone = { primary: "inverse", secondary: "green", danger: "error", quiet: "green" } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelTone;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** For a write: while offline it is disabled, and says why. */
  needsConnection?: boolean;
  /** For a button within a row or a card. */
  compact?: boolean;
  /** Tells apart buttons with one label, such as "Edit" on each row. */
  "aria-label"?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = "primary",
    icon,
    busy = false,
    disabled,
    needsConnection,
    compact,
  } = props;
  const cutOff = useIsOffline() && needsConnection;
  const tone = labelTone[variant];
  return (
    <Column gap="xs" style={styles.frame}>
      <Touch
        onPress={onPress}
        disabled={disabled || busy || cutOff}
        aria-busy={busy}
        aria-label={props["aria-label"] ?? label}
        style={[styles.button, styles[variant], compact && styles.compact]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={ink[tone]} />
        ) : (
          icon && <Icon icon={icon} size={18} tone={tone} />
        )}
        <Text variant={compact ? "strong" : "control"} tone={tone} center>
          {label}
        </Text>
      </Touch>
      {cutOff && (
        <Text variant="caption" tone="secondary" center>
          {compact ? "Needs a connection" : "You are offline. This needs a connection."}
        </Text>
      )}
    </Column>
  );
}

type IconButtonProps = Pick<ButtonProps, "label" | "onPress" | "disabled"> & { icon: Glyph };

/** Only for the few icons that need no word: back, close, plus and minus. */
export function IconButton({ icon, label, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touch aria-label={label} style={styles.iconOnly} {...rest}>
      <Icon icon={icon} size={22} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  button: {
    minHeight: touch.least,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  primary: { minHeight: touch.primary, paddingHorizontal: space.xl, backgroundColor: color.greenButton },
  secondary: { borderWidth: 1, borderColor: color.outline, backgroundColor: color.page },
  danger: { backgroundColor: color.errorTint },
  quiet: { paddingHorizontal: space.sm },
  compact: { minHeight: touch.least },
  iconOnly: {
    width: touch.least,
    height: touch.least,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
