import { color, radius, space } from "@ips/shared/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const clearOfTabBar = 76;

export function showToast(message: string, kind: "success" | "error" = "success"): void {
  Toast.show({ type: kind, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

const drawToast = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement => (
  <Row role="status">
    {isVisible && (
      <Row style={styles.toast}>
        <Icon icon={type === "error" ? CircleAlert : CircleCheck} tone="inverse" />
        <Text variant="strong" tone="inverse">
          {text1}
        </Text>
      </Row>
    )}
  </Row>
);

const config: ToastConfig = { success: drawToast, error: drawToast };

export function ToastOutlet(): ReactElement {
  return (
    <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + clearOfTabBar} />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexShrink: 1,
    maxWidth: 288,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.input,
    backgroundColor: color.text,
  },
});
