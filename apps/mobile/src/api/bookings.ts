import type { Booking, Pricing } from "@ips/shared/contracts/bookings";
import type { Shipment } from "@ips/shared/contracts/shipments";
import { http } from "./http";

export const bookingsApi = {
  price: (booking: Booking): Promise<Pricing> => http.post("/shipments/price", booking),
  book: (booking: Booking): Promise<Shipment> => http.post("/shipments", booking),
};
