import type { Shipment } from "@ips/shared/contracts/shipments";
import type { ReactElement } from "react";
import { DocumentsCard, type DocumentsProps } from "./DocumentsCard";
import { PaymentCard, type PaymentProps } from "./PaymentCard";

type ShipmentPapersProps = Omit<PaymentProps & DocumentsProps, "shipment"> & {
  shipment: Shipment | undefined;
};

export function ShipmentPapers({ shipment, ...rest }: ShipmentPapersProps): ReactElement | null {
  if (!shipment) return null;
  return (
    <>
      <PaymentCard shipment={shipment} {...rest} />
      <DocumentsCard shipment={shipment} {...rest} />
    </>
  );
}
