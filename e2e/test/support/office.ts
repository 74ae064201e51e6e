import { randomInt } from "node:crypto";
import { containerCheckDigit } from "@ips/shared/container-numbers";
import { officeDay, plusDays } from "@ips/shared/days";
import { ITEM_TYPES } from "@ips/shared/goods";
import { JOURNEY, stagesReached, type Status } from "@ips/shared/stages";
import type { Account, Server } from "./server";

export const DOOR = {
  name: "First recipient",
  phone: "077 123 4567",
  city: "Harare",
  addressLine: "1 Sample Road",
};
export const DEPOT = { name: "Second recipient", phone: "071 765 4321", city: "Bulawayo", depotPickup: true };

export const inDays = (count: number) => plusDays(officeDay(new Date()), count);

/** Prices (95.00 an item) and a route over LE, with calls that carry shipments along through the API. */
export async function openOffice(server: Server) {
  const staff = await server.staff();
  const prices = ITEM_TYPES.map((itemType) => ({
    itemType,
    currency: "GBP",
    unitPrice: "95",
    sealPrice: "5",
  }));
  await staff.put("/price-rules", { items: prices });
  const collectionDate = inDays(3);
  const route = {
    name: `Sample route ${randomInt(1e9)}`,
    region: "Midlands",
    country: "GB",
    postcodePrefixes: ["LE"],
  };
  const { id: routeId } = await staff.post("/routes", { ...route, collectionDates: [collectionDate] });

  /** Two drums for the first recipient, and a trunk for each other. */
  async function booking(owner: Account, recipients: object[] = [DOOR]) {
    const items = [];
    for (const recipient of recipients) {
      const { id } = await owner.post("/recipients", recipient);
      items.push({
        recipientId: id,
        ...(items.length ? { itemType: "trunk", quantity: 1 } : { itemType: "drum", quantity: 2 }),
      });
    }
    const place = { collectionAddress: "2 Sample Street", collectionPostcode: "LE1 5WW" };
    return { routeId, collectionDate, ...place, sealRequested: false, items };
  }

  const deliver = (id: string, { recipientId, deliveryCode }) =>
    staff.post(`/shipments/${id}/handover`, { kind: "delivery", code: deliveryCode, recipientId });

  /** Gives the shipment as its owner then sees it. */
  async function carry(owner: Account, { id }, status: Status, seals: string[] = []) {
    const path = `/shipments/${id}`;
    for (const to of JOURNEY.slice(stagesReached((await owner.get(path)).status), stagesReached(status))) {
      const { collectionCode: code, recipients } = await owner.get(path);
      if (to === "booking_confirmed") await staff.post(`${path}/confirm`, {});
      else if (to === "collected") await staff.post(`${path}/handover`, { kind: "collection", code, seals });
      else if (to !== "delivered") await staff.post(`${path}/stage`, { to });
      else for (const recipient of recipients) await deliver(id, recipient);
    }
    return owner.get(path);
  }

  return {
    staff,
    booking,
    carry,
    deliver,
    async shipmentAt(owner: Account, status: Status, recipients?: object[], seals?: string[]) {
      return carry(owner, await owner.post("/shipments", await booking(owner, recipients)), status, seals);
    },
    async container(shipments: { id: string }[], details = {}) {
      const stem = `TESU${randomInt(100_000, 1_000_000)}`;
      const container = await staff.post("/containers", {
        number: stem + containerCheckDigit(stem),
        ...details,
      });
      await staff.post(`/containers/${container.id}/shipments`, {
        shipmentIds: shipments.map(({ id }) => id),
      });
      return container;
    },
  };
}
