import type { StageMove } from "@ips/shared/contracts/moves";
import type {
  CollectionDateChange,
  Confirmation,
  RecipientCorrection,
  Shipment,
} from "@ips/shared/contracts/shipments";
import type { NoticeInput, WindowInput } from "@ips/shared/contracts/timeline";
import { deskApi } from "../api/desk";
import { keepShipment, shipmentKey } from "./shipments";
import { useWrites } from "./use-write";

type Done = Promise<unknown>;

interface ShipmentCalls {
  onConfirm: (confirmation: Confirmation) => Done;
  onReject: (reason: string) => Done;
  onCancel: (reason: string) => Done;
  onMove: (move: StageMove) => Done;
  onSetWindow: (input: WindowInput) => Done;
  onChangeDate: (change: CollectionDateChange) => Done;
  onCorrect: (recipientId: string, correction: RecipientCorrection) => Done;
  onRecordSeal: (code: string) => Done;
  onVoidSeal: (sealId: string, note: string) => Done;
  onPostNotice: (notice: NoticeInput) => Done;
  onWithdrawNotice: (noticeId: string) => Done;
}

/** Everything that staff can do to one shipment. */
export function useShipmentCalls(id: string): ShipmentCalls {
  const write = useWrites([shipmentKey(id)]);
  const change = (send: () => Promise<Shipment>): Done => write(() => send().then(keepShipment));
  return {
    onConfirm: (confirmation) => change(() => deskApi.confirm(id, confirmation)),
    onReject: (reason) => change(() => deskApi.reject(id, reason)),
    onCancel: (reason) => change(() => deskApi.cancel(id, reason)),
    onMove: (move) => change(() => deskApi.move(id, move)),
    onSetWindow: (input) => change(() => deskApi.setWindow(id, input)),
    onChangeDate: (dates) => change(() => deskApi.changeCollectionDate(id, dates)),
    onCorrect: (recipientId, correction) =>
      change(() => deskApi.correctRecipient(id, recipientId, correction)),
    onRecordSeal: (code) => write(() => deskApi.recordSeal(id, code)),
    onVoidSeal: (sealId, note) => write(() => deskApi.voidSeal(id, sealId, note)),
    onPostNotice: (notice) => write(() => deskApi.postNotice(id, notice)),
    onWithdrawNotice: (noticeId) => write(() => deskApi.withdrawNotice(noticeId)),
  };
}
