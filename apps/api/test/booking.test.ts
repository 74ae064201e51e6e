import { shipmentRowSchema, shipmentSchema } from "@ips/shared/contracts/shipments";
import { NO_ROUTE_MESSAGE } from "@ips/shared/rules";
import { describe, expect, it } from "vitest";
import { DEPOT, DOOR, ok, useOffice } from "./support/office";

const office = useOffice();
const count = async (owner) => (await ok(owner.get("/shipments"))).items.length;

describe("booking", () => {
  it("prices on the server and waits for confirmation, with no codes yet", async () => {
    const booking = await office.booking({ collectionPostcode: " le15ww", total: "1.00" });
    expect(await ok(office.customer.post("/shipments/price", booking))).toMatchObject({
      total: "190.00",
      currency: "GBP",
    });
    const shipment = shipmentSchema.parse(await ok(office.customer.post("/shipments", booking)));
    expect(shipment).toMatchObject({
      status: "pending_confirmation",
      total: "190.00",
      collectionPostcode: "LE1 5WW",
      collectionCode: null,
      deliveryCode: null,
      qrToken: null,
      window: { from: office.day(45), to: office.day(59) },
    });
    expect(shipment.number).toMatch(/^ZW-\d{5}$/);
  });

  it("adds a seal for each item, and lists each item under its recipient", async () => {
    const shipment = await office.shipmentAt("pending_confirmation", {
      sealRequested: true,
      recipients: [DOOR, DEPOT],
    });
    expect(shipment).toMatchObject({ total: "400.00", destinations: ["Harare", "Bulawayo"] });
    for (const { recipientId, items } of shipment.recipients) {
      expect(items).toMatchObject([{ recipientId, quantity: 2, unitPrice: "95.00", sealPrice: "5.00" }]);
    }
  });

  it("books nothing when the price is not the one that was reviewed", async () => {
    const owner = await office.api.customer();
    const response = await owner.post("/shipments", await office.booking({ owner, expectedTotal: "180.00" }));
    expect([response.status, response.body.total]).toEqual([409, "190.00"]);
    expect(await count(owner)).toBe(0);
  });

  it("makes one shipment of a submission sent twice at once", async () => {
    const owner = await office.api.customer();
    const booking = await office.booking({ owner });
    const [first, second] = await Promise.all(
      [1, 2].map(() => ok(owner.post("/shipments", booking).set("Idempotency-Key", "same"))),
    );
    expect(first.id).toBe(second.id);
    expect(await count(owner)).toBe(1);
  });

  it.each([
    [{ collectionPostcode: "PA6 7LN" }, 409, NO_ROUTE_MESSAGE],
    [{ collectionPostcode: "LE1" }, 400, "the whole of a UK postcode"],
    [{ collectionPostcode: "D08 XY12" }, 400, "UK postcode"],
    [{ collectionAddress: "  " }, 400, "collection address"],
    [{ items: [] }, 400, "at least one item"],
    [{ items: [{ itemType: "drum", quantity: 1 }] }, 400, "who receives"],
  ])("refuses %j and names the cause", async (fault, status, cause) => {
    const response = await office.customer.post("/shipments", await office.booking(fault));
    expect(response.status).toBe(status);
    expect(response.body.message).toContain(cause);
  });

  it("keeps its own copy of the recipient", async () => {
    const shipment = await office.shipmentAt("pending_confirmation");
    await ok(office.customer.patch(`/recipients/${shipment.recipients[0].recipientId}`, { name: "Renamed" }));
    expect((await office.read(shipment)).recipients[0].name).toBe(DOOR.name);
  });
});

describe("who sees what", () => {
  it("gives a 404 for somebody else's shipment or recipient", async () => {
    const shipment = await office.shipmentAt("pending_confirmation");
    const other = await office.api.customer();
    await other.get(`/shipments/${shipment.id}`).expect(404);
    await other.post(`/shipments/${shipment.id}/cancel`).expect(404);
    await other.post("/shipments", await office.booking()).expect(404);
    expect((await ok(other.get(`/shipments?q=${shipment.number}`))).items).toEqual([]);
  });

  it("shows the codes to the owner alone", async () => {
    const shipment = await office.shipmentAt("booking_confirmed", { recipients: [DOOR, DEPOT] });
    const codes = [
      shipment.collectionCode,
      ...shipment.recipients.map((recipient) => recipient.deliveryCode),
    ];
    expect(new Set(codes.filter((code) => /^\d{6}$/.test(code))).size).toBe(3);
    expect(shipment.deliveryCode).toBe(codes[1]);
    const elsewhere = JSON.stringify([
      shipmentSchema.parse(await office.read(shipment, office.staff)),
      await office.read(shipment, office.staff),
      await ok(office.agent.get(`/shipments/lookup?q=${shipment.qrToken}`)),
      await ok(office.customer.get("/shipments")),
    ]);
    for (const code of codes) expect(elsewhere).not.toContain(`"${code}"`);
  });

  it("pages the list, newest first", async () => {
    const owner = await office.api.customer();
    const made = [];
    for (let n = 0; n < 3; n++) made.unshift((await office.shipmentAt("pending_confirmation", { owner })).id);
    const first = await ok(owner.get("/shipments?limit=2"));
    const second = await ok(owner.get(`/shipments?limit=2&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items].map((row) => shipmentRowSchema.parse(row).id)).toEqual(made);
    expect(second.nextCursor).toBeNull();
  });
});

it("charges a customer in Ireland from the euro prices", async () => {
  const owner = await office.api.customer({ country: "IE", postcode: "D08 XY12" });
  const collectionDate = office.day(4);
  const route = {
    name: "Dublin run",
    region: "Ireland",
    country: "IE",
    postcodePrefixes: ["D08"],
    collectionDates: [collectionDate],
  };
  const { id: routeId } = await ok(office.staff.post("/routes", route));
  const inPounds = (await ok(office.staff.get("/price-rules"))).items.filter(
    (rule) => rule.currency === "GBP",
  );
  const inEuros = { itemType: "drum", currency: "EUR", unitPrice: "360", sealPrice: "7" };
  await ok(office.staff.put("/price-rules", { items: [...inPounds, inEuros] }));
  const booking = await office.booking({
    owner,
    routeId,
    collectionDate,
    collectionPostcode: "d08xy12",
    sealRequested: true,
  });
  expect(await ok(owner.post("/shipments", booking))).toMatchObject({ total: "734.00", currency: "EUR" });
});
