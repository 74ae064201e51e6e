import type { Shipment } from "@ips/shared/contracts/shipments";
import type { NoticeInput, TimelineEntry } from "@ips/shared/contracts/timeline";
import { showMoment } from "@ips/shared/date-wording";
import { isActive } from "@ips/shared/stages";
import { color, space } from "@ips/shared/tokens";
import { describeDispatch, describeEntry } from "@ips/shared/wording/news";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { PostNotice, WithdrawNotice } from "../desk/notices";
import { RadioList } from "../form/Choice";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { Timeline } from "../tracking/Timeline";

export interface NoticeCalls {
  onPostNotice: (notice: NoticeInput) => Promise<unknown>;
  onWithdrawNotice: (noticeId: string) => Promise<unknown>;
}

type HistoryProps = NoticeCalls & { shipment: Shipment };

const views = [
  { value: false, label: "Full history" },
  { value: true, label: "Sender's view" },
];

function describeRecording({ at, recordedAt, by }: TimelineEntry): string {
  const happened = showMoment(new Date(at));
  const recorded = showMoment(new Date(recordedAt));
  return [happened, recorded !== happened && `recorded ${recorded}`, by && `by ${by}`]
    .filter(Boolean)
    .join(" · ");
}

function HistoryEntry({
  entry,
  shipment,
  onWithdrawNotice,
}: HistoryProps & { entry: TimelineEntry }): ReactElement {
  const { title, text, tone } = describeEntry(entry, shipment);
  const { noticeId, withdrawnAt } = entry;
  const sent = shipment.recipients.filter(
    ({ recipientId }) => entry.status && entry.recipientIds?.includes(recipientId),
  );
  const words = [...(entry.status === "out_for_delivery" ? describeDispatch(sent, shipment) : []), text]
    .filter(Boolean)
    .join("\n");
  return (
    <Column role="listitem" gap="none" align="flex-start" style={styles.entry}>
      <Column gap="none" style={styles.words}>
        <Text variant="strong" tone={entry.status ? "green" : tone === "notice" ? tone : "default"}>
          {title}
        </Text>
        {words ? <Text style={withdrawnAt ? styles.withdrawn : null}>{words}</Text> : null}
        <Text variant="caption" tone="secondary">
          {describeRecording(entry)}
        </Text>
        {withdrawnAt && <Chip label={`Withdrawn ${showMoment(new Date(withdrawnAt))}`} tone="secondary" />}
      </Column>
      {noticeId && !withdrawnAt && (
        <WithdrawNotice
          text={text}
          fromContainer={entry.fromContainer}
          onWithdraw={() => onWithdrawNotice(noticeId)}
        />
      )}
    </Column>
  );
}

export function HistoryCard(props: HistoryProps): ReactElement {
  const { shipment, onPostNotice } = props;
  const [asSender, setAsSender] = useState(false);
  return (
    <>
      <Row spread wrap>
        <RadioList label="Show" segmented options={views} value={asSender} onChange={setAsSender} />
        {isActive(shipment.status) && <PostNotice recipients={shipment.recipients} onSave={onPostNotice} />}
      </Row>
      {asSender ? (
        <Timeline shipment={shipment} />
      ) : (
        <Card title="History">
          <View role="list">
            {[...shipment.timeline].reverse().map((entry) => (
              <HistoryEntry key={`${entry.kind}-${entry.version}`} entry={entry} {...props} />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: color.line },
  words: { alignSelf: "stretch" },
  withdrawn: { textDecorationLine: "line-through" },
});
