import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goTo, openShipment } from "../../../../src/navigation/office-links";
import { useContainer, useContainerCalls, usePlacing } from "../../../../src/query/containers";
import { useLiveState } from "../../../../src/query/live";
import { useShipmentList } from "../../../../src/query/shipments";
import { ContainerView } from "../../../../src/ui/containers/ContainerView";

export default function ContainerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ContainerView
      key={id}
      query={useContainer(id)}
      contents={useShipmentList({ containerId: id })}
      placing={usePlacing()}
      liveState={useLiveState()}
      onOpen={openShipment}
      onGo={goTo}
      {...useContainerCalls(id)}
    />
  );
}
