import type { RecipientDetails } from "@ips/shared/contracts/recipients";
import { folded } from "@ips/shared/typed-text";
import { and, eq } from "drizzle-orm";
import type { Executor } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { type ShipmentRecipientRow, shipmentRecipients, type shipments } from "./shipments.tables";

type ShipmentColumns = typeof shipments.$inferSelect;

export function recipientsOf(executor: Executor, shipmentId: string): Promise<ShipmentRecipientRow[]> {
  return executor
    .select()
    .from(shipmentRecipients)
    .where(eq(shipmentRecipients.shipmentId, shipmentId))
    .orderBy(shipmentRecipients.position);
}

export function pickRecipient<Row extends { recipientId: string }>(
  recipients: readonly Row[],
  recipientId: string,
): Row {
  const recipient = recipients.find((row) => row.recipientId === recipientId);
  if (!recipient) throw Refusal.notFound("recipient on this shipment");
  return recipient;
}

export function requireUndelivered({ deliveredAt }: ShipmentRecipientRow): void {
  if (deliveredAt) throw Refusal.conflict("already_delivered", "This recipient already has their goods.");
}

export async function requireRecipients(
  executor: Executor,
  shipmentId: string,
  recipientIds: string[],
): Promise<void> {
  const recipients = await recipientsOf(executor, shipmentId);
  for (const recipientId of recipientIds) pickRecipient(recipients, recipientId);
}

export async function changeRecipient(
  executor: Executor,
  { shipmentId, recipientId }: ShipmentRecipientRow,
  values: Partial<ShipmentRecipientRow>,
): Promise<void> {
  await executor
    .update(shipmentRecipients)
    .set(values)
    .where(
      and(eq(shipmentRecipients.shipmentId, shipmentId), eq(shipmentRecipients.recipientId, recipientId)),
    );
}

export function detailsOf({
  name,
  phone,
  city,
  addressLine,
  depotPickup,
  depotName,
}: RecipientDetails): RecipientDetails {
  return { name, phone, city, addressLine, depotPickup, depotName };
}

/** The columns of `shipments` that repeat its recipients for lists and searches. */
export function summariseRecipients(
  { number, collectionPostcode }: Pick<ShipmentColumns, "number" | "collectionPostcode">,
  recipients: readonly RecipientDetails[],
): Pick<ShipmentColumns, "destinations" | "recipientCount" | "depotOnly" | "searchText"> {
  return {
    destinations: [...new Set(recipients.map(({ city }) => city))],
    recipientCount: recipients.length,
    depotOnly: recipients.every(({ depotPickup }) => depotPickup),
    searchText: [number, collectionPostcode, ...recipients.flatMap(({ name, phone }) => [name, phone])]
      .map(folded)
      .join(" "),
  };
}
