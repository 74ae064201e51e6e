import type { Shipment } from "@ips/shared/contracts/shipments";
import { showDay } from "@ips/shared/date-wording";
import { showMoney } from "@ips/shared/money";
import { moveFor } from "@ips/shared/stages";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { ConfirmDialog } from "../ConfirmDialog";
import { Fact } from "../Fact";

interface BookingCardProps {
  shipment: Shipment;
  onCancel: () => Promise<unknown>;
}

export function BookingCard({ shipment, onCancel }: BookingCardProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const facts = {
    "Collection date": shipment.collectionDate ? showDay(shipment.collectionDate) : "To be arranged",
    "Collection address": `${shipment.collectionAddress}, ${shipment.collectionPostcode}`,
    ...(shipment.vessel && { Vessel: shipment.vessel }),
    Total: showMoney(shipment.total, shipment.currency),
  };
  return (
    <Card title="Booking">
      {Object.entries(facts).map(([label, value]) => (
        <Fact key={label} label={label} value={value} />
      ))}
      {moveFor(shipment.status, "customer", "cancel") && (
        <Button label="Cancel booking" variant="danger" needsConnection onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmDialog
          title={`Cancel ${shipment.number}?`}
          message="Nothing will be collected. This cannot be undone."
          confirmLabel="Yes, cancel it"
          danger
          onConfirm={onCancel}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
