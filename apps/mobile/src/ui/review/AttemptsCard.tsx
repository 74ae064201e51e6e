import type { Shipment } from "@ips/shared/contracts/shipments";
import { showMoment } from "@ips/shared/date-wording";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { ListRow } from "../ListRow";

const kindNames = { collection: "Collection", delivery: "Delivery" };

export function AttemptsCard({ shipment }: { shipment: Shipment }): ReactElement | null {
  const attempts = shipment.desk?.attempts ?? [];
  if (attempts.length === 0) return null;
  return (
    <Card title="Handover attempts">
      {attempts
        .map(({ kind, success, at, by }, place) => (
          <ListRow
            key={place}
            title={kindNames[kind]}
            detail={`${showMoment(new Date(at))} · by ${by}`}
            right={success ? <Chip label="Right code" /> : <Chip label="Wrong code" tone="error" />}
          />
        ))
        .reverse()}
    </Card>
  );
}
