import { and, eq, isNotNull, sql } from "drizzle-orm";
import { passwordResets } from "../accounts/accounts.tables";
import type { Tx } from "../adapters/database/database";
import { chatMessages } from "../assistant/assistant.tables";
import { documents } from "../documents/documents.tables";
import { files } from "../files/files.tables";
import { seals } from "../handover/handover.tables";
import { links } from "../links/links.tables";
import { paymentProofs } from "../payments/payments.tables";
import { quotes } from "../quotes/quotes.tables";
import { recipients } from "../recipients/recipients.tables";
import { shipmentItems, shipmentRecipients, shipments } from "../shipments/shipments.tables";
import { amongIds, idsOf } from "../tracking/hold";
import { notices, timelineEntries } from "../tracking/tracking.tables";
import { REMOVED } from "./mentions";

// Each of these gives the ids of the rows that it changed, since a stored answer may repeat them.

export async function blankShipments(tx: Tx, ids: string[]): Promise<string[]> {
  await tx
    .update(shipments)
    .set({
      collectionAddress: REMOVED,
      collectionPostcode: "",
      collectionCode: null,
      qrToken: null,
      destinations: [],
      searchText: sql`lower(replace(${shipments.number}, '-', ''))`,
    })
    .where(amongIds(shipments.id, ids));
  await tx
    .update(shipmentRecipients)
    .set({
      name: REMOVED,
      phone: "",
      city: REMOVED,
      addressLine: REMOVED,
      depotName: sql`case when depot_pickup then ${REMOVED} end`,
      deliveryCode: null,
    })
    .where(amongIds(shipmentRecipients.shipmentId, ids));
  await tx.update(shipmentItems).set({ description: null }).where(amongIds(shipmentItems.shipmentId, ids));
  await tx.update(timelineEntries).set({ text: null }).where(amongIds(timelineEntries.shipmentId, ids));
  // With no row in `documents`, a PDF is never made again.
  for (const table of [links, paymentProofs, documents])
    await tx.delete(table).where(amongIds(table.shipmentId, ids));
  const voided = and(amongIds(seals.shipmentId, ids), isNotNull(seals.voidNote));
  return idsOf([
    ...(await tx.update(seals).set({ voidNote: REMOVED }).where(voided).returning()),
    ...(await tx.update(notices).set({ text: REMOVED }).where(amongIds(notices.shipmentId, ids)).returning()),
  ]);
}

/** Call it after `blankShipments`, which lets go of the files. */
export async function removeBelongings(tx: Tx, userId: string): Promise<string[]> {
  await tx.delete(recipients).where(eq(recipients.ownerId, userId));
  await tx.delete(chatMessages).where(eq(chatMessages.userId, userId));
  await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
  const blanked = await tx
    .update(quotes)
    .set({
      description: REMOVED,
      photoKeys: [],
      postcode: "",
      destinationCity: REMOVED,
      declineReason: null,
      status: sql`case when ${quotes.status} = 'booked' then ${quotes.status} else 'declined' end`,
    })
    .where(eq(quotes.ownerId, userId))
    .returning();
  const deleted = await tx.delete(files).where(eq(files.ownerId, userId)).returning({ id: files.key });
  return idsOf([...blanked, ...deleted]);
}
