import { color, space } from "@ips/shared/tokens";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { ErrorState } from "./EmptyState";
import { Column } from "./Layout";

export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  // On the web the usual cause is a screen's code that did not arrive, which only a reload asks for again.
  const again = Platform.OS === "web" ? () => location.reload() : retry;
  return (
    <Column role="main" grow style={styles.page}>
      <ErrorState
        title="This screen could not open"
        message="Nothing that was saved is lost."
        onRetry={again}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: "center", padding: space.lg, backgroundColor: color.page },
});
