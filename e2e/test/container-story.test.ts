import { showRange } from "@ips/shared/date-wording";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { DEPOT, DOOR, inDays, openOffice } from "./support/office";
import { cardOf, shareWith, stage, timeline, untilLive } from "./support/tracking";
import { expectUsable } from "./support/usable";

async function allShow(pages: Page[], text: string) {
  for (const page of pages)
    await expect(page.getByRole("main").filter({ visible: true })).toContainText(text);
}

test("two customers' shipments share a container through a delay, a customs hold and both deliveries", async ({
  open,
  server,
  context,
}) => {
  const office = await openOffice(server);
  const { staff } = office;
  const [sender, neighbour] = [await server.customer(), await server.customer()];
  const split = await office.shipmentAt(sender, "collected", [DOOR, DEPOT]);
  const single = await office.shipmentAt(neighbour, "collected", [
    { ...DOOR, name: "Third recipient", city: "Gweru" },
  ]);
  const { id: containerId } = await office.container([split, single], { expectedArrival: inDays(45) });

  const detail = await open(sender, `/shipments/${split.id}`);
  const home = await open(neighbour);
  const [doorLink, depotLink] = [await context.newPage(), await context.newPage()];
  await doorLink.goto((await shareWith(detail, DOOR.name)).url);
  await depotLink.goto((await shareWith(detail, DEPOT.name)).url);
  const watchers = [detail, doorLink, depotLink];
  await untilLive(home, ...watchers);
  let loads = 0;
  for (const page of [home, ...watchers]) page.on("load", () => loads++);

  await test.step("it sails", async () => {
    await staff.post("/shipments/bulk-stage", { containerId, to: "on_the_water" });
    await expect(stage(detail, "Current stage: On the water")).toBeVisible();
    await expect(cardOf(home, single)).toContainText("On the water");
    await allShow([doorLink], "On the water · expected in Harare");
    await allShow([depotLink], "On the water · expected in Bulawayo");
  });

  await test.step("it is delayed", async () => {
    await staff.patch(`/containers/${containerId}`, {
      expectedArrival: inDays(56),
      reason: "Waiting for a berth",
    });
    const [before, after] = [45, 56].map((day) => showRange({ from: inDays(day + 2), to: inDays(day + 7) }));
    await allShow(watchers, `Waiting for a berth. Delivery moved from ${before} to ${after}.`);
    await expect(cardOf(home, single)).toContainText("7 days later");
  });

  await test.step("customs hold it", async () => {
    await staff.post("/shipments/bulk-stage", { containerId, to: "arrived_zimbabwe" });
    await staff.post(`/containers/${containerId}/notices`, { kind: "customs", text: "Held for inspection." });
    const window = { from: inDays(10), to: inDays(14) };
    await staff.put(`/containers/${containerId}/window`, { window, reason: "The inspection takes a week" });
    await expect(stage(detail, "Current stage: Arrived in Zimbabwe")).toContainText("Held for inspection.");
    await allShow(watchers, "Held for inspection.");
    await allShow(watchers, showRange(window, "long"));
    await expect(cardOf(home, single)).toContainText(showRange(window));
    await expectUsable(detail);
  });

  const [door, depot] = split.recipients;
  await test.step("the first recipient is served", async () => {
    await staff.post(`/shipments/${split.id}/stage`, {
      to: "out_for_delivery",
      recipientIds: [door.recipientId],
    });
    await allShow([doorLink], "Out for delivery · expected in Harare");
    await office.deliver(split.id, door);
    await expect(timeline(detail)).toContainText("1 of 2 delivered");
    await expect(timeline(detail)).toContainText("Delivered to First recipient");
    await expect(doorLink).toHaveTitle(/Delivered/);
    await allShow([depotLink], "Arrived in Zimbabwe · expected in Bulawayo");
  });

  await test.step("the second collects from the depot, and the neighbour's is delivered", async () => {
    await staff.post(`/shipments/${split.id}/stage`, {
      to: "out_for_delivery",
      recipientIds: [depot.recipientId],
    });
    await allShow([detail, depotLink], `Ready to collect at ${depot.depotName}`);
    await office.deliver(split.id, depot);
    await expect(stage(detail, "Done: Delivered")).toBeVisible();
    await expect(depotLink).toHaveTitle(/Delivered/);
    await office.carry(neighbour, single, "delivered");
    await expect(cardOf(home, single)).toContainText("Gweru · delivered");
  });

  expect(loads).toBe(0);
  await expect(cardOf(home, split)).toHaveCount(0);
  expect(await doorLink.content()).not.toMatch(/Second recipient|Bulawayo|trunk/);
  expect(await depotLink.content()).not.toMatch(/First recipient|Harare|drum/);
});
