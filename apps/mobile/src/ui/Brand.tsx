import { color, radius, space } from "@ips/shared/tokens";
import Ship from "lucide-react-native/icons/ship";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function Brand(): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.mark}>
        <Icon icon={Ship} tone="inverse" />
      </View>
      <Text variant="control">Parcel Shipping</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { padding: space.sm, borderRadius: radius.input, backgroundColor: color.greenButton },
});
