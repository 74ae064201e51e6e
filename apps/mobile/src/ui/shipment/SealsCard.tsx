import type { Seal, Shipment } from "@ips/shared/contracts/shipments";
import { showMoment } from "@ips/shared/date-wording";
import { isActive, UNCOLLECTED_STATUSES } from "@ips/shared/stages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import type { ReactElement, ReactNode } from "react";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { Text } from "../Text";

interface SealsCardProps {
  shipment: Shipment;
  /** The office's buttons: one beside each seal, and one under them all. */
  actionFor?: (seal: Seal) => ReactNode;
  children?: ReactNode;
}

export function SealsCard({ shipment, actionFor, children }: SealsCardProps): ReactElement | null {
  const { seals, sealRequested, status } = shipment;
  if (seals.length === 0 && !(sealRequested && isActive(status)) && !children) return null;
  return (
    <Card title="Seals">
      {seals.length === 0 && (
        <Text tone="secondary">
          {sealRequested && UNCOLLECTED_STATUSES.includes(status)
            ? "Metal seals were asked for. Their codes are recorded at collection."
            : "No seal has been recorded."}
        </Text>
      )}
      {seals.map((seal) => {
        const { id, code, recordedAt, voidedAt, voidNote } = seal;
        return (
          <ListRow
            key={id}
            icon={voidedAt ? ShieldOff : ShieldCheck}
            title={code}
            right={actionFor?.(seal)}
            detail={
              voidedAt
                ? [`Voided ${showMoment(new Date(voidedAt))}`, voidNote].filter(Boolean).join(" · ")
                : `Recorded ${showMoment(new Date(recordedAt))}`
            }
          />
        );
      })}
      {children}
    </Card>
  );
}
