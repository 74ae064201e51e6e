import { button } from "./support/booking";
import { card, radio, row, select, shown } from "./support/desk";
import { desk, expect, test } from "./support/fixtures";
import { openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

test("a new office is led through its set-up, and bookings come in live", async ({ emptyServer, open }) => {
  const page = await open(await emptyServer.staff(), "/office", desk);
  await expect(card(page, "Set up your office")).toContainText("0 of 4 done");
  await expect(shown(page, "No bookings to review")).toBeVisible();
  await expectUsable(page);

  await button(page, /Set the prices/).click();
  await expect(page).toHaveURL(/office\/prices/);
  const office = await openOffice(emptyServer);
  await page.getByRole("link", { name: "Dashboard" }).click();
  await expect(card(page, "Set up your office")).toContainText("2 of 4 done");

  const sender = await emptyServer.customer();
  const booked = await office.shipmentAt(sender, "pending_confirmation");
  await expect(row(page, booked)).toContainText("Sample Sender");
  await expect(shown(page, "1 to review")).toBeVisible();
  await expectUsable(page);

  await row(page, booked).click();
  await button(page, "Confirm").click();
  await expect(card(page, "History")).toContainText("Booking confirmed");
  await button(page, "Back").click();
  await expect(shown(page, "No bookings to review")).toBeVisible();
});

test("the desk's search and filter survive a reload, and its rows are live", async ({ server, open }) => {
  const office = await openOffice(server);
  const sender = await server.customer({ name: "Searched Sender" });
  const sealed = await office.shipmentAt(sender, "collected", undefined, ["DESK-001"]);
  const waiting = await office.shipmentAt(sender, "booking_confirmed");
  const page = await open(office.staff, "/office/shipments", desk);
  await expect(row(page, waiting)).toContainText("Booking confirmed");
  await expectUsable(page);

  await page.getByLabel("Search").fill("desk 001");
  await expect(row(page, waiting)).toHaveCount(0);
  await office.carry(sender, sealed, "on_the_water");
  await expect(row(page, sealed)).toContainText("On the water");

  await page.getByLabel("Search").fill("searched");
  await expect(row(page, waiting)).toBeVisible();
  await select(page, "Stage", "Booking confirmed");
  await expect(page).toHaveURL(/stage=booking_confirmed/);
  await page.reload();
  await expect(page.getByLabel("Search")).toHaveValue("searched");
  await expect(row(page, waiting)).toBeVisible();
  await expect(row(page, sealed)).toHaveCount(0);

  await office.carry(sender, waiting, "collected");
  await button(page, "Show all shipments").click();
  await expect(page.getByLabel("Search")).toHaveValue("");
  await expect(row(page, sealed)).toBeVisible();
});

test("a locked handover needs attention, and shows its attempts", async ({ server, open }) => {
  const office = await openOffice(server);
  const shipment = await office.shipmentAt(await server.customer(), "booking_confirmed");
  const agent = await server.agent();
  const page = await open(office.staff);
  await button(page, /Needs attention/).click();
  await expect(radio(page, "Needs attention")).toBeChecked();

  const code = shipment.collectionCode === "000000" ? "111111" : "000000";
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(
      agent.post(`/shipments/${shipment.id}/handover`, { kind: "collection", code }),
    ).rejects.toThrow(/42[23]/);
  }
  await expect(row(page, shipment)).toContainText("Handover locked");
  await expectUsable(page);

  await row(page, shipment).click();
  await expect(card(page, "Stage update")).toContainText("Handover locked until");
  await expect(shown(card(page, "Handover attempts"), "by Sample Agent")).toHaveCount(5);
  await button(page, "Enter the code").click();
  await expect(page).toHaveURL(new RegExp(`office/handover\\?q=${shipment.number}`));
});

test("Show more reaches the oldest shipment, and few rows are drawn", async ({ server, open }) => {
  const office = await openOffice(server);
  const sender = await server.customer({ name: "Prolific Sender" });
  const booking = await office.booking(sender);
  const oldest = await sender.post("/shipments", booking);
  for (let count = 0; count < 99; count++) await sender.post("/shipments", booking);
  const page = await open(office.staff, "/office/shipments?q=prolific", desk);
  const rows = page.getByRole("link", { name: /ZW-/ });
  await rows.first().hover();
  await button(page, "Show more").dispatchEvent("click");
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row(page, oldest)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  // Rows that were scrolled past are let go a moment later.
  await expect.poll(() => rows.count()).toBeLessThan(60);
});
