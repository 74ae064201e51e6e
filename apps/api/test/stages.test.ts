import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { DEPOT, DOOR, ok, useOffice } from "./support/office";

const office = useOffice();
const move = ({ id }, body) => office.staff.post(`/shipments/${id}/stage`, body);
const bulk = (body) => office.staff.post("/shipments/bulk-stage", body);
const stagesOf = (shipment) => shipment.timeline.flatMap((entry) => entry.status ?? []);
const hoursAgo = (hours) => new Date(office.api.clock.now().getTime() - hours * 3_600_000).toISOString();

describe("deciding on a booking", () => {
  it("rejects with a reason that the sender reads", async () => {
    const shipment = await office.shipmentAt("pending_confirmation");
    await office.staff.post(`/shipments/${shipment.id}/reject`, {}).expect(400);
    await ok(office.staff.post(`/shipments/${shipment.id}/reject`, { reason: "The van is full" }));
    expect(await office.read(shipment)).toMatchObject({
      status: "rejected",
      rejectReason: "The van is full",
      window: null,
    });
  });

  it("lets the sender cancel only while pending, and staff later with a reason", async () => {
    const pending = await office.shipmentAt("pending_confirmation");
    expect((await ok(office.customer.post(`/shipments/${pending.id}/cancel`))).status).toBe("cancelled");
    const { id } = await office.shipmentAt("booking_confirmed");
    await office.customer.post(`/shipments/${id}/cancel`).expect(409);
    await office.staff.post(`/shipments/${id}/cancel`).expect(400);
    expect(
      (await ok(office.staff.post(`/shipments/${id}/cancel`, { reason: "Asked by phone" }))).status,
    ).toBe("cancelled");
  });

  it("needs a new date to confirm once the booked one has passed", async () => {
    const { id } = await office.shipmentAt("pending_confirmation");
    office.api.clock.advance({ days: 5 });
    expect((await office.staff.post(`/shipments/${id}/confirm`)).body.fields).toHaveProperty(
      "collectionDate",
    );
    const confirmed = await ok(
      office.staff.post(`/shipments/${id}/confirm`, { collectionDate: office.day(1) }),
    );
    expect(confirmed).toMatchObject({ collectionDate: office.day(1), window: { from: office.day(43) } });
  });
});

