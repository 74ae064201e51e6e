import { router } from "expo-router";
import type { ReactElement } from "react";
import { openShipment } from "../../src/navigation/open-shipment";
import { useLastSeen } from "../../src/query/bookmarks";
import { useLiveState } from "../../src/query/live";
import { useOwnShipments } from "../../src/query/shipments";
import { HomeView } from "../../src/ui/home/HomeView";

export default function HomeRoute(): ReactElement {
  return (
    <HomeView
      shipments={useOwnShipments()}
      seenVersions={useLastSeen()}
      liveState={useLiveState()}
      onOpen={openShipment}
      onGo={router.push}
    />
  );
}
