import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useContainers } from "../../src/query/containers";
import { useBulkMove } from "../../src/query/desk";
import { useRoutes } from "../../src/query/routes";
import { MovesView } from "../../src/ui/moves/MovesView";

export default function MovesRoute(): ReactElement {
  const { containerId, to } = useLocalSearchParams<{ containerId?: string; to?: string }>();
  return (
    <MovesView
      key={containerId}
      start={{ containerId, to }}
      containers={useContainers()}
      routes={useRoutes({ all: true })}
      onMove={useBulkMove()}
    />
  );
}