describe("moving one shipment", () => {
  it("takes one of two identical moves sent at once", async () => {
    const shipment = await office.shipmentAt("collected");
    const answers = await Promise.all([1, 2].map(() => move(shipment, { to: "on_the_water" })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const after = await office.read(shipment);
    expect(after.version).toBe(shipment.version + 1);
    expect(stagesOf(after)).toEqual([
      "pending_confirmation",
      "booking_confirmed",
      "collected",
      "on_the_water",
    ]);
  });

  it("refuses a late move for a delivered shipment, as does the database itself", async () => {
    const shipment = await office.shipmentAt("delivered");
    await move(shipment, { to: "on_the_water" }).expect(409);
    await expect(
      office.api.database.rows(
        sql`update progress set status = 'collected' where shipment_id = ${shipment.id}`,
      ),
    ).rejects.toThrow(/forward/);
    expect(await office.read(shipment)).toEqual(shipment);
  });

  it("takes late news of one recipient from before another went out", async () => {
    const shipment = await office.shipmentAt("arrived_zimbabwe", { recipients: [DOOR, DEPOT] });
    const [door, depot] = shipment.recipients;
    const send = ({ recipientId }, at?) =>
      move(shipment, { to: "out_for_delivery", recipientIds: [recipientId], at });
    office.api.clock.advance({ hours: 48 });
    await ok(send(door));
    await send(depot, hoursAgo(49)).expect(409);
    const [ready, at] = [hoursAgo(30), hoursAgo(20)];
    await ok(send(depot, ready));
    await ok(office.handOver(shipment.id, { kind: "delivery", code: depot.deliveryCode, at }, office.staff));
    const delivered = await office.carry(shipment, "delivered");
    expect(delivered.recipients[1]).toMatchObject({ outForDeliveryAt: ready, deliveredAt: at });
    expect(stagesOf(delivered).slice(-3)).toEqual(["arrived_zimbabwe", "out_for_delivery", "delivered"]);
  });

  it("dates a move back, but not before the previous stage nor into the future", async () => {
    const shipment = await office.shipmentAt("collected");
    office.api.clock.advance({ hours: 48 });
    for (const at of [hoursAgo(49), hoursAgo(-1)]) {
      const response = await move(shipment, { to: "on_the_water", at });
      expect([response.status, Object.keys(response.body.fields)]).toEqual([409, ["at"]]);
    }
    const at = hoursAgo(24);
    const entry = (await ok(move(shipment, { to: "on_the_water", at, note: "Sailed" }))).timeline.at(-1);
    expect(entry).toMatchObject({ at, text: "Sailed", by: "Sample Staff" });
    expect(entry.recordedAt > hoursAgo(1)).toBe(true);
  });

  it("sends recipients out one at a time", async () => {
    const shipment = await office.shipmentAt("arrived_zimbabwe", { recipients: [DOOR, DEPOT] });
    const [first, second] = shipment.recipients.map(({ recipientId }) => recipientId);
    const once = await ok(move(shipment, { to: "out_for_delivery", recipientIds: [second] }));
    expect(once.status).toBe("out_for_delivery");
    expect(once.recipients.map((recipient) => recipient.outForDeliveryAt !== null)).toEqual([false, true]);
    await move(shipment, { to: "out_for_delivery", recipientIds: [second] }).expect(409);
    const twice = await ok(move(shipment, { to: "out_for_delivery" }));
    expect(twice.timeline.at(-1)).toMatchObject({ topic: "dispatch", recipientIds: [first] });
    await move(shipment, { to: "out_for_delivery" }).expect(409);
  });
});

describe("moving many", () => {
  it("previews, then moves three collected shipments and names the pending one", async () => {
    const run = await office.route();
    const pending = await office.shipmentAt("pending_confirmation", run);
    const collected = [];
    for (let n = 0; n < 3; n++) collected.push(await office.shipmentAt("collected", run));
    const preview = await ok(bulk({ ...run, to: "on_the_water", preview: true }));
    expect(preview.moved).toEqual(collected.map(({ id, number }) => ({ id, number, cities: ["Harare"] })));
    expect(await office.read(collected[0])).toEqual(collected[0]);
    const result = await ok(bulk({ ...run, to: "on_the_water" }));
    expect(result.moved).toHaveLength(3);
    expect(result.skipped).toEqual([
      { id: pending.id, number: pending.number, reason: expect.stringContaining("Pending") },
    ]);
    for (const shipment of collected) expect((await office.read(shipment)).status).toBe("on_the_water");
    expect((await ok(bulk({ ...run, to: "on_the_water" }))).moved).toEqual([]);
  });

  it("moves each shipment once when two bulk moves cross", async () => {
    const shipmentIds = [];
    for (let n = 0; n < 4; n++) shipmentIds.push((await office.shipmentAt("collected")).id);
    const results = await Promise.all(
      [shipmentIds, shipmentIds.toReversed()].map((ids) =>
        ok(bulk({ shipmentIds: ids, to: "on_the_water" })),
      ),
    );
    expect(results.flatMap(({ moved }) => moved.map(({ id }) => id)).sort()).toEqual(shipmentIds);
  });

  it("sends out only the chosen city's recipients", async () => {
    const both = await office.shipmentAt("arrived_zimbabwe", { recipients: [DOOR, DEPOT] });
    const elsewhere = await office.shipmentAt("arrived_zimbabwe", { recipients: [DEPOT] });
    const result = await ok(
      bulk({ shipmentIds: [both.id, elsewhere.id], to: "out_for_delivery", city: "harare" }),
    );
    expect([result.moved[0].id, result.skipped[0].id]).toEqual([both.id, elsewhere.id]);
    expect((await office.read(both)).recipients.map((one) => one.outForDeliveryAt !== null)).toEqual([
      true,
      false,
    ]);
  });

  it("names an unknown id, an unclear choice and the limit", async () => {
    const unknown = crypto.randomUUID();
    expect((await ok(bulk({ shipmentIds: [unknown], to: "on_the_water" }))).skipped).toMatchObject([
      { id: unknown },
    ]);
    await bulk({ to: "on_the_water" }).expect(400);
    const tooMany = await bulk({ shipmentIds: Array(10_001).fill(unknown), to: "on_the_water" });
    expect(tooMany.body.message).toContain("at most 10000");
  });
});
