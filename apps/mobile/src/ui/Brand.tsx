import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import { Row } from "./Layout";
import { Text } from "./Text";

export function Brand(): ReactElement {
  return (
    <Row gap="md">
      <Image aria-hidden source={require("../../assets/badge.png")} style={styles.badge} />
      <Text variant="control">Parcel Shipping</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { width: 40, height: 40 },
});
