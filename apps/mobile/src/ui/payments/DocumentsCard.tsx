import type { ShipmentDocument } from "@ips/shared/contracts/files";
import type { Shipment } from "@ips/shared/contracts/shipments";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Card } from "../Card";
import type { OpenFile } from "../files/Picture";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { showToast } from "../toast";
import { useAttempt } from "../use-attempt";

const names = { invoice: "Invoice", delivery_note: "Delivery note" };

export interface DocumentsProps {
  shipment: Shipment;
  onView: OpenFile;
  onDownload: (fileKey: string, title: string) => Promise<boolean>;
}

function DocumentRow({
  kind,
  fileKey,
  shipment,
  onView,
  onDownload,
}: DocumentsProps & ShipmentDocument): ReactElement {
  const viewing = useAttempt();
  const saving = useAttempt();
  const name = names[kind];
  const title = `${name} ${shipment.number}`;
  const download = async (): Promise<void> => {
    if (await onDownload(fileKey, title)) showToast(`${name} saved`);
  };
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text variant="strong">{`${name} (PDF)`}</Text>
        <Row wrap style={styles.actions}>
          <Button
            label="View"
            aria-label={`View ${name.toLowerCase()}`}
            icon={Eye}
            variant="secondary"
            compact
            busy={viewing.busy}
            onPress={() => viewing.attempt(() => onView(fileKey, title))}
          />
          <Button
            label="Download"
            aria-label={`Download ${name.toLowerCase()}`}
            icon={Download}
            variant="secondary"
            compact
            busy={saving.busy}
            onPress={() => saving.attempt(download)}
          />
        </Row>
      </Row>
      <Callout kind="error" message={viewing.failure ?? saving.failure} />
    </Column>
  );
}

export function DocumentsCard(props: DocumentsProps): ReactElement | null {
  const { status, documents } = props.shipment;
  const pending = status === "pending_confirmation";
  if (!pending && documents.length === 0) return null;
  return (
    <Card title="Documents">
      {pending && <Text tone="secondary">The invoice appears here once the booking is confirmed.</Text>}
      {documents.map((document) => (
        <DocumentRow key={document.fileKey} {...document} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexShrink: 1 } });
