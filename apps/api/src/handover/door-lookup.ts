import type { DoorView } from "@ips/shared/contracts/handover";
import type { Shipment } from "@ips/shared/contracts/shipments";
import { totalGoods } from "@ips/shared/goods";
import { readShipmentNumber } from "@ips/shared/shipment-numbers";
import { moveFor } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { ShipmentReader } from "../shipments/shipment-reader";
import { detailsOf } from "../shipments/shipment-recipients";
import { shipments } from "../shipments/shipments.tables";

function toDoorView(shipment: Shipment): DoorView {
  const { id, number, status, sealRequested } = shipment;
  const next = moveFor(status, "agent", "handover")?.to;
  const sender = next === "collected" ? shipment.desk?.customer : undefined;
  const waiting = shipment.recipients.filter(
    (one) => next === "delivered" && one.outForDeliveryAt && !one.deliveredAt,
  );
  return {
    id,
    number,
    status,
    due: next ? (next === "collected" ? "collection" : "delivery") : null,
    lockedUntil: shipment.handoverLockedUntil,
    sealRequested,
    seals: shipment.seals.filter(({ voidedAt }) => next && !voidedAt).map(({ code }) => code),
    collection: sender
      ? {
          name: sender.name,
          phone: sender.phone,
          address: shipment.collectionAddress,
          postcode: shipment.collectionPostcode,
          date: shipment.collectionDate,
          items: shipment.goods,
        }
      : null,
    recipients: waiting.map((recipient) => ({
      ...detailsOf(recipient),
      recipientId: recipient.recipientId,
      items: totalGoods(recipient.items),
    })),
  };
}

@Injectable()
export class DoorLookup {
  constructor(
    private readonly database: Database,
    private readonly reader: ShipmentReader,
  ) {}

  /** `typed` is a shipment number or what a QR code holds. */
  async find(typed: string): Promise<DoorView> {
    const number = readShipmentNumber(typed);
    const [found] = await this.database.orm
      .select({ id: shipments.id })
      .from(shipments)
      .where(number ? eq(shipments.number, number) : eq(shipments.qrToken, typed));
    if (!found)
      throw new Refusal(
        404,
        "not_found",
        "No shipment has that number or QR code. A number looks like ZW-48213.",
      );
    return toDoorView(await this.reader.forOffice(found.id));
  }
}
