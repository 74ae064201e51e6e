import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import Package from "lucide-react-native/icons/package";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { useIsDesk } from "../Layout";
import type { Loadable } from "../Loaded";
import { ListScreen } from "../Screen";
import { LiveBadge, type Liveness } from "../tracking/LiveBadge";
import { useNow } from "../use-now";
import { CardLine } from "./CardLine";
import { arrangeInLines } from "./lines";
import { Shortcuts, shortcuts } from "./Shortcuts";

interface HomeViewProps {
  shipments: Loadable<ShipmentRow[]>;
  seenVersions: Record<string, number>;
  liveState: Liveness;
  onOpen: (id: string) => void;
  onGo: (path: string) => void;
}

function NoShipments({ onGo }: Pick<HomeViewProps, "onGo">): ReactElement {
  return (
    <EmptyState
      icon={Package}
      title="No shipments yet – Book or Get a quote"
      message="We collect from your door in the UK or Ireland, and you follow it here all the way to Zimbabwe."
    >
      <Button label="Book" compact onPress={() => onGo(shortcuts.book.path)} />
      <Button label="Get a quote" variant="secondary" compact onPress={() => onGo(shortcuts.quote.path)} />
    </EmptyState>
  );
}

export function HomeView({ shipments, seenVersions, liveState, onOpen, onGo }: HomeViewProps): ReactElement {
  const columns = useIsDesk() ? 2 : 1;
  const now = useNow();
  return (
    <ListScreen
      title="Your shipments"
      width="wide"
      right={<LiveBadge state={liveState} />}
      header={<Shortcuts onGo={onGo} />}
      query={{ ...shipments, data: shipments.data && arrangeInLines(shipments.data, columns) }}
      keyOf={(line) => line.key}
      renderItem={(line) => (
        <CardLine line={line} columns={columns} seenVersions={seenVersions} now={now} onOpen={onOpen} />
      )}
      empty={<NoShipments onGo={onGo} />}
    />
  );
}
