import { DAY_MS } from "@ips/shared/days";
import { button, field } from "./support/booking";
import { card, pickDay, radio, save, shown } from "./support/desk";
import { desk, expect, test } from "./support/fixtures";
import { DEPOT, DOOR, inDays, openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

async function openShipment({ server, open }, status, recipients?) {
  const office = await openOffice(server);
  const sender = await server.customer();
  const shipment = await office.shipmentAt(sender, status, recipients);
  const page = await open(office.staff, `/office/shipments/${shipment.id}`, desk);
  await expect(card(page, "History")).toBeVisible();
  return { page, history: card(page, "History"), asSender: () => sender.get(`/shipments/${shipment.id}`) };
}

test("rejecting a booking needs a reason, which the sender gets", async ({ server, open }) => {
  const { page, history, asSender } = await openShipment({ server, open }, "pending_confirmation");
  await expectUsable(page);
  await button(page, "Reject").click();
  await button(page, "Reject booking").click();
  await expect(shown(page, "Enter a reason.")).toBeVisible();
  await field(page, "Reason").fill("We cannot carry paint");
  await save(page, "Reject booking");
  await expect(history).toContainText("by Sample Clerk");
  await expect(button(page, /Confirm|Cancel shipment|Post a notice/)).toHaveCount(0);
  expect(await asSender()).toMatchObject({ status: "rejected", rejectReason: "We cannot carry paint" });
});

test("a quoted booking with no date is confirmed with one", async ({ server, open }) => {
  const { staff, booking } = await openOffice(server);
  const sender = await server.customer();
  const asked = {
    description: "An upright piano, wrapped and on a pallet",
    postcode: "ZE1 0AA",
    destinationCity: "Harare",
  };
  const quote = await sender.post("/quotes", asked);
  await staff.post(`/quotes/${quote.id}/answer`, { price: "640", currency: "GBP", validUntil: inDays(5) });
  const undated = {
    quoteId: quote.id,
    routeId: undefined,
    collectionDate: undefined,
    collectionPostcode: asked.postcode,
  };
  const { id } = await sender.post("/shipments", { ...(await booking(sender)), ...undated });
  const page = await open(staff, `/office/shipments/${id}`);
  await button(page, "Confirm").click();
  await expect(shown(page, "Choose one to confirm it.")).toBeVisible();
  await pickDay(page, "Collection date", inDays(4));
  await button(page, "Confirm").click();
  await expect(card(page, "Stage update")).toBeVisible();
  expect(await sender.get(`/shipments/${id}`)).toMatchObject({
    status: "booking_confirmed",
    collectionDate: inDays(4),
  });
});

test("a move cannot be dated before the last, and recipients go out one by one", async ({ server, open }) => {
  const { page, history, asSender } = await openShipment({ server, open }, "on_the_water", [DOOR, DEPOT]);
  await button(page, 'Move to "Arrived in Zimbabwe"').click();
  await field(page, "Note (optional)").fill("Cleared at Mutare");
  await radio(page, "Earlier").click();
  await field(page, "Time").fill("25:00");
  await button(page, "Update stage").click();
  await expect(shown(page, "Enter the time, like 14:30.")).toBeVisible();
  await field(page, "Time").fill("9.30");
  await button(page, "Update stage").click();
  await expect(shown(page, "That time is before its previous stage.")).toBeVisible();
  await expectUsable(page);
  await radio(page, "Just now").click();
  await save(page, "Update stage");
  await expect(history).toContainText("Cleared at Mutare");

  await button(page, 'Move to "Out for delivery"').click();
  await page.getByRole("checkbox", { name: DEPOT.name }).click();
  await save(page, "Update stage");
  expect((await asSender()).recipients.map(({ outForDeliveryAt }) => Boolean(outForDeliveryAt))).toEqual([
    true,
    false,
  ]);
  await button(page, "Send out the others").click();
  await save(page, "Update stage");
  await expect(history).toContainText(`Ready to collect at Bulawayo depot for ${DEPOT.name}`);
  await expect(button(page, "Send out the others")).toHaveCount(0);
});

test("notices, the window and seals are set and taken back", async ({ server, open }) => {
  const { page, history, asSender } = await openShipment({ server, open }, "on_the_water", [DOOR, DEPOT]);
  await button(page, "Post a notice").click();
  await radio(page, "Customs").click();
  await field(page, "Notice").fill("Bring <b>ID</b>");
  await radio(page, DEPOT.name).click();
  await save(page, "Post notice");
  await expect(history).toContainText(`Customs · ${DEPOT.name}Bring <b>ID</b>`);
  await button(page, /^Withdraw: /).click();
  await save(page, "Withdraw notice");
  await expect(history).toContainText("Withdrawn");
  expect(JSON.stringify(await asSender())).not.toContain("Bring");

  const formula = (await asSender()).window;
  await button(page, "Set window").click();
  await pickDay(page, "First day", inDays(10));
  await pickDay(page, "Last day", inDays(15));
  await field(page, "Reason").fill("An earlier sailing");
  await save(page, "Save window");
  expect((await asSender()).window).toEqual({ from: inDays(10), to: inDays(15) });
  await button(page, "Clear window").click();
  await field(page, "Reason").fill("It missed that sailing");
  await save(page, "Yes, clear it");
  expect((await asSender()).window).toEqual(formula);

  await button(page, "Record a seal").click();
  await field(page, "Seal code").fill("ms 4471");
  await save(page, "Save seal");
  await button(page, "Void MS4471").click();
  await field(page, "Reason").fill("Cut by customs");
  await save(page, "Void seal");
  await expect(card(page, "Seals")).toContainText("Cut by customs");
  await expectUsable(page);
});

test("staff change the date, correct a recipient and cancel, each with a reason", async ({
  server,
  open,
}) => {
  const { page, history, asSender } = await openShipment({ server, open }, "booking_confirmed");
  await button(page, "Change date").click();
  await pickDay(page, "New date", inDays(6));
  await field(page, "Reason").fill("The van is full");
  await save(page, "Save date");
  await expect(history).toContainText("The van is full");

  await button(page, `Edit ${DOOR.name}`).click();
  await field(page, "Street address").fill("9 Sample Avenue");
  await button(page, "Save recipient").click();
  await expect(shown(page, "Enter a reason.")).toBeVisible();
  await field(page, "Reason").fill("They have moved");
  await save(page, "Save recipient");
  await expect(card(page, "Recipient")).toContainText("9 Sample Avenue");

  await button(page, "Cancel shipment").click();
  await field(page, "Reason").fill("The sender asked");
  await save(page, "Yes, cancel it");
  expect(await asSender()).toMatchObject({ status: "cancelled", collectionDate: inDays(6) });
});

test("a move that is dated back keeps both times", async ({ emptyServer, open }) => {
  const sender = await emptyServer.customer();
  const { id } = await (await openOffice(emptyServer)).shipmentAt(sender, "collected");
  const threeDaysMs = 3 * DAY_MS;
  await emptyServer.skipAhead(threeDaysMs);
  const staff = await emptyServer.staff();
  const page = await open(staff, `/office/shipments/${id}`, { ...desk, timezoneId: "Africa/Harare" });
  await page.clock.setSystemTime(Date.now() + threeDaysMs);
  await button(page, 'Move to "On the water"').click();
  await radio(page, "Earlier").click();
  await pickDay(page, "Day", inDays(2));
  await field(page, "Time").fill("2.30 pm");
  await save(page, "Update stage");
  await expect(card(page, "History")).toContainText(/14:30 · recorded .* · by Sample Clerk/);
  expect((await staff.get(`/shipments/${id}`)).timeline.at(-1).at).toBe(`${inDays(2)}T12:30:00.000Z`);
});
