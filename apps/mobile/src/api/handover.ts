import type { DoorView, Handover, HandoverDone } from "@ips/shared/contracts/handover";
import { http } from "./http";

export const handoverApi = {
  lookUp: (q: string): Promise<DoorView> => http.get("/shipments/lookup", { query: { q } }),
  handOver: (shipmentId: string, body: Handover, key: string): Promise<HandoverDone> =>
    http.postWithKey(`/shipments/${shipmentId}/handover`, body, key),
};
