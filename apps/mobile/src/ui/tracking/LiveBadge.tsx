import { color, radius } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../Layout";
import { useIsOffline } from "../Offline";
import { Text } from "../Text";

const words = { live: "Live", connecting: "Connecting", down: "Not live" };

export type Liveness = keyof typeof words;

export function LiveBadge({ state }: { state: Liveness }): ReactElement {
  const shown = useIsOffline() ? "down" : state;
  const live = shown === "live";
  return (
    <Row>
      <View style={[styles.dot, live && styles.live]} />
      <Text variant="captionStrong" tone={live ? "green" : "secondary"}>
        {words[shown]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill, borderWidth: 1.5, borderColor: color.inputLine },
  live: { borderColor: color.greenGraphic, backgroundColor: color.greenGraphic },
});
