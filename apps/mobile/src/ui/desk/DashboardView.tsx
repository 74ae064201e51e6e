import type { Dashboard } from "@ips/shared/contracts/office";
import { space } from "@ips/shared/tokens";
import Inbox from "lucide-react-native/icons/inbox";
import Receipt from "lucide-react-native/icons/receipt";
import Tag from "lucide-react-native/icons/tag";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { type Loadable, type LoadableList, Loaded } from "../Loaded";
import { ListScreen } from "../Screen";
import { SkeletonCards } from "../Skeleton";
import { Text } from "../Text";
import { LiveBadge, type Liveness } from "../tracking/LiveBadge";
import { useNow } from "../use-now";
import { SetUpList } from "./SetUpList";
import { type DeskRow, LineHeadings, ShipmentLine } from "./ShipmentLine";

const queues = [
  {
    key: "needsAttention",
    name: "Needs attention",
    icon: TriangleAlert,
    tone: "notice",
    path: "/office/shipments?queue=attention",
  },
  { key: "openQuotes", name: "Open quotes", icon: Tag, tone: "green", path: "/office/quotes" },
  {
    key: "proofsUnderReview",
    name: "Proofs to review",
    icon: Receipt,
    tone: "green",
    path: "/office/proofs",
  },
  {
    key: "deletionRequests",
    name: "Deletion requests",
    icon: UserX,
    tone: "green",
    path: "/office/deletions",
  },
] as const;

function QueueCounts({ counts, onGo }: { counts: Dashboard; onGo: (path: string) => void }): ReactElement {
  const flexBasis = 130 * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="md" align="stretch">
      {queues.map(({ key, name, icon, path, ...queue }) => {
        const tone = counts[key] > 0 ? queue.tone : "secondary";
        return (
          <Card key={key} tone={tone} onPress={() => onGo(path)} style={[styles.count, { flexBasis }]}>
            <Row spread>
              <Text variant="figure" tabular>
                {counts[key]}
              </Text>
              <Icon icon={icon} tone={tone} />
            </Row>
            <Text variant="strong" tone={tone}>
              {name}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

interface DashboardViewProps {
  dashboard: Loadable<Dashboard>;
  pending: LoadableList<DeskRow>;
  liveState: Liveness;
  onOpen: (id: string) => void;
  onGo: (path: string) => void;
}

export function DashboardView({
  dashboard,
  pending,
  liveState,
  onOpen,
  onGo,
}: DashboardViewProps): ReactElement {
  const now = useNow();
  const waiting = dashboard.data?.pendingBookings;
  return (
    <ListScreen
      title="Dashboard"
      right={<LiveBadge state={liveState} />}
      width="wide"
      dense
      onRefresh={() => Promise.all([dashboard.refetch(), pending.refetch()])}
      header={
        <Column gap="lg" style={styles.top}>
          <Loaded query={dashboard} skeleton={<SkeletonCards count={1} />}>
            {(counts) => (
              <>
                <SetUpList done={counts.setUp} onGo={onGo} />
                <QueueCounts counts={counts} onGo={onGo} />
              </>
            )}
          </Loaded>
          <Row wrap style={styles.top}>
            <Text variant="heading">Pending bookings</Text>
            {waiting ? <Chip label={`${waiting} to review`} /> : null}
          </Row>
          {pending.data?.length ? <LineHeadings /> : null}
        </Column>
      }
      query={pending}
      keyOf={({ id }) => id}
      renderItem={(row) => <ShipmentLine row={row} now={now} onOpen={onOpen} />}
      empty={
        <EmptyState
          icon={Inbox}
          title="No bookings to review"
          message="New ones show here as they come in."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  count: { flexGrow: 1, minWidth: "auto", gap: space.xs },
});
