import type { AttentionReason, ShipmentRow } from "@ips/shared/contracts/shipments";
import { describeGoods } from "@ips/shared/goods";
import { RULES } from "@ips/shared/rules";
import { color, space } from "@ips/shared/tokens";
import { deliveredSoFar, describeLateness, describeWhen } from "@ips/shared/wording/summary";
import { deviceReader } from "@ips/shared/wording/tracked";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { Column, Row, useIsDesk } from "../Layout";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { StageChip } from "../tracking/StageChip";

export type DeskRow = ShipmentRow & { reasons?: AttentionReason[] };

const reasonNames: Record<AttentionReason, string> = {
  locked: "Handover locked",
  missed_collection: "Collection missed",
  window_passed: "Window passed",
  no_news: `No news for ${RULES.quietDays} days`,
};

const columns = StyleSheet.create({
  Shipment: { flex: 4, minWidth: 96 },
  Sender: { flex: 5 },
  "Going to": { flex: 5 },
  Stage: { flex: 6 },
  Dates: { flex: 6 },
});

/** The table's headings. A phone gets none, since its rows are stacked. */
export function LineHeadings({ withAction }: { withAction?: boolean }): ReactElement | null {
  if (!useIsDesk()) return null;
  return (
    <Row aria-hidden style={styles.headings}>
      {Object.entries(columns).map(([name, column]) => (
        <Text key={name} variant="captionStrong" tone="secondary" style={column}>
          {name}
        </Text>
      ))}
      {withAction && <View style={styles.action} />}
    </Row>
  );
}

function Cell({
  column,
  main,
  under,
}: {
  column: keyof typeof columns;
  main: string;
  under?: string | null;
}): ReactElement {
  return (
    <View style={columns[column]}>
      <Text variant={column === "Shipment" ? "strong" : "body"} numberOfLines={1}>
        {main}
      </Text>
      {under ? (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {under}
        </Text>
      ) : null}
    </View>
  );
}

interface ShipmentLineProps {
  row: DeskRow;
  now: Date;
  onOpen: (id: string) => void;
  /** Adds a Transfer button. Null keeps its place, in a table where other rows have one. */
  onMove?: ((row: ShipmentRow) => void) | null;
}

export const ShipmentLine = memo(function ShipmentLine({
  row,
  now,
  onOpen,
  onMove,
}: ShipmentLineProps): ReactElement {
  const desk = useIsDesk();
  const when = describeWhen(row, deviceReader(now)) ?? "";
  const dates = [
    when.charAt(0).toUpperCase() + when.slice(1),
    deliveredSoFar(row.deliveredCount, row.recipientCount),
  ]
    .filter(Boolean)
    .join(" · ");
  const warnings = (row.reasons?.map((reason) => reasonNames[reason]) ?? [describeLateness(row, now)]).map(
    (warning) => warning && <Chip key={warning} label={warning} tone="notice" />,
  );
  const stage = <StageChip status={row.status} depotOnly={row.depotOnly} />;
  const cities = row.destinations.join(", ");
  return (
    <Row style={[styles.line, desk && styles.inset]}>
      <Touch role="link" onPress={() => onOpen(row.id)} style={[styles.link, desk && styles.across]}>
        {desk ? (
          <>
            <Cell column="Shipment" main={row.number} under={row.containerNumber} />
            <Cell column="Sender" main={row.customerName ?? ""} under={row.collectionPostcode} />
            <Cell column="Going to" main={cities} under={describeGoods(row.goods)} />
            <View style={columns.Stage}>{stage}</View>
            <Column gap="xs" style={columns.Dates}>
              <Text>{dates}</Text>
              {warnings}
            </Column>
          </>
        ) : (
          <>
            <Row spread wrap>
              <Text variant="strong">{row.number}</Text>
              {stage}
            </Row>
            <Text>{`${row.customerName} · to ${cities}`}</Text>
            <Text variant="caption" tone="secondary">
              {[describeGoods(row.goods), dates, row.containerNumber].filter(Boolean).join(" · ")}
            </Text>
            {warnings}
          </>
        )}
      </Touch>
      {onMove !== undefined && (
        <View style={desk && styles.action}>
          {onMove && (
            <Button
              label="Transfer"
              compact
              aria-label={`Transfer ${row.number}`}
              variant="quiet"
              onPress={() => onMove(row)}
            />
          )}
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  headings: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: space.sm,
    backgroundColor: color.sunken,
  },
  line: { borderBottomWidth: 1, borderBottomColor: color.line },
  inset: { paddingHorizontal: space.md },
  link: { flex: 1, minHeight: 56, gap: space.xs, paddingVertical: space.md },
  across: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.sm },
  action: { minWidth: 84 },
});
