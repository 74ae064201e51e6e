import type { ReactElement } from "react";
import { openShipment } from "../../../src/navigation/office-links";
import { useDeskFilter } from "../../../src/navigation/use-desk-filter";
import { useAttention } from "../../../src/query/desk";
import { useLiveState } from "../../../src/query/live";
import { useShipmentList } from "../../../src/query/shipments";
import { DeskView } from "../../../src/ui/desk/DeskView";

export default function DeskRoute(): ReactElement {
  const filter = useDeskFilter();
  return (
    <DeskView
      filter={filter}
      shipments={useShipmentList({ q: filter.q || undefined, status: filter.status })}
      attention={useAttention(filter.attention)}
      liveState={useLiveState()}
      onOpen={openShipment}
    />
  );
}
