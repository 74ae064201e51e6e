import { containerCheckDigit } from "@ips/shared/container-numbers";
import { officeDay, plusDays } from "@ips/shared/days";
import { ITEM_TYPES } from "@ips/shared/goods";
import { JOURNEY, type Status } from "@ips/shared/stages";
import { beforeAll } from "vitest";
import { type TestApi, type TestUser, useApi } from "./api";

let serial = 100_000;

/** The body of a call that must succeed. */
export async function ok(call) {
  const response = await call;
  if (response.status >= 300) throw new Error(`${response.status} ${JSON.stringify(response.body)}`);
  return response.body;
}

export function wrongCode(shipment) {
  const taken = [shipment.collectionCode, ...shipment.recipients.map((recipient) => recipient.deliveryCode)];
  return ["000000", "111111", "222222", "333333", "444444"].find((code) => !taken.includes(code));
}

export const DOOR = {
  name: "First recipient",
  phone: "077 123 4567",
  city: "Harare",
  addressLine: "1 Sample Road",
};
export const DEPOT = { name: "Second recipient", phone: "071 765 4321", city: "Bulawayo", depotPickup: true };

interface Wanted {
  owner?: TestUser;
  recipients?: object[];
  [field: string]: unknown;
}

/** An office with prices (95.00 an item, 5.00 a seal), staff, an agent and a customer, worked through its API. */
export class TestOffice {
  staff!: TestUser;
  agent!: TestUser;
  customer!: TestUser;

  constructor(readonly api: TestApi) {}

  async open() {
    this.staff = await this.api.staff();
    this.agent = await this.api.agent();
    this.customer = await this.api.customer();
    const items = ITEM_TYPES.map((itemType) => ({
      itemType,
      currency: "GBP",
      unitPrice: "95",
      sealPrice: "5",
    }));
    await ok(this.staff.put("/price-rules", { items }));
    return this;
  }

  day(fromToday = 0) {
    return plusDays(officeDay(this.api.clock.now()), fromToday);
  }

  /** A new route over LE, with a collection in three days. */
  async route() {
    const collectionDate = this.day(3);
    const route = { name: "Sample route", region: "Midlands", country: "GB", postcodePrefixes: ["LE"] };
    const { id } = await ok(this.staff.post("/routes", { ...route, collectionDates: [collectionDate] }));
    return { routeId: id, collectionDate };
  }

  /** A booking's body: two drums for each recipient. */
  async booking({ owner = this.customer, recipients = [DOOR], ...rest }: Wanted = {}) {
    const items = [];
    for (const recipient of recipients) {
      const { id } = await ok(owner.post("/recipients", recipient));
      items.push({ itemType: "drum", quantity: 2, recipientId: id });
    }
    const where = {
      collectionAddress: "2 Sample Street",
      collectionPostcode: "LE1 5WW",
      sealRequested: false,
    };
    return { ...("routeId" in rest ? {} : await this.route()), ...where, items, ...rest };
  }

  /** Books a shipment and carries it to a stage. Gives it as its owner sees it. */
  async shipmentAt(status: Status, wanted: Wanted = {}) {
    const owner = wanted.owner ?? this.customer;
    return this.carry(await ok(owner.post("/shipments", await this.booking(wanted))), status, owner);
  }

  async carry({ id }, status: Status, owner = this.customer) {
    const read = () => ok(owner.get(`/shipments/${id}`));
    const stages: readonly string[] = JOURNEY;
    for (const to of stages.slice(stages.indexOf((await read()).status) + 1, stages.indexOf(status) + 1)) {
      if (to === "booking_confirmed") await ok(this.staff.post(`/shipments/${id}/confirm`));
      else if (to === "collected")
        await ok(this.handOver(id, { kind: "collection", code: (await read()).collectionCode }));
      else if (to !== "delivered") await ok(this.staff.post(`/shipments/${id}/stage`, { to }));
      else {
        for (const { recipientId, deliveryCode, deliveredAt } of (await read()).recipients) {
          if (!deliveredAt)
            await ok(this.handOver(id, { kind: "delivery", code: deliveryCode, recipientId }));
        }
      }
    }
    return read();
  }

  handOver(id: string, body: object, by = this.agent) {
    return by.post(`/shipments/${id}/handover`, body);
  }

  read({ id }, by = this.customer) {
    return ok(by.get(`/shipments/${id}`));
  }

  /** Opens a container with a number of its own, and loads it. */
  async container(shipments: { id: string }[] = [], details = {}) {
    const stem = `TESU${serial++}`;
    const container = await ok(
      this.staff.post("/containers", { number: stem + containerCheckDigit(stem), ...details }),
    );
    const shipmentIds = shipments.map(({ id }) => id);
    if (shipmentIds.length > 0)
      await ok(this.staff.post(`/containers/${container.id}/shipments`, { shipmentIds }));
    return container;
  }
}

/** One server and one office for the enclosing file or describe block. */
export function useOffice(environment?: Record<string, string>) {
  const office = new TestOffice(useApi(environment));
  beforeAll(() => office.open());
  return office;
}
