import type { Container, ContainerPatch } from "@ips/shared/contracts/containers";
import type { NoticeInput, WindowInput } from "@ips/shared/contracts/timeline";
import { showDay, showMoment, showRange } from "@ips/shared/date-wording";
import { TOPIC_NAMES } from "@ips/shared/notices";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { PostNotice, WithdrawNotice } from "../desk/notices";
import { WindowButtons } from "../desk/WindowButtons";
import { DialogButton } from "../DialogButton";
import { Fact } from "../Fact";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { ContainerDialog } from "./ContainerDialog";

export interface ContainerCalls {
  onEdit: (patch: ContainerPatch) => Promise<unknown>;
  onSetWindow: (input: WindowInput) => Promise<unknown>;
  onPostNotice: (notice: NoticeInput) => Promise<unknown>;
  onWithdrawNotice: (noticeId: string) => Promise<unknown>;
}

export function ContainerCards({
  container,
  ...calls
}: ContainerCalls & { container: Container }): ReactElement {
  const { vessel, expectedArrival, window, notices } = container;
  return (
    <Row wrap gap="lg" align="flex-start">
      <Card title="Voyage" style={styles.card}>
        <Fact label="Vessel" value={vessel ?? "Not known yet"} />
        <Fact
          label="Expected in Zimbabwe"
          value={expectedArrival ? showDay(expectedArrival) : "Not known yet"}
        />
        {window && <Fact label="Window, set for this container" value={showRange(window, "long")} />}
        <Row wrap>
          <DialogButton label="Edit" icon={Pencil}>
            {(close) => <ContainerDialog container={container} onSave={calls.onEdit} onClose={close} />}
          </DialogButton>
          <WindowButtons set={window} onSave={calls.onSetWindow} />
        </Row>
      </Card>
      <Card title="Notices" style={styles.card}>
        {notices.length === 0 && (
          <Text tone="secondary">None yet. A notice reaches every sender in the container at once.</Text>
        )}
        {notices.map(({ id, kind, text, at, withdrawnAt }) => (
          <Row key={id}>
            <Column gap="none" grow>
              <Text variant="strong">{`${TOPIC_NAMES[kind]} · ${showMoment(new Date(at))}`}</Text>
              <Text tone={withdrawnAt ? "secondary" : "default"}>{text}</Text>
            </Column>
            {withdrawnAt ? (
              <Chip label="Withdrawn" tone="secondary" />
            ) : (
              <WithdrawNotice text={text} fromContainer onWithdraw={() => calls.onWithdrawNotice(id)} />
            )}
          </Row>
        ))}
        <Row wrap>
          <PostNotice onSave={calls.onPostNotice} />
        </Row>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
