import type { Shipment } from "@ips/shared/contracts/shipments";
import { showMoment } from "@ips/shared/date-wording";
import { UNCOLLECTED_STATUSES } from "@ips/shared/stages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { Text } from "../Text";

export function SealsCard({
  shipment: { seals, sealRequested, status },
}: {
  shipment: Shipment;
}): ReactElement | null {
  if (seals.length === 0 && !sealRequested) return null;
  return (
    <Card title="Seals">
      {seals.length === 0 && (
        <Text tone="secondary">
          {UNCOLLECTED_STATUSES.includes(status)
            ? "You asked for metal seals. Their codes are recorded at collection."
            : "No seal has been recorded."}
        </Text>
      )}
      {seals.map(({ id, code, recordedAt, voidedAt, voidNote }) => (
        <ListRow
          key={id}
          icon={voidedAt ? ShieldOff : ShieldCheck}
          title={code}
          detail={
            voidedAt
              ? [`Voided ${showMoment(new Date(voidedAt))}`, voidNote].filter(Boolean).join(" · ")
              : `Recorded ${showMoment(new Date(recordedAt))}`
          }
        />
      ))}
    </Card>
  );
}
