import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useLiveState } from "../../../src/query/live";
import { useOwnShipment } from "../../../src/query/own-shipment";
import { useShipmentPapers } from "../../../src/query/shipment-papers";
import { ShipmentPapers } from "../../../src/ui/payments/ShipmentPapers";
import { ShipmentView } from "../../../src/ui/shipment/ShipmentView";

export default function ShipmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useOwnShipment(id);
  const papers = useShipmentPapers(own.shipment.data);
  return (
    <ShipmentView key={id} {...own} liveState={useLiveState()}>
      <ShipmentPapers {...papers} />
    </ShipmentView>
  );
}
