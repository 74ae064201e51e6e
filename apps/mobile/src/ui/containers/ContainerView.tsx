import type { Container } from "@ips/shared/contracts/containers";
import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import { LOADABLE_STATUSES, STATUS_NAMES } from "@ips/shared/stages";
import { space } from "@ips/shared/tokens";
import FastForward from "lucide-react-native/icons/fast-forward";
import PackageOpen from "lucide-react-native/icons/package-open";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { LineHeadings, ShipmentLine } from "../desk/ShipmentLine";
import { EmptyState } from "../EmptyState";
import { Column, Row } from "../Layout";
import { type Loadable, type LoadableList, Loaded } from "../Loaded";
import { ListScreen, Screen } from "../Screen";
import { Text } from "../Text";
import { LiveBadge, type Liveness } from "../tracking/LiveBadge";
import { useNow } from "../use-now";
import { nextStage } from "./container-facts";
import { type ContainerCalls, ContainerCards } from "./ContainerCards";
import { type Placing, PlacingDialog } from "./PlacingDialog";
import { StageCounts } from "./StageCounts";

interface ContainerViewProps extends ContainerCalls {
  query: Loadable<Container>;
  contents: LoadableList<ShipmentRow>;
  placing: Placing;
  liveState: Liveness;
  onOpen: (shipmentId: string) => void;
  onGo: (path: string) => void;
}

export function ContainerView({
  query,
  contents,
  placing,
  liveState,
  onOpen,
  onGo,
  ...calls
}: ContainerViewProps): ReactElement {
  const now = useNow();
  const [moving, setMoving] = useState<ShipmentRow>();
  const container = query.data;
  const frame = {
    back: "/office/containers",
    width: "wide",
    right: <LiveBadge state={liveState} />,
  } as const;
  if (!container) {
    return (
      <Screen title="Container" {...frame}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  const to = nextStage(container);
  return (
    <ListScreen
      title={container.number}
      {...frame}
      dense
      onRefresh={() => Promise.all([query.refetch(), contents.refetch()])}
      header={
        <Column gap="lg" style={styles.top}>
          <ContainerCards container={container} {...calls} />
          <Row spread wrap gap="md" style={styles.top}>
            <Column gap="sm" style={styles.shrinks}>
              <Text variant="heading">Shipments</Text>
              <StageCounts counts={container.counts} />
            </Column>
            <Row wrap style={styles.shrinks}>
              <Button
                label="Load shipments"
                icon={Plus}
                variant={to ? "secondary" : "primary"}
                compact
                onPress={() => onGo(`/office/containers/${container.id}/load`)}
              />
              {to && (
                <Button
                  label={`Move to "${STATUS_NAMES[to]}"`}
                  icon={FastForward}
                  compact
                  onPress={() => onGo(`/office/moves?containerId=${container.id}&to=${to}`)}
                />
              )}
            </Row>
          </Row>
          {contents.data?.length ? <LineHeadings withAction /> : null}
        </Column>
      }
      query={contents}
      keyOf={({ id }) => id}
      renderItem={(row) => (
        <ShipmentLine
          row={row}
          now={now}
          onOpen={onOpen}
          onMove={LOADABLE_STATUSES.includes(row.status) ? setMoving : null}
        />
      )}
      empty={
        <EmptyState
          icon={PackageOpen}
          title="Nothing loaded yet"
          message="Load collected shipments by route and date, by ticking them, or by pasting their numbers."
        />
      }
    >
      {moving && (
        <PlacingDialog
          shipment={moving}
          from={container.id}
          {...placing}
          onClose={() => setMoving(undefined)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  shrinks: { flexShrink: 1 },
});
