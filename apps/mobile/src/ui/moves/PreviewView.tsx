import type { BulkMove, BulkResult, Chosen, Skipped } from "@ips/shared/contracts/moves";
import { showMoment } from "@ips/shared/date-wording";
import { counted } from "@ips/shared/goods";
import { STATUS_NAMES } from "@ips/shared/stages";
import { space } from "@ips/shared/tokens";
import PackageOpen from "lucide-react-native/icons/package-open";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Card } from "../Card";
import { SkippedLine, TickLine } from "../desk/lines";
import { useIdSet } from "../desk/use-id-set";
import { EmptyState } from "../EmptyState";
import { Checkbox } from "../form/Checkbox";
import { RadioList } from "../form/Choice";
import { Select } from "../form/Select";
import { Column } from "../Layout";
import { atHand } from "../Loaded";
import { ListScreen } from "../Screen";
import { Text } from "../Text";
import { useAttempt } from "../use-attempt";

interface PreviewViewProps {
  move: BulkMove;
  preview: BulkResult;
  /** The container or route, in words. */
  source: string | undefined;
  onMove: (move: BulkMove) => Promise<BulkResult>;
  onMoved: (outcome: BulkResult) => void;
  onBack: () => void;
}

const inCity = <Row extends Chosen | Skipped>(rows: Row[], city: string | undefined): Row[] =>
  city ? rows.filter(({ cities }) => cities?.includes(city)) : rows;

export function PreviewView({
  move,
  preview,
  source,
  onMove,
  onMoved,
  onBack,
}: PreviewViewProps): ReactElement {
  const [{ city, rows }, setShown] = useState<{ city?: string; rows: BulkResult }>({ rows: preview });
  const [showStaying, setShowStaying] = useState(preview.moved.length === 0);
  const { busy, failure, attempt } = useAttempt();
  const unticked = useIdSet();
  const cities = useMemo(
    () => [...new Set(preview.moved.flatMap((row) => row.cities ?? []))].sort(),
    [preview],
  );
  const { to, at, note } = move;
  // Recipients go out city by city, so a shipment to two cities may go out in part.
  const byRecipient = to === "out_for_delivery";
  const moving = inCity(rows.moved, city);
  const staying = inCity(rows.skipped, city);
  const listed = moving.map(({ id }) => id);
  const shipmentIds = listed.filter((id) => !unticked.ids.has(id));

  const chooseCity = (chosen: string | undefined): Promise<void> =>
    attempt(async () => {
      const narrowed = chosen && byRecipient && (await onMove({ ...move, city: chosen, preview: true }));
      setShown({ city: chosen, rows: narrowed || preview });
    });
  const confirm = (): Promise<void> =>
    attempt(() => onMove({ to, at, note, shipmentIds, city: byRecipient ? city : undefined }).then(onMoved));

  return (
    <ListScreen<Chosen | Skipped>
      title="Preview"
      back={onBack}
      dense
      header={
        <Column style={styles.top}>
          <Card tone="green" style={styles.summary}>
            <Text variant="control">{`Move to "${STATUS_NAMES[to]}"`}</Text>
            <Text>
              {[source, at ? showMoment(new Date(at)) : "Just now", note].filter(Boolean).join(" · ")}
            </Text>
            <Text variant="caption" tone="green">
              Nothing has moved yet. A move cannot be undone.
            </Text>
          </Card>
          {cities.length > 1 && (
            <Select
              label="City"
              options={[
                { value: undefined, label: "Every city" },
                ...cities.map((name) => ({ value: name, label: name })),
              ]}
              hint={city && byRecipient ? `Only the recipients in ${city} go out.` : undefined}
              value={city}
              onChange={chooseCity}
            />
          )}
          <RadioList
            label="Show"
            segmented
            options={[
              { value: false, label: `Can move: ${moving.length}` },
              { value: true, label: `Cannot: ${staying.length}` },
            ]}
            value={showStaying}
            onChange={setShowStaying}
          />
          {!showStaying && moving.length > 1 && (
            <Checkbox
              label="Tick all"
              value={shipmentIds.length === listed.length}
              onChange={(all) => unticked.setAll(listed, !all)}
            />
          )}
        </Column>
      }
      query={atHand(showStaying ? staying : moving)}
      keyOf={({ id }) => String(id)}
      renderItem={(row) =>
        "reason" in row ? (
          <SkippedLine skipped={row} />
        ) : (
          <TickLine
            id={row.id}
            number={row.number}
            detail={row.cities?.join(", ")}
            ticked={!unticked.ids.has(row.id)}
            onToggle={unticked.toggle}
          />
        )
      }
      empty={
        <EmptyState
          icon={PackageOpen}
          tone="secondary"
          title={
            moving.length + staying.length === 0
              ? "There are no shipments in it"
              : showStaying
                ? "They can all move"
                : "None can move"
          }
        />
      }
      footer={
        <>
          <Callout kind="error" message={failure} />
          <Button
            label={`Move ${counted(shipmentIds.length, "shipment")}`}
            needsConnection
            busy={busy}
            disabled={shipmentIds.length === 0}
            onPress={confirm}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  summary: { gap: space.xs },
});
