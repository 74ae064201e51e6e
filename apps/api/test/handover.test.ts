import { doorViewSchema } from "@ips/shared/contracts/handover";
import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { DEPOT, DOOR, ok, useOffice, wrongCode } from "./support/office";

const office = useOffice();
const collect = (shipment, body = {}, by?) =>
  office.handOver(shipment.id, { kind: "collection", code: shipment.collectionCode, ...body }, by);
const miss = (shipment, by?) => collect(shipment, { code: wrongCode(shipment) }, by);
const deliver = (shipment, body) => office.handOver(shipment.id, { kind: "delivery", ...body });
const lookUp = (q) => office.agent.get(`/shipments/lookup?q=${encodeURIComponent(q)}`);

describe("wrong codes", () => {
  it("counts five of twenty sent at once by two agents, and locks for 30 minutes across a restart", async () => {
    const shipment = await office.shipmentAt("booking_confirmed");
    const agents = [office.agent, await office.api.agent()];
    const answers = await Promise.all(Array.from({ length: 20 }, (_, n) => miss(shipment, agents[n % 2])));
    expect(answers.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(answers.filter(({ status }) => status === 423)).toHaveLength(16);
    expect((await office.read(shipment, office.staff)).desk.attempts).toHaveLength(5);

    await office.api.restart();
    office.api.clock.advance({ minutes: 29 });
    const refused = await collect(shipment).expect(423);
    expect((await office.read(shipment)).handoverLockedUntil).toBe(refused.body.lockedUntil);
    office.api.clock.advance({ minutes: 1 });
    expect((await miss(shipment)).body.attemptsLeft).toBe(4);
    await collect(shipment).expect(200, { ok: true });
  });

  it("forgets failures after a success", async () => {
    const shipment = await office.shipmentAt("booking_confirmed");
    await miss(shipment).expect(422);
    await office.carry(shipment, "out_for_delivery");
    expect((await deliver(shipment, { code: shipment.collectionCode })).body.attemptsLeft).toBe(4);
  });

  it("counts nothing when no handover is due", async () => {
    const shipment = await office.shipmentAt("on_the_water");
    await deliver(shipment, { code: shipment.deliveryCode }).expect(409);
    await miss(shipment).expect(409);
    expect((await office.read(shipment, office.staff)).desk.attempts).toMatchObject([{ success: true }]);
  });
});

describe("a right code", () => {
  it("is recorded once, with its own seals, when the reply is lost and the agent retries later", async () => {
    const [first, second] = [
      await office.shipmentAt("booking_confirmed"),
      await office.shipmentAt("booking_confirmed"),
    ];
    const send = () => collect(first, { seals: ["ab 100"] }).set("Idempotency-Key", "first door");
    await send().expect(200);
    await collect(second, { seals: ["AB200"] })
      .set("Idempotency-Key", "second door")
      .expect(200);
    await send().expect(200, { ok: true });
    const { seals, desk } = await office.read(first, office.staff);
    expect([seals.map(({ code }) => code), desk.attempts.length]).toEqual([["AB100"], 1]);
  });

  it("says when it was used, if it is sent again as a new handover", async () => {
    const shipment = await office.shipmentAt("delivered");
    const again = await deliver(shipment, { code: shipment.deliveryCode }).expect(409);
    expect(again.body.usedAt).toBe(shipment.deliveredAt);
    expect((await collect(shipment).expect(409)).body.code).toBe("code_used");
    expect(await office.read(shipment)).toEqual(shipment);
  });

  it("keeps its zeros, and may be typed with a space", async () => {
    const shipment = await office.shipmentAt("booking_confirmed");
    await office.api.database.rows(
      sql`update shipments set collection_code = '004217' where id = ${shipment.id}`,
    );
    await collect(shipment, { code: "4217" }).expect(400);
    await collect(shipment, { code: "004 217" }).expect(200);
  });

  it("saves nothing and counts no failure when a seal is already used", async () => {
    await collect(await office.shipmentAt("booking_confirmed"), { seals: ["USED-1"] }).expect(200);
    const shipment = await office.shipmentAt("booking_confirmed");
    const refused = await collect(shipment, { seals: ["FRESH1", "used1"] })
      .set("Idempotency-Key", "k")
      .expect(409);
    expect(refused.body.message).toContain("USED1");
    expect(await office.read(shipment)).toEqual(shipment);
    expect((await miss(shipment)).body.attemptsLeft).toBe(4);
  });

  it("can be dated back by staff only, and the window follows the real day", async () => {
    const shipment = await office.shipmentAt("booking_confirmed");
    const at = office.api.clock.now().toISOString();
    const window = { from: office.day(42), to: office.day(56) };
    office.api.clock.advance({ days: 1 });
    await collect(shipment, { at }).expect(403);
    await collect(shipment, { at }, office.staff).expect(200);
    expect((await office.read(shipment)).timeline.at(-1)).toMatchObject({
      at,
      previousWindow: shipment.window,
      window,
    });
  });
});

describe("two recipients", () => {
  it("opens each door with its own code, and is delivered with the last", async () => {
    const shipment = await office.shipmentAt("out_for_delivery", { recipients: [DOOR, DEPOT] });
    const [first, second] = shipment.recipients;
    await deliver(shipment, { recipientId: second.recipientId, code: first.deliveryCode }).expect(422);
    await deliver(shipment, { code: second.deliveryCode }).expect(200);
    expect(await office.read(shipment)).toMatchObject({ status: "out_for_delivery", deliveredCount: 1 });
    expect((await ok(lookUp(shipment.number))).recipients).toMatchObject([{ name: DOOR.name }]);
    await deliver(shipment, { recipientId: first.recipientId, code: first.deliveryCode }).expect(200);
    const done = await office.read(shipment);
    expect(done).toMatchObject({ status: "delivered", window: null });
    expect(done.timeline.slice(-3).map(({ kind }) => kind)).toEqual(["handover", "handover", "stage"]);
    expect(done.documents.map(({ kind }) => kind)).toEqual(["invoice", "delivery_note"]);
  });

  it("does not deliver to one who has not gone out", async () => {
    const shipment = await office.shipmentAt("arrived_zimbabwe", { recipients: [DOOR, DEPOT] });
    const [first, second] = shipment.recipients;
    await ok(
      office.staff.post(`/shipments/${shipment.id}/stage`, {
        to: "out_for_delivery",
        recipientIds: [first.recipientId],
      }),
    );
    await deliver(shipment, { recipientId: second.recipientId, code: second.deliveryCode }).expect(409);
  });
});

describe("looking a shipment up", () => {
  it("shows names and addresses only for the leg that is due", async () => {
    const shipment = await office.shipmentAt("booking_confirmed");
    const typed = ` ${shipment.number.toLowerCase().replace("-", " ")} `;
    const due = await ok(lookUp(typed));
    expect(doorViewSchema.parse(due)).toEqual(due);
    expect(due).toMatchObject({
      due: "collection",
      collection: { address: "2 Sample Street" },
      recipients: [],
    });
    await office.carry(shipment, "on_the_water");
    expect(await ok(lookUp(shipment.qrToken))).toMatchObject({ due: null, collection: null, recipients: [] });
    await lookUp("ZW-00000").expect(404);
  });
});

describe("seals at the desk", () => {
  it("are voided with a note, and stay taken", async () => {
    const { id } = await office.shipmentAt("collected");
    const seal = await ok(office.staff.post(`/shipments/${id}/seals`, { code: "desk-7" }));
    await office.staff.post(`/shipments/${id}/seals/${seal.id}/void`, {}).expect(400);
    await ok(office.staff.post(`/shipments/${id}/seals/${seal.id}/void`, { note: "Cut by customs" }));
    expect((await office.read({ id })).seals).toMatchObject([{ code: "DESK-7", voidNote: "Cut by customs" }]);
    await office.staff.post(`/shipments/${id}/seals`, { code: "DESK7" }).expect(409);
  });
});
