import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import { space } from "@ips/shared/tokens";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { ShipmentCard } from "../tracking/ShipmentCard";
import type { Line } from "./lines";

interface CardLineProps {
  line: Line;
  columns: number;
  /** For each shipment, the version at which it was last opened. */
  seenVersions: Record<string, number>;
  now: Date;
  onOpen: (id: string) => void;
}

const isNew = ({ id, version }: ShipmentRow, { seenVersions }: CardLineProps): boolean =>
  version > (seenVersions[id] ?? Infinity);

/** Lines are arranged afresh at each change, so they are compared by what they draw. */
function drawsTheSame(a: CardLineProps, b: CardLineProps): boolean {
  const drawn = (props: CardLineProps): unknown[] => {
    const { line, columns, now, onOpen } = props;
    return [
      line.heading,
      line.rows.length,
      columns,
      now,
      onOpen,
      ...line.rows.flatMap((row) => [row, isNew(row, props)]),
    ];
  };
  const after = drawn(b);
  return drawn(a).every((part, index) => part === after[index]);
}

export const CardLine = memo(function CardLine(props: CardLineProps): ReactElement {
  const { line, columns, now, onOpen } = props;
  return (
    <Column>
      {line.heading ? (
        <Text variant="heading" style={styles.heading}>
          {line.heading}
        </Text>
      ) : null}
      <Row gap="md" align="stretch">
        {line.rows.map((row) => (
          <Column key={row.id} grow>
            <ShipmentCard row={row} now={now} isNew={isNew(row, props)} onOpen={onOpen} />
          </Column>
        ))}
        {line.rows.length < columns && <Column grow />}
      </Row>
    </Column>
  );
}, drawsTheSame);

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
