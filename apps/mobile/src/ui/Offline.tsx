import { showAge } from "@ips/shared/date-wording";
import { color, space } from "@ips/shared/tokens";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { createContext, type ReactElement, use, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const minuteMs = 60_000;

export const OfflineContext = createContext(false);

export const useIsOffline = (): boolean => use(OfflineContext);

export function OfflineBar({ updatedAt }: { updatedAt?: number }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), minuteMs);
    return () => clearInterval(timer);
  }, []);
  return (
    <Row role="status" style={styles.bar}>
      <Icon icon={WifiOff} size={16} tone="inverse" />
      <Text variant="captionStrong" tone="inverse">
        {updatedAt ? `Offline · updated ${showAge(new Date(updatedAt), new Date(now))}` : "Offline"}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: color.text, justifyContent: "center", padding: space.sm },
});
