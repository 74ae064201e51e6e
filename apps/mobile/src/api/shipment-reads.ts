import type { Page } from "@ips/shared/contracts/common";
import type { Shipment, ShipmentQuery, ShipmentRow } from "@ips/shared/contracts/shipments";
import type { HttpClient } from "./client";

export interface ShipmentReads {
  page: (query: ShipmentQuery) => Promise<Page<ShipmentRow>>;
  detail: (id: string) => Promise<Shipment>;
}

export const shipmentPath = (id: string): string => `/shipments/${encodeURIComponent(id)}`;

export const shipmentReads = (client: HttpClient): ShipmentReads => ({
  page: (query) => client.get("/shipments", { query }),
  detail: (id) => client.get(shipmentPath(id)),
});
