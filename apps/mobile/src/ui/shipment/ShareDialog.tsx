import type { Link, Shipment, ShipmentRecipient } from "@ips/shared/contracts/shipments";
import { shareMessage } from "@ips/shared/wording/share";
import { deviceReader } from "@ips/shared/wording/tracked";
import { type ReactElement, useState } from "react";
import { Card } from "../Card";
import { ConfirmDialog } from "../ConfirmDialog";
import { Checkbox } from "../form/Checkbox";
import { Text } from "../Text";
import { useNow } from "../use-now";
import { sendLabel, sendMessage } from "./send-message";

interface ShareDialogProps {
  shipment: Shipment;
  recipient: ShipmentRecipient;
  link: Link | undefined;
  onAddLink: (recipientId: string) => Promise<Link>;
  onClose: () => void;
}

export function ShareDialog({
  shipment,
  recipient,
  link,
  onAddLink,
  onClose,
}: ShareDialogProps): ReactElement {
  const [withCode, setWithCode] = useState(false);
  const reader = deviceReader(useNow());
  const messageWith = (url: string): string => shareMessage(shipment, recipient, { url, withCode }, reader);
  const send = async (): Promise<void> => {
    const { url } = link ?? (await onAddLink(recipient.recipientId));
    await sendMessage(messageWith(url));
  };
  return (
    <ConfirmDialog
      title={`Share with ${recipient.name}`}
      message="The link needs no app or account. It shows only their own goods and news."
      confirmLabel={sendLabel}
      needsConnection={!link}
      onConfirm={send}
      onClose={onClose}
    >
      <Card tone="secondary" aria-label="Message">
        <Text selectable>{messageWith(link?.url ?? "(their link)")}</Text>
      </Card>
      {recipient.deliveryCode && !recipient.deliveredAt ? (
        <Checkbox
          label="Include their delivery code"
          hint="Anyone who has the code can take the goods."
          value={withCode}
          onChange={setWithCode}
        />
      ) : null}
    </ConfirmDialog>
  );
}
