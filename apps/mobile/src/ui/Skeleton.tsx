import { color, radius } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { Column, Row } from "./Layout";

export function Skeleton({
  width = "100%",
  height = 12,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[styles.bone, { width, height }]} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Column role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={40} height={40} />
            <Column gap="sm" grow>
              <Skeleton width="70%" />
              <Skeleton width="45%" />
            </Column>
          </Row>
          <Skeleton />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bone: { backgroundColor: color.line, borderRadius: radius.pill, opacity: 0.7 },
});
