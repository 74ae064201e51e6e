import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import { showAge } from "@ips/shared/date-wording";
import { describeGoods } from "@ips/shared/goods";
import { isActive } from "@ips/shared/stages";
import { space } from "@ips/shared/tokens";
import { cardTitle, deliveredSoFar, describeLateness } from "@ips/shared/wording/summary";
import { deviceReader } from "@ips/shared/wording/tracked";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { IconDisc } from "../Icon";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { NewMark } from "./NewMark";
import { Phrases } from "./Phrases";
import { stageLooks } from "./stage-looks";
import { StageChip } from "./StageChip";
import { StageProgress } from "./StageProgress";

interface ShipmentCardProps {
  row: ShipmentRow;
  now: Date;
  /** It has changed since it was last opened. */
  isNew?: boolean;
  onOpen: (id: string) => void;
}

function Remark({ row, now }: Pick<ShipmentCardProps, "row" | "now">): ReactElement | null {
  if (!isActive(row.status)) return null;
  const partly = deliveredSoFar(row.deliveredCount, row.recipientCount);
  const lateness = describeLateness(row, now);
  if (lateness && !partly) return <Chip label={lateness} tone="notice" />;
  return (
    <Text variant="caption" tone="secondary">
      {partly ?? `Updated ${showAge(new Date(row.updatedAt), now)}`}
    </Text>
  );
}

export const ShipmentCard = memo(function ShipmentCard(props: ShipmentCardProps): ReactElement {
  const { row, now, isNew, onOpen } = props;
  const { icon, tone } = stageLooks[row.status];
  return (
    <Card onPress={() => onOpen(row.id)} style={styles.card}>
      <Row gap="md">
        <IconDisc icon={icon} tone={tone} />
        <Column gap="none" grow>
          <Phrases variant="strong" text={cardTitle(row, deviceReader(now))} after=" · " />
          <Text variant="caption" tone="secondary">
            {row.number} · {describeGoods(row.goods)}
          </Text>
        </Column>
      </Row>
      <StageProgress status={row.status} />
      <Row spread wrap>
        <StageChip status={row.status} depotOnly={row.depotOnly} />
        <Remark row={row} now={now} />
      </Row>
      {isNew && (
        <View style={styles.corner}>
          <NewMark />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // Cards side by side are of one height.
  card: { flexGrow: 1, justifyContent: "space-between" },
  corner: { position: "absolute", top: -space.xs, right: space.lg },
});
