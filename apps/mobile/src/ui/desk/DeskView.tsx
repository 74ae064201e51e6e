import { STATUS_NAMES, STATUSES } from "@ips/shared/stages";
import { space } from "@ips/shared/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Package from "lucide-react-native/icons/package";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DeskFilter } from "../../navigation/use-desk-filter";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { RadioList } from "../form/Choice";
import { SearchBox } from "../form/SearchBox";
import { Select } from "../form/Select";
import { Column, Row, useIsDesk } from "../Layout";
import type { LoadableList } from "../Loaded";
import { ListScreen } from "../Screen";
import { LiveBadge, type Liveness } from "../tracking/LiveBadge";
import { useNow } from "../use-now";
import { type DeskRow, LineHeadings, ShipmentLine } from "./ShipmentLine";

const queues = [
  { value: false, label: "All" },
  { value: true, label: "Needs attention" },
];

const stages = [
  { value: undefined, label: "Any stage" },
  ...STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] })),
];

const Filters = memo(function Filters(filter: DeskFilter): ReactElement {
  const desk = useIsDesk();
  return (
    <Column style={styles.filters}>
      <RadioList
        label="Show"
        segmented
        options={queues}
        value={filter.attention}
        onChange={filter.onAttention}
      />
      {!filter.attention && (
        <Row wrap gap="md" align="flex-start">
          <View style={styles.search}>
            <SearchBox
              label="Search"
              {...{ [desk ? "placeholder" : "hint"]: "Number, name, phone, postcode, seal or container" }}
              search={filter.q}
              onSearch={filter.onSearch}
            />
          </View>
          <View style={styles.stage}>
            <Select label="Stage" options={stages} value={filter.status} onChange={filter.onStatus} />
          </View>
        </Row>
      )}
      <LineHeadings />
    </Column>
  );
});

function NothingFound({ q, status, attention, onSearch, onStatus }: DeskFilter): ReactElement {
  if (attention) {
    const message =
      "A missed collection, a passed window, a locked handover or a long silence would show here.";
    return <EmptyState icon={CircleCheck} title="Nothing needs attention" message={message} />;
  }
  if (!q && !status) {
    return (
      <EmptyState
        icon={Package}
        title="No shipments yet"
        message="Bookings show here as customers make them."
      />
    );
  }
  const clear = (): void => {
    onSearch("");
    onStatus(undefined);
  };
  return (
    <EmptyState
      icon={SearchX}
      tone="secondary"
      title="No shipment matches"
      message="Try fewer words, or another stage."
    >
      <Button label="Show all shipments" variant="secondary" onPress={clear} />
    </EmptyState>
  );
}

interface DeskViewProps {
  filter: DeskFilter;
  shipments: LoadableList<DeskRow>;
  attention: LoadableList<DeskRow>;
  liveState: Liveness;
  onOpen: (id: string) => void;
}

export function DeskView({ filter, shipments, attention, liveState, onOpen }: DeskViewProps): ReactElement {
  const now = useNow();
  const place = useIsDesk() ? "pinned" : "header";
  return (
    <ListScreen
      title="Shipments"
      right={<LiveBadge state={liveState} />}
      width="wide"
      dense
      {...{ [place]: <Filters {...filter} /> }}
      query={filter.attention ? attention : shipments}
      keyOf={({ id }) => id}
      renderItem={(row) => <ShipmentLine row={row} now={now} onOpen={onOpen} />}
      empty={<NothingFound {...filter} />}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.xs },
  search: { flexGrow: 4, flexBasis: 260 },
  stage: { flexGrow: 1, flexBasis: 220 },
});
