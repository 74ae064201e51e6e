import { describe, expect, it } from "vitest";
import { DOOR, ok, useOffice, wrongCode } from "./support/office";

describe("searching", () => {
  const office = useOffice();
  const search = async (q, more = "") =>
    (await ok(office.staff.get(`/shipments?q=${encodeURIComponent(q)}${more}`))).items.map(({ id }) => id);

  it("finds a shipment by anything that a caller may say", async () => {
    await office.shipmentAt("collected");
    const owner = await office.api.customer({ name: "Sample Caller", phone: "+447700900456" });
    const recipients = [{ ...DOOR, name: "Échantillon Payee", phone: "078 555 0199" }];
    const shipment = await office.shipmentAt("collected", {
      owner,
      recipients,
      collectionPostcode: "LE9 7ZZ",
    });
    const container = await office.container([shipment]);
    await ok(office.staff.post(`/shipments/${shipment.id}/seals`, { code: "AB-7731" }));
    const byNumber = [shipment.number, shipment.number.toLowerCase().replace("-", " ")];
    const others = [
      "caller",
      "07700 900456",
      "payee echantillon",
      "+263 78 555 0199",
      "0785550199",
      "le9 7zz",
      "ab 7731",
    ];
    for (const q of [...byNumber, ...others, container.number.toLowerCase()]) {
      expect([q, await search(q)]).toEqual([q, [shipment.id]]);
    }
    expect(await search("caller", "&status=delivered")).toEqual([]);
    expect(await search("%")).toEqual([]);
  });
});

describe("corrections", () => {
  const office = useOffice();

  it("changes a collection date, and the window with it, until the goods are collected", async () => {
    const shipment = await office.shipmentAt("booking_confirmed");
    const change = (collectionDate) =>
      office.staff.post(`/shipments/${shipment.id}/collection-date`, {
        collectionDate,
        reason: "Van off the road",
      });
    await change(office.day(-1)).expect(409);
    const changed = await ok(change(office.day(10)));
    expect(changed.window.from).toBe(office.day(52));
    expect(changed.timeline.at(-1)).toMatchObject({
      text: expect.stringContaining("Van off the road"),
      previousWindow: shipment.window,
    });
    await office.carry(shipment, "collected");
    await change(office.day(11)).expect(409);
  });

  it("corrects a recipient, keeping their code", async () => {
    const shipment = await office.shipmentAt("on_the_water");
    const path = `/shipments/${shipment.id}/recipients/${shipment.recipients[0].recipientId}`;
    await office.staff.patch(path, { city: "gweru" }).expect(400);
    await ok(office.staff.patch(path, { city: "gweru", reason: "Moved house" }));
    const after = await office.read(shipment);
    expect(after).toMatchObject({ destinations: ["Gweru"], deliveryCode: shipment.deliveryCode });
    expect(after.timeline.at(-1)).toMatchObject({
      topic: "recipient",
      text: "The town changed. Moved house",
    });
    await office.staff.patch(path, { city: "GWERU ", reason: "Moved house" }).expect(409);
  });
});

describe("needs attention", () => {
  const office = useOffice();
  async function queue() {
    const reasons = {};
    for (let cursor = ""; cursor !== null;) {
      const page = await ok(office.staff.get(`/shipments/attention?limit=1&cursor=${cursor}`));
      for (const row of page.items) reasons[row.id] = row.reasons;
      cursor = page.nextCursor;
    }
    expect((await ok(office.staff.get("/dashboard"))).needsAttention).toBe(Object.keys(reasons).length);
    return reasons;
  }

  it("lists a lock, a missed collection, 14 quiet days and a passed window, each while it holds", async () => {
    office.api.clock.set("2027-05-03T09:00:00Z");
    const waiting = await office.shipmentAt("booking_confirmed");
    const sailing = await office.shipmentAt("on_the_water");
    await office.shipmentAt("delivered");
    for (let n = 0; n < 5; n++)
      await office.handOver(waiting.id, { kind: "collection", code: wrongCode(waiting) });
    expect(await queue()).toEqual({ [waiting.id]: ["locked"] });
    office.api.clock.advance({ days: 3 });
    expect(await queue()).toEqual({});
    office.api.clock.advance({ days: 10 });
    expect(await queue()).toEqual({ [waiting.id]: ["missed_collection"] });
    office.api.clock.advance({ days: 1 });
    expect(await queue()).toEqual({ [waiting.id]: ["missed_collection"], [sailing.id]: ["no_news"] });
    office.api.clock.advance({ days: 43 });
    await ok(office.staff.post(`/shipments/${waiting.id}/cancel`, { reason: "No answer" }));
    await ok(office.staff.post(`/shipments/${sailing.id}/notices`, { kind: "info", text: "At sea" }));
    expect(await queue()).toEqual({ [sailing.id]: ["window_passed"] });
  });
});
