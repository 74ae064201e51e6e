import type { Shipment, ShipmentRecipient } from "../contracts/shipments";
import { describeGoods } from "../goods";
import type { Status } from "../stages";
import { describeHeadline } from "./summary";
import type { Reader, TrackedRecipient } from "./tracked";

/** Recipients are sent out and served one by one, so each may be a stage behind or ahead of the shipment. */
export function recipientStatus(status: Status, recipient: TrackedRecipient): Status {
  if (recipient.deliveredAt) return "delivered";
  return status === "out_for_delivery" && !recipient.outForDeliveryAt ? "arrived_zimbabwe" : status;
}

/** A message that makes sense to someone who cannot afford to open its link. */
export function shareMessage(
  shipment: Shipment,
  recipient: ShipmentRecipient,
  { url, withCode }: { url: string; withCode: boolean },
  reader: Reader,
): string {
  const { depotPickup, deliveredAt, deliveryCode } = recipient;
  const status = recipientStatus(shipment.status, recipient);
  const theirs = { ...shipment, status, deliveredAt, depotOnly: depotPickup, recipients: [recipient] };
  const { caption, title } = describeHeadline(theirs, reader, recipient.city);
  const giveTo = depotPickup ? "at the depot" : "to the driver";
  return [
    `Shipment ${shipment.number} for ${recipient.name}: ${describeGoods(recipient.items)}.`,
    `${caption}: ${title}.`,
    depotPickup && !recipient.outForDeliveryAt && `Once it is ready, collect it from ${recipient.depotName}.`,
    withCode &&
      deliveryCode &&
      `Your delivery code is ${deliveryCode}. Give it only ${giveTo}, once you have your goods.`,
    `Follow it here: ${url}`,
  ]
    .filter(Boolean)
    .join("\n");
}
