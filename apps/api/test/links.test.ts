import { gzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import { DEPOT, DOOR, ok, useOffice } from "./support/office";
import { openStream } from "./support/streams";

const office = useOffice();
const share = (shipment, place = 0) =>
  ok(
    office.customer.post(`/shipments/${shipment.id}/links`, {
      recipientId: shipment.recipients[place].recipientId,
    }),
  );
const visit = ({ url }) => office.api.anyone.get(new URL(url).pathname);
const read = async (link) => (await visit(link).expect(200)).text;
const titleOf = async (link) => /<title>(.*?) ·/.exec(await read(link))[1];

describe("a recipient's link", () => {
  it("shows their own goods and news and the container's, and nothing else", async () => {
    const shipment = await office.shipmentAt("collected", { recipients: [DOOR, DEPOT] });
    const { id, recipients } = shipment;
    const container = await office.container([shipment], { expectedArrival: office.day(30) });
    const tell = (path, text, recipientId?) =>
      ok(office.staff.post(`${path}/notices`, { kind: "delay", text, recipientId }));
    await ok(office.staff.post(`/shipments/${id}/stage`, { to: "on_the_water", note: "Private stage note" }));
    await ok(
      office.staff.put(`/shipments/${id}/window`, {
        window: { from: office.day(80), to: office.day(81) },
        reason: "Private reason",
      }),
    );
    await tell(`/containers/${container.id}`, "<img src=x> at Beira");
    await tell(`/shipments/${id}`, "For the first", recipients[0].recipientId);
    await tell(`/shipments/${id}`, "Private to the second", recipients[1].recipientId);
    await tell(`/shipments/${id}`, "Private to the sender");
    await ok(
      office.staff.post(
        `/notices/${(await tell(`/containers/${container.id}`, "Private, withdrawn")).id}/withdraw`,
      ),
    );

    const response = await visit(await share(shipment)).expect(200);
    for (const shown of [
      "2 drums are on their way to you",
      "&lt;img src=x&gt; at Beira",
      "For the first",
      "Delivery moved from",
    ]) {
      expect(response.text).toContain(shown);
    }
    const secrets = [
      shipment.collectionCode,
      shipment.qrToken,
      ...recipients.flatMap((one) => [one.deliveryCode, one.phone]),
    ];
    for (const hidden of [...secrets, "Private", "Sample", "Bulawayo", DEPOT.name, "380", "LE1"]) {
      expect(
        response.text.replace(shipment.number, "").split("<body>")[1].replace(shipment.number, ""),
      ).not.toContain(hidden);
    }
    expect(response.headers).toMatchObject({
      "x-robots-tag": "noindex, nofollow",
      "referrer-policy": "no-referrer",
    });
    expect(gzipSync(response.text).length).toBeLessThan(12_000);
  });

  it("shows each recipient their own stage, and lapses 30 days after their delivery", async () => {
    const shipment = await office.shipmentAt("arrived_zimbabwe", { recipients: [DOOR, DEPOT] });
    const links = [await share(shipment, 0), await share(shipment, 1)];
    const { recipientId, deliveryCode } = shipment.recipients[1];
    await ok(
      office.staff.post(`/shipments/${shipment.id}/stage`, {
        to: "out_for_delivery",
        recipientIds: [recipientId],
      }),
    );
    expect(await Promise.all(links.map(titleOf))).toEqual(["Arrived in Zimbabwe", "Ready to collect"]);
    expect(await read(links[1])).toContain("Ready to collect at Bulawayo depot");
    await ok(office.handOver(shipment.id, { kind: "delivery", code: deliveryCode, recipientId }));
    office.api.clock.advance({ days: 29 });
    expect(await Promise.all(links.map(titleOf))).toEqual(["Arrived in Zimbabwe", "Delivered"]);
    office.api.clock.advance({ days: 1 });
    await visit(links[0]).expect(200);
    await visit(links[1]).expect(404);
  });

  it("tells of a refusal in a page, with a way to try again", async () => {
    const path = new URL((await share(await office.shipmentAt("collected"))).url).pathname;
    const strict = await office.api.another({ CALLS_PER_MINUTE: "1" });
    await strict.anyone.get(path);
    const response = await strict.anyone.get(path).expect(429).expect("Content-Type", /html/);
    expect(response.text).toContain('<a href="">Try again</a>');
    expect(response.headers).toHaveProperty("retry-after");
  });

  it("stays the same until it is withdrawn, which ends its stream", async () => {
    const shipment = await office.shipmentAt("collected");
    const link = await share(shipment);
    expect(await share(shipment)).toEqual(link);
    const stream = await openStream(`${link.url}/stream`);
    await (await office.api.customer()).delete(`/shipments/${shipment.id}/links/${link.id}`).expect(404);
    await office.customer.delete(`/shipments/${shipment.id}/links/${link.id}`).expect(204);
    await stream.until(() => stream.ended);
    expect((await visit(link).expect(404)).text).toContain("This link no longer works");
    expect((await openStream(`${link.url}/stream`)).status).toBe(404);
    expect((await share(shipment)).url).not.toBe(link.url);
  });
});
