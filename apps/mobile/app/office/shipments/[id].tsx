import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goTo } from "../../../src/navigation/office-links";
import { usePlacing } from "../../../src/query/containers";
import { useLiveState } from "../../../src/query/live";
import { useOffice } from "../../../src/query/office";
import { useShipmentCalls } from "../../../src/query/shipment-calls";
import { useShipment } from "../../../src/query/shipments";
import { ReviewView } from "../../../src/ui/review/ReviewView";

export default function OfficeShipmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ReviewView
      key={id}
      query={useShipment(id)}
      office={useOffice()}
      placing={usePlacing()}
      liveState={useLiveState()}
      onGo={goTo}
      {...useShipmentCalls(id)}
    />
  );
}
