import { space } from "@ips/shared/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { type Glyph, IconDisc } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import type { Tint } from "./tones";

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tint;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" style={styles.state}>
      <IconDisc icon={icon} size={64} tone={tone} />
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" center>
          {message}
        </Text>
      ) : null}
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </Column>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = "This did not load", message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CircleAlert} tone="error" title={title} message={message}>
      <Button label="Retry" icon={RotateCw} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { width: "100%", maxWidth: 420, alignSelf: "center", paddingVertical: space.xxl },
  actions: { maxWidth: "100%", justifyContent: "center" },
});
