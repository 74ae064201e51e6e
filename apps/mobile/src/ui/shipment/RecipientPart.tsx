import type { Link, Shipment, ShipmentRecipient } from "@ips/shared/contracts/shipments";
import { showMoment } from "@ips/shared/date-wording";
import { describeGoods } from "@ips/shared/goods";
import { isActive } from "@ips/shared/stages";
import { recipientStatus } from "@ips/shared/wording/share";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { ConfirmDialog } from "../ConfirmDialog";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { StageChip } from "../tracking/StageChip";
import { ShareDialog } from "./ShareDialog";

export interface LinkCalls {
  onAddLink: (recipientId: string) => Promise<Link>;
  onWithdrawLink: (linkId: string) => Promise<unknown>;
}

interface RecipientPartProps extends LinkCalls {
  shipment: Shipment;
  recipient: ShipmentRecipient;
}

function OwnStage({ shipment, recipient }: Omit<RecipientPartProps, keyof LinkCalls>): ReactElement | null {
  if (recipient.deliveredAt)
    return <Chip label={`Delivered ${showMoment(new Date(recipient.deliveredAt))}`} />;
  if (shipment.status !== "out_for_delivery") return null;
  return <StageChip status={recipientStatus(shipment.status, recipient)} depotOnly={recipient.depotPickup} />;
}

export function RecipientPart({
  shipment,
  recipient,
  onAddLink,
  onWithdrawLink,
}: RecipientPartProps): ReactElement {
  const [dialog, setDialog] = useState<"share" | "withdraw">();
  const close = (): void => setDialog(undefined);
  const { name, city, items, depotPickup } = recipient;
  const links = shipment.links?.filter(({ recipientId }) => recipientId === recipient.recipientId) ?? [];
  const details = [
    depotPickup ? recipient.depotName : recipient.addressLine,
    ...items.map((item) => item.description && `${describeGoods([item])}: ${item.description}`),
  ];
  return (
    <Column role="group" aria-label={name} gap="sm">
      <Row spread wrap align="flex-start">
        <Column gap="none" style={styles.who}>
          <Text variant="strong">
            {name} · {city}
          </Text>
          <Text variant="caption" tone="secondary">
            {describeGoods(items)} · {depotPickup ? "depot collection" : "to the door"}
          </Text>
          <Text variant="caption" tone="secondary">
            {details.filter(Boolean).join("\n")}
          </Text>
        </Column>
        {isActive(shipment.status) && (
          <Button
            label="Share"
            aria-label={`Share with ${name}`}
            icon={Share2}
            variant="secondary"
            compact
            onPress={() => setDialog("share")}
          />
        )}
      </Row>
      {shipment.recipients.length > 1 && <OwnStage shipment={shipment} recipient={recipient} />}
      {links.length > 0 && (
        <Row spread wrap>
          <Text variant="caption" tone="secondary">
            Has a tracking link
          </Text>
          <Button
            label="Withdraw link"
            aria-label={`Withdraw link for ${name}`}
            variant="quiet"
            compact
            needsConnection
            onPress={() => setDialog("withdraw")}
          />
        </Row>
      )}
      {dialog === "share" && (
        <ShareDialog
          shipment={shipment}
          recipient={recipient}
          link={links[0]}
          onAddLink={onAddLink}
          onClose={close}
        />
      )}
      {dialog === "withdraw" && (
        <ConfirmDialog
          title="Withdraw this link?"
          message={`It stops working for ${name}, and for anyone they sent it to. You can share a new one.`}
          confirmLabel="Withdraw link"
          danger
          onConfirm={() => Promise.all(links.map(({ id }) => onWithdrawLink(id)))}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ who: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
