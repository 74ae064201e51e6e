import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goTo } from "../../../src/navigation/office-links";
import { usePlacing } from "../../../src/query/containers";
import { useLiveState } from "../../../src/query/live";
import { useOffice } from "../../../src/query/office";
import { useShipmentCalls } from "../../../src/query/shipment-calls";
import { useShipmentPapers } from "../../../src/query/shipment-papers";
import { useShipment } from "../../../src/query/shipments";
import { ShipmentPapers } from "../../../src/ui/payments/ShipmentPapers";
import { ReviewView } from "../../../src/ui/review/ReviewView";

export default function OfficeShipmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShipment(id);
  return (
    <ReviewView
      key={id}
      query={query}
      office={useOffice()}
      placing={usePlacing()}
      liveState={useLiveState()}
      onGo={goTo}
      {...useShipmentCalls(id)}
    >
      <ShipmentPapers {...useShipmentPapers(query.data)} />
    </ReviewView>
  );
}
