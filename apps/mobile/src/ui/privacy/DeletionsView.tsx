import type { DeletionRequest } from "@ips/shared/contracts/accounts";
import { dayOf, showDayAndYear } from "@ips/shared/date-wording";
import { counted } from "@ips/shared/goods";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { ConfirmDialog } from "../ConfirmDialog";
import { EmptyState } from "../EmptyState";
import { Column, Row } from "../Layout";
import type { LoadableList } from "../Loaded";
import { ListScreen } from "../Screen";
import { Text } from "../Text";
import { showToast } from "../toast";

function RequestCard({
  request,
  onDelete,
}: {
  request: DeletionRequest;
  onDelete: () => void;
}): ReactElement {
  const { name, email, phone, deletionRequestedAt, activeShipments } = request;
  return (
    <Card title={name}>
      <Row spread wrap gap="md">
        <Column gap="none" style={styles.details}>
          <Text>{[email, phone].filter(Boolean).join(" · ")}</Text>
          {deletionRequestedAt ? (
            <Text tone="secondary">Asked on {showDayAndYear(dayOf(new Date(deletionRequestedAt)))}</Text>
          ) : null}
        </Column>
        {activeShipments > 0 ? (
          <Chip tone="notice" label={`Waiting for ${counted(activeShipments, "active shipment")}`} />
        ) : (
          <Button
            label="Delete their data"
            icon={UserX}
            variant="danger"
            compact
            needsConnection
            onPress={onDelete}
          />
        )}
      </Row>
    </Card>
  );
}

interface DeletionsViewProps {
  requests: LoadableList<DeletionRequest>;
  onComplete: (userId: string) => Promise<unknown>;
}

export function DeletionsView({ requests, onComplete }: DeletionsViewProps): ReactElement {
  const [chosen, setChosen] = useState<DeletionRequest>();
  return (
    <ListScreen
      title="Deletion requests"
      query={requests}
      keyOf={({ id }) => id}
      renderItem={(request) => <RequestCard request={request} onDelete={() => setChosen(request)} />}
      empty={
        <EmptyState
          icon={UserX}
          title="No requests"
          message="When someone asks from their Profile to have their data deleted, they appear here."
        />
      }
    >
      {chosen && (
        <ConfirmDialog
          title={`Delete ${chosen.name}'s data?`}
          message="They are signed out everywhere. Their details, recipients, files, invoices and messages are deleted. Shipment numbers, dates and totals stay. This cannot be undone."
          confirmLabel="Delete for good"
          danger
          onConfirm={() => onComplete(chosen.id).then(() => showToast("Data deleted"))}
          onClose={() => setChosen(undefined)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ details: { maxWidth: "100%" } });
