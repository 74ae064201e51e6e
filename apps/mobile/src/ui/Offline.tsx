import { showAge } from "@ips/shared/date-wording";
import { color, space } from "@ips/shared/tokens";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { createContext, type ReactElement, use } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { useNow } from "./use-now";

export const OfflineContext = createContext(false);

export const useIsOffline = (): boolean => use(OfflineContext);

export function OfflineBar({ updatedAt }: { updatedAt?: number }): ReactElement {
  const now = useNow();
  return (
    <Row role="status" style={styles.bar}>
      <Icon icon={WifiOff} size={16} tone="inverse" />
      <Text variant="captionStrong" tone="inverse">
        {updatedAt ? `Offline · updated ${showAge(new Date(updatedAt), now)}` : "Offline"}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: color.text, justifyContent: "center", padding: space.sm },
});
