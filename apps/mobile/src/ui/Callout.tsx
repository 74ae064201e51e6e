import { radius, space } from "@ips/shared/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { tint } from "./tones";

const kinds = {
  notice: { tone: "notice", icon: Info },
  error: { tone: "error", icon: CircleAlert },
  success: { tone: "green", icon: CircleCheck },
} as const;

interface CalloutProps {
  kind?: keyof typeof kinds;
  title?: string;
  /** With no title and no message nothing is drawn, so `error?.message` can be passed as it is. */
  message?: string | null;
  /** An action, under the message. */
  children?: ReactNode;
}

export function Callout({ kind = "notice", title, message, children }: CalloutProps): ReactElement | null {
  if (!title && !message) return null;
  const { tone, icon } = kinds[kind];
  return (
    <Row
      role={kind === "error" ? "alert" : "status"}
      aria-live="polite"
      align="flex-start"
      style={[styles.callout, { backgroundColor: tint[tone] }]}
    >
      <Icon icon={icon} tone={tone} />
      <Column gap="xs" grow>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text tone={tone}>{message}</Text> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: radius.input },
});
