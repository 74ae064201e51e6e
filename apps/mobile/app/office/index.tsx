import type { ReactElement } from "react";
import { goTo, openShipment } from "../../src/navigation/office-links";
import { useDashboard } from "../../src/query/desk";
import { useLiveState } from "../../src/query/live";
import { useShipmentList } from "../../src/query/shipments";
import { DashboardView } from "../../src/ui/desk/DashboardView";

export default function DashboardRoute(): ReactElement {
  return (
    <DashboardView
      dashboard={useDashboard()}
      pending={useShipmentList({ status: "pending_confirmation" })}
      liveState={useLiveState()}
      onOpen={openShipment}
      onGo={goTo}
    />
  );
}
