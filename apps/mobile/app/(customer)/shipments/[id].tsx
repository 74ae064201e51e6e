import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useLiveState } from "../../../src/query/live";
import { useOwnShipment } from "../../../src/query/own-shipment";
import { ShipmentView } from "../../../src/ui/shipment/ShipmentView";

export default function ShipmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useOwnShipment(id);
  return <ShipmentView key={id} {...own} liveState={useLiveState()} />;
}
