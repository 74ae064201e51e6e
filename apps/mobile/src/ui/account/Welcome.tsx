import { space } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Brand } from "../Brand";
import { Card } from "../Card";
import { Text } from "../Text";

export function Welcome(): ReactElement {
  return (
    <Card tone="green" style={styles.card}>
      <Brand />
      <Text variant="heading">From your door in the UK or Ireland to theirs in Zimbabwe</Text>
      <Text tone="green">Book a collection, then follow it at every stage until it is delivered.</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
});
