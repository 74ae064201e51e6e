import type { Link, Shipment } from "@ips/shared/contracts/shipments";
import { http } from "./http";
import { shipmentPath } from "./shipment-reads";

export const ownShipmentApi = {
  cancel: (id: string): Promise<Shipment> => http.post(`${shipmentPath(id)}/cancel`),
  addLink: (id: string, recipientId: string): Promise<Link> =>
    http.post(`${shipmentPath(id)}/links`, { recipientId }),
  withdrawLink: (id: string, linkId: string): Promise<void> =>
    http.delete(`${shipmentPath(id)}/links/${linkId}`),
};
