import { containerSchema } from "@ips/shared/contracts/containers";
import { describe, expect, it } from "vitest";
import { ok, useOffice } from "./support/office";

const office = useOffice();
const days = (from, to) => ({ from: office.day(from), to: office.day(to) });
const load = ({ id }, body) => ok(office.staff.post(`/containers/${id}/shipments`, body));
const tell = ({ id }, text) => ok(office.staff.post(`/containers/${id}/notices`, { kind: "delay", text }));
const noticesOf = (shipment) => shipment.timeline.filter((entry) => entry.noticeId).map(({ text }) => text);

describe("opening a container", () => {
  it("names a wrong check digit, and takes a number as typed", async () => {
    expect((await office.staff.post("/containers", { number: "CSQU3054384" })).body.fields.number).toContain(
      "should be 3",
    );
    const container = await ok(office.staff.post("/containers", { number: "csqu 305438-3" }));
    expect(containerSchema.parse(container).number).toBe("CSQU3054383");
    await office.staff.post("/containers", { number: "CSQU3054383" }).expect(409);
  });

  it("frees the number once its voyage is over", async () => {
    const shipment = await office.shipmentAt("collected");
    const { number } = await office.container([shipment]);
    await office.carry(shipment, "delivered");
    await office.staff.post("/containers", { number }).expect(201);
  });
});

describe("loading", () => {
  it("keeps the good rows of a pasted list and names the others", async () => {
    const [good, elsewhere] = [await office.shipmentAt("collected"), await office.shipmentAt("collected")];
    const waiting = await office.shipmentAt("booking_confirmed");
    const other = await office.container([elsewhere]);
    const rows = [
      "Number\tName",
      good.number.toLowerCase(),
      "",
      "ZW-00000",
      waiting.number,
      "oops",
      elsewhere.number,
      good.number,
    ];
    const { added, skipped } = await load(await office.container(), { pasted: rows.join("\r\n") });
    expect(added).toEqual([{ id: good.id, number: good.number }]);
    expect(skipped.map(({ row, reason }) => [row, reason])).toEqual([
      [4, "There is no such shipment."],
      [5, "It has not been collected."],
      [6, '"oops" is not a shipment number.'],
      [7, `It is in container ${other.number}.`],
    ]);
  });

  it("loads a route's day, moves one to another container and takes it out", async () => {
    const run = await office.route();
    const shipment = await office.shipmentAt("collected", run);
    const first = await office.container([], { expectedArrival: office.day(30) });
    const second = await office.container([], { expectedArrival: office.day(40) });
    await load(first, run);
    expect((await office.read(shipment)).window).toEqual(days(32, 37));
    await load(second, { shipmentIds: [shipment.id] });
    expect((await office.read(shipment)).window).toEqual(days(42, 47));
    await office.staff.delete(`/containers/${first.id}/shipments/${shipment.id}`).expect(404);
    expect(
      (await ok(office.staff.delete(`/containers/${second.id}/shipments/${shipment.id}`))).counts,
    ).toEqual({});
    expect((await office.read(shipment)).window).toEqual(shipment.window);
  });

  it("gives a late arrival the container's window and only its later news", async () => {
    const container = await office.container([await office.shipmentAt("collected")], {
      expectedArrival: office.day(30),
    });
    await tell(container, "Earlier");
    const late = await office.shipmentAt("collected");
    await load(container, { shipmentIds: [late.id] });
    await tell(container, "Later");
    const after = await office.read(late);
    expect([after.window, noticesOf(after)]).toEqual([days(32, 37), ["Later"]]);
  });
});

describe("the delivery window", () => {
  it("moves with the expected arrival, for a reason, and then with the real one", async () => {
    const shipment = await office.shipmentAt("on_the_water");
    const { id } = await office.container([shipment], { expectedArrival: office.day(45) });
    await office.staff.patch(`/containers/${id}`, { expectedArrival: office.day(56) }).expect(400);
    await ok(
      office.staff.patch(`/containers/${id}`, { expectedArrival: office.day(56), reason: "No berth" }),
    );
    const delayed = await office.read(shipment);
    expect(delayed.daysLater).toBe(7);
    expect(delayed.timeline.at(-1)).toMatchObject({
      kind: "estimate",
      text: "No berth",
      previousWindow: days(47, 52),
      window: days(58, 63),
    });
    await ok(office.staff.post("/shipments/bulk-stage", { containerId: id, to: "arrived_zimbabwe" }));
    expect((await office.read(shipment)).window).toEqual(days(2, 7));
  });

  it("is the shipment's own, else the container's, else the formula's", async () => {
    const shipment = await office.shipmentAt("on_the_water");
    const { id } = await office.container([shipment]);
    const set = async (path, window) => {
      await ok(office.staff.put(`${path}/window`, { window, reason: "Customs" }));
      return (await office.read(shipment)).window;
    };
    expect(await set(`/shipments/${shipment.id}`, days(20, 21))).toEqual(days(20, 21));
    expect(await set(`/containers/${id}`, days(10, 11))).toEqual(days(20, 21));
    expect((await office.carry(shipment, "arrived_zimbabwe")).window).toEqual(days(20, 21));
    expect(await set(`/shipments/${shipment.id}`, null)).toEqual(days(10, 11));
    expect(await set(`/containers/${id}`, null)).toEqual(days(2, 7));
  });

  it("never slides by itself", async () => {
    const shipment = await office.shipmentAt("collected");
    office.api.clock.advance({ days: 70 });
    expect((await office.carry(shipment, "on_the_water")).window).toEqual(shipment.window);
  });
});

describe("notices", () => {
  it("leave the sender's timeline when withdrawn, and stay in the office's", async () => {
    const shipment = await office.shipmentAt("on_the_water");
    const notice = await tell(await office.container([shipment]), "<b>Wrong ship</b>");
    const told = await office.read(shipment);
    expect(noticesOf(told)).toEqual(["<b>Wrong ship</b>"]);
    await ok(office.staff.post(`/notices/${notice.id}/withdraw`));
    const after = await office.read(shipment);
    expect([noticesOf(after), after.version]).toEqual([[], told.version + 1]);
    expect((await office.read(shipment, office.staff)).timeline.at(-1).withdrawnAt).toEqual(
      expect.any(String),
    );
  });

  it("can be for one recipient, who must be on the shipment", async () => {
    const { id, recipients } = await office.shipmentAt("out_for_delivery");
    const post = (recipientId) =>
      office.staff.post(`/shipments/${id}/notices`, {
        kind: "failed_attempt",
        text: "Nobody in",
        recipientId,
      });
    await post(crypto.randomUUID()).expect(404);
    await post(recipients[0].recipientId).expect(201);
    expect((await office.read({ id })).timeline.at(-1)).toMatchObject({
      topic: "failed_attempt",
      recipientIds: [recipients[0].recipientId],
    });
  });
});
