import type { Page } from "@ips/shared/contracts/common";
import type { BulkMove, BulkResult, StageMove } from "@ips/shared/contracts/moves";
import type { Dashboard } from "@ips/shared/contracts/office";
import type {
  AttentionRow,
  CollectionDateChange,
  Confirmation,
  RecipientCorrection,
  Seal,
  Shipment,
} from "@ips/shared/contracts/shipments";
import type { Notice, NoticeInput, WindowInput } from "@ips/shared/contracts/timeline";
import { http } from "./http";
import { shipmentPath } from "./shipment-reads";

export const deskApi = {
  dashboard: (signal: AbortSignal): Promise<Dashboard> => http.get("/dashboard", { signal }),
  attention: (cursor: string | undefined, signal: AbortSignal): Promise<Page<AttentionRow>> =>
    http.get("/shipments/attention", { query: { cursor }, signal }),
  moveMany: (move: BulkMove): Promise<BulkResult> => http.post("/shipments/bulk-stage", move),
  confirm: (id: string, body: Confirmation): Promise<Shipment> =>
    http.post(`${shipmentPath(id)}/confirm`, body),
  reject: (id: string, reason: string): Promise<Shipment> =>
    http.post(`${shipmentPath(id)}/reject`, { reason }),
  cancel: (id: string, reason: string): Promise<Shipment> =>
    http.post(`${shipmentPath(id)}/cancel`, { reason }),
  move: (id: string, move: StageMove): Promise<Shipment> => http.post(`${shipmentPath(id)}/stage`, move),
  setWindow: (id: string, body: WindowInput): Promise<Shipment> =>
    http.put(`${shipmentPath(id)}/window`, body),
  changeCollectionDate: (id: string, body: CollectionDateChange): Promise<Shipment> =>
    http.post(`${shipmentPath(id)}/collection-date`, body),
  correctRecipient: (id: string, recipientId: string, body: RecipientCorrection): Promise<Shipment> =>
    http.patch(`${shipmentPath(id)}/recipients/${recipientId}`, body),
  recordSeal: (id: string, code: string): Promise<Seal> => http.post(`${shipmentPath(id)}/seals`, { code }),
  voidSeal: (id: string, sealId: string, note: string): Promise<Seal> =>
    http.post(`${shipmentPath(id)}/seals/${sealId}/void`, { note }),
  postNotice: (id: string, notice: NoticeInput): Promise<Notice> =>
    http.post(`${shipmentPath(id)}/notices`, notice),
  withdrawNotice: (noticeId: string): Promise<Notice> => http.post(`/notices/${noticeId}/withdraw`),
};
