import type { ReactElement } from "react";
import { RoleLayout } from "../../src/navigation/guards";
import { openShipment } from "../../src/navigation/open-shipment";
import { DocumentKeeper } from "../../src/query/documents";
import { ShipmentStream } from "../../src/query/live";
import { useOwnTracking } from "../../src/query/own-tracking";
import { Announcement } from "../../src/ui/Announcement";

function Tracking(): ReactElement {
  return <Announcement text={useOwnTracking(openShipment)} />;
}

export default function CustomerLayout(): ReactElement {
  return (
    <RoleLayout role="customer">
      <Tracking />
      <ShipmentStream />
      <DocumentKeeper />
    </RoleLayout>
  );
}
