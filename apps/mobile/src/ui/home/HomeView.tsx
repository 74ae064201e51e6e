import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import { space } from "@ips/shared/tokens";
import Package from "lucide-react-native/icons/package";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Column, Row, useIsDesk } from "../Layout";
import type { Loadable } from "../Loaded";
import { ListScreen } from "../Screen";
import { Text } from "../Text";
import { LiveBadge, type Liveness } from "../tracking/LiveBadge";
import { ShipmentCard } from "../tracking/ShipmentCard";
import { useNow } from "../use-now";
import { arrangeInLines, type Line } from "./lines";
import { Shortcuts, shortcuts } from "./Shortcuts";

interface HomeViewProps {
  shipments: Loadable<ShipmentRow[]>;
  /** For each shipment, the version at which it was last opened. */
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
      <Button label="Book" onPress={() => onGo(shortcuts.book.path)} />
      <Button label="Get a quote" variant="secondary" onPress={() => onGo(shortcuts.quote.path)} />
    </EmptyState>
  );
}

export function HomeView({ shipments, seenVersions, liveState, onOpen, onGo }: HomeViewProps): ReactElement {
  const columns = useIsDesk() ? 2 : 1;
  const now = useNow();
  const drawLine = ({ heading, rows }: Line): ReactElement => (
    <Column>
      {heading ? (
        <Text variant="heading" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <Row gap="md" align="stretch">
        {rows.map((row) => (
          <Column key={row.id} grow>
            <ShipmentCard
              row={row}
              now={now}
              isNew={row.version > (seenVersions[row.id] ?? Infinity)}
              onOpen={onOpen}
            />
          </Column>
        ))}
        {rows.length < columns && <Column grow />}
      </Row>
    </Column>
  );
  return (
    <ListScreen
      title="Your shipments"
      width="wide"
      right={<LiveBadge state={liveState} />}
      header={<Shortcuts onGo={onGo} />}
      query={{ ...shipments, data: shipments.data && arrangeInLines(shipments.data, columns) }}
      keyOf={(line) => line.key}
      renderItem={drawLine}
      empty={<NoShipments onGo={onGo} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
