import { color, radius, space } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../Text";

/** Marks what has changed since the reader last looked. */
export function NewMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <Text variant="captionStrong" tone="inverse">
        New
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: space.sm, borderRadius: radius.pill, backgroundColor: color.greenButton },
});
