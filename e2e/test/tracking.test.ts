import { desk, expect, test } from "./support/fixtures";
import { DEPOT, DOOR, openOffice } from "./support/office";
import { cardOf, liveBadge, shareWith, stage, timeline, untilLive } from "./support/tracking";
import { expectUsable } from "./support/usable";

test("acceptance 1: empty state", async ({ open, server }) => {
  const page = await open(await server.customer());
  await expect(page.getByText("No shipments yet – Book or Get a quote")).toBeVisible();
  await expect(page.getByRole("button", { name: "Get a quote" })).toBeVisible();
  await expectUsable(page);
  await page.getByRole("button", { name: "Book", exact: true }).click();
  await expect(page).toHaveURL(/\/book$/);
});

test("acceptance 4: a confirmation arrives live, with two distinct codes and a QR code", async ({
  open,
  server,
}) => {
  const [office, sender] = [await openOffice(server), await server.customer()];
  const page = await open(sender);
  await untilLive(page);
  const booked = await office.shipmentAt(sender, "pending_confirmation");
  await expect(cardOf(page, booked)).toContainText("Pending confirmation");

  const { collectionCode, deliveryCode } = await office.carry(sender, booked, "booking_confirmed");
  await expect(cardOf(page, booked)).toContainText("Booking confirmed");
  await expect(page.getByRole("log")).toContainText(`${booked.number} · Booking confirmed`);
  await expectUsable(page);

  await cardOf(page, booked).click();
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  expect(await page.content()).not.toMatch(new RegExp(`\\b(${collectionCode}|${deliveryCode})\\b`));
  await page.getByRole("button", { name: "Show collection code" }).click();
  await page.getByRole("button", { name: "Show delivery code for First recipient" }).click();
  await expect(page.getByText(/^\d{6}$/)).toHaveText([collectionCode, deliveryCode]);
  expect(collectionCode).not.toBe(deliveryCode);
  await expectUsable(page);
});

test("a pending booking can be cancelled, and moves under Earlier", async ({ open, server }) => {
  const [office, sender] = [await openOffice(server), await server.customer()];
  const booked = await office.shipmentAt(sender, "pending_confirmation");
  const page = await open(sender, `/shipments/${booked.id}`);
  await page.getByRole("button", { name: "Cancel booking" }).click();
  await page.getByRole("button", { name: "Yes, cancel it" }).click();
  await expect(stage(page, "Ended: Cancelled")).toBeVisible();
  await expect(page.getByRole("button", { name: "Cancel booking" })).toBeHidden();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Earlier" })).toBeVisible();
  await expect(cardOf(page, booked)).toContainText("Cancelled");
});

test("what changed since the last visit is marked, once", async ({ open, server }) => {
  const [office, sender] = [await openOffice(server), await server.customer()];
  const shipment = await office.shipmentAt(sender, "collected");
  const page = await open(sender);
  await expect(cardOf(page, shipment)).not.toContainText("New");
  await office.carry(sender, shipment, "on_the_water");
  await office.staff.post(`/shipments/${shipment.id}/notices`, {
    kind: "info",
    text: "<b>Sailed</b> on time",
  });
  await expect(cardOf(page, shipment)).toContainText("New");

  await cardOf(page, shipment).click();
  await expect(stage(page, "Current stage: On the water")).toContainText("<b>Sailed</b> on time");
  await expect(timeline(page).getByText("New", { exact: true })).toHaveCount(2);
  await page.goBack();
  await expect(cardOf(page, shipment)).not.toContainText("New");
  await cardOf(page, shipment).click();
  await expect(timeline(page)).toContainText("on time");
  await expect(timeline(page)).not.toContainText("New");
});

test("a shared message holds a code only when asked, and its link can be withdrawn", async ({
  open,
  server,
}) => {
  const [office, sender] = [await openOffice(server), await server.customer()];
  const shipment = await office.shipmentAt(sender, "on_the_water", [DOOR, DEPOT]);
  const [first, second] = shipment.recipients;
  const page = await open(sender, `/shipments/${shipment.id}`, desk);

  const plain = await shareWith(page, DEPOT.name);
  expect(plain.message).toContain("1 trunk.\nOn the water · expected in Bulawayo");
  expect(plain.message).not.toContain(second.deliveryCode);
  const withdraw = page.getByRole("button", { name: `Withdraw link for ${DEPOT.name}` });
  await expect(withdraw).toBeVisible();
  const coded = await shareWith(page, DEPOT.name, true);
  expect(coded.url).toBe(plain.url);
  expect(coded.message).toContain(second.deliveryCode);
  expect(coded.message).not.toContain(first.deliveryCode);
  expect((await fetch(plain.url)).status).toBe(200);

  await withdraw.click();
  await page.getByRole("button", { name: "Withdraw link", exact: true }).click();
  await expect(withdraw).toBeHidden();
  expect((await fetch(plain.url)).ok).toBe(false);
});

test("the badge follows the stream, and what was missed is caught up", async ({ open, server }) => {
  const [office, sender] = [await openOffice(server), await server.customer()];
  const shipment = await office.shipmentAt(sender, "collected");
  const page = await open(sender, `/shipments/${shipment.id}`);
  await untilLive(page);
  await page.context().setOffline(true);
  await expect(liveBadge(page)).toBeHidden();
  await office.carry(sender, shipment, "arrived_zimbabwe");
  await page.context().setOffline(false);
  await expect(stage(page, "Current stage: Arrived in Zimbabwe")).toBeVisible();
  await untilLive(page);

  await server.outage(() => expect(liveBadge(page)).toBeHidden());
  await office.carry(sender, shipment, "out_for_delivery");
  await expect(stage(page, "Current stage: Out for delivery")).toBeVisible();
  await untilLive(page);
});

test("someone else's shipment is not found", async ({ open, server }) => {
  const office = await openOffice(server);
  const theirs = await office.shipmentAt(await server.customer(), "collected");
  const page = await open(await server.customer(), `/shipments/${theirs.id}`);
  await expect(page.getByRole("heading", { name: "This did not load" })).toBeVisible();
  await expect(page.getByText(theirs.number)).toHaveCount(0);
});
