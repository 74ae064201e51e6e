import { button, field } from "./support/booking";
import { card, pickDay, radio, row, save, select, shown } from "./support/desk";
import { desk, expect, test } from "./support/fixtures";
import { DEPOT, DOOR, inDays, openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

async function routeName(office, { id }) {
  return (await office.staff.get(`/shipments/${id}`)).routeName;
}

test("a container is opened, loaded in three ways, and a shipment moved out", async ({ server, open }) => {
  const office = await openOffice(server);
  const sender = await server.customer();
  const collect = () => office.shipmentAt(sender, "collected");
  const [pasted, ticked, byRoute, elsewhere] = [
    await collect(),
    await collect(),
    await collect(),
    await collect(),
  ];
  const pending = await office.shipmentAt(sender, "pending_confirmation");
  const other = await office.container([elsewhere]);
  const page = await open(office.staff, "/office/containers", desk);
  await button(page, "Open a container").click();
  await field(page, "Container number").fill("csqu 305438 4");
  await button(page, "Save container").click();
  await expect(shown(page, "The check digit of CSQU3054384 should be 3")).toBeVisible();
  await field(page, "Container number").fill("csqu 305438 3");
  await save(page, "Save container");
  await expect(shown(page, "Nothing loaded yet")).toBeVisible();

  await button(page, "Load shipments").click();
  await radio(page, "Paste").click();
  await field(page, "Shipment numbers").fill(
    `Number\tTown\n${pasted.number.toLowerCase()}\tHarare\n\nZW-00000\n${pending.number}\nZW-12`,
  );
  await expectUsable(page);
  await button(page, "Load shipments").click();
  await expect(shown(page, "1 shipment loaded")).toBeVisible();
  await expect(page.getByRole("main")).toContainText(
    `Row 4 · ZW-00000There is no such shipment.Row 5 · ${pending.number}It has not been collected.Row 6"ZW-12" is not`,
  );
  await expectUsable(page);

  await button(page, "Load more").click();
  await radio(page, "Tick").click();
  await page.getByRole("checkbox", { name: ticked.number }).click();
  await expectUsable(page);
  await button(page, "Load 1 shipment").click();
  await button(page, "Load more").click();
  await radio(page, "By route and date").click();
  await select(page, "Route", await routeName(office, byRoute));
  await button(page, "Load shipments").click();
  await expect(shown(page, `It is in container ${other.number}.`)).toBeVisible();
  await button(page, "Done").click();
  await expect(shown(page, "Collected: 3")).toBeVisible();
  await expectUsable(page);

  await button(page, `Transfer ${ticked.number}`).click();
  await radio(page, other.number).click();
  await save(page, "Save");
  await button(page, `Transfer ${byRoute.number}`).click();
  await radio(page, "No container").click();
  await save(page, "Save");
  await expect(page.getByRole("link", { name: /ZW-/ })).toHaveCount(1);
  await expect(row(page, pasted)).toBeVisible();
  expect((await office.staff.get(`/shipments/${ticked.id}`)).containerNumber).toBe(other.number);
});

test("a container's new date needs a reason, and its news reaches the sender", async ({ server, open }) => {
  const office = await openOffice(server);
  const sender = await server.customer();
  const shipment = await office.shipmentAt(sender, "on_the_water");
  const asSender = () => sender.get(`/shipments/${shipment.id}`);
  const container = await office.container([shipment], { expectedArrival: inDays(10) });
  const page = await open(office.staff, "/office/containers");
  await expect(button(page, new RegExp(container.number))).toContainText("On the water: 1");
  await expectUsable(page);
  await button(page, new RegExp(container.number)).click();

  await button(page, "Edit").click();
  await pickDay(page, "Expected in Zimbabwe", inDays(17));
  await button(page, "Save container").click();
  await expect(shown(page, "Enter why the date has changed.")).toBeVisible();
  await field(page, "Why the date has changed").fill("Waiting for a berth");
  await save(page, "Save container");
  expect((await asSender()).window).toEqual({ from: inDays(19), to: inDays(24) });

  await button(page, "Set window").click();
  await pickDay(page, "First day", inDays(22));
  await pickDay(page, "Last day", inDays(26));
  await field(page, "Reason").fill("Held for inspection");
  await save(page, "Save window");
  await button(page, "Post a notice").click();
  await field(page, "Notice").fill("Released today");
  await save(page, "Post notice");
  const told = await asSender();
  expect([told.window.to, told.timeline.at(-1).text]).toEqual([inDays(26), "Released today"]);
  await button(page, "Withdraw: Released today").click();
  await save(page, "Withdraw notice");
  await expect(card(page, "Notices")).toContainText("Withdrawn");
});

test("a route's preview says who cannot move, and only the ticked move", async ({ server, open }) => {
  const office = await openOffice(server);
  const sender = await server.customer();
  const shipments = [];
  for (const status of ["collected", "collected", "collected", "pending_confirmation"] as const) {
    shipments.push(await office.shipmentAt(sender, status));
  }
  const page = await open(office.staff, "/office/moves", desk);
  await radio(page, "A route and date").click();
  await button(page, "Preview").click();
  await expect(shown(page, "Choose a route.")).toBeVisible();
  await select(page, "Route", await routeName(office, shipments[0]));
  await field(page, "Note (optional)").fill("Sailed from Tilbury");
  await radio(page, "Earlier").click();
  await expectUsable(page);
  await button(page, "Preview").click();
  await expect(shown(page, "That time is before its previous stage.")).toHaveCount(3);
  await expect(button(page, "Move 0 shipments")).toBeDisabled();

  await button(page, "Back").click();
  await radio(page, "Just now").click();
  await button(page, "Preview").click();
  await page.getByRole("checkbox", { name: shipments[1].number }).click();
  await expectUsable(page);
  await radio(page, "Cannot: 1").click();
  await expect(shown(page, 'It is at "Pending confirmation"')).toBeVisible();
  await button(page, "Move 2 shipments").click();
  await expect(shown(page, '2 shipments moved to "On the water"')).toBeVisible();
  const after = await Promise.all(shipments.map(({ id }) => sender.get(`/shipments/${id}`)));
  expect(after.map(({ status }) => status)).toEqual([
    "on_the_water",
    "collected",
    "on_the_water",
    "pending_confirmation",
  ]);
  expect(after[0].timeline.at(-1).text).toBe("Sailed from Tilbury");
});

test("sending out one city leaves the other recipients waiting", async ({ server, open }) => {
  const office = await openOffice(server);
  const sender = await server.customer();
  const both = await office.shipmentAt(sender, "on_the_water", [DOOR, DEPOT]);
  const harare = await office.shipmentAt(sender, "on_the_water");
  const container = await office.container([both, harare]);
  const page = await open(office.staff, `/office/containers/${container.id}`);
  await button(page, 'Move to "Arrived in Zimbabwe"').click();
  await button(page, "Preview").click();
  await button(page, "Move 2 shipments").click();
  await button(page, "Make another move").click();
  await radio(page, "Out for delivery").click();
  await button(page, "Preview").click();
  await select(page, "City", "Bulawayo");
  await button(page, "Move 1 shipment").click();
  await expect(shown(page, '1 shipment moved to "Out for delivery"')).toBeVisible();
  const { recipients } = await sender.get(`/shipments/${both.id}`);
  expect(recipients.map(({ outForDeliveryAt }) => Boolean(outForDeliveryAt))).toEqual([false, true]);
  expect((await sender.get(`/shipments/${harare.id}`)).status).toBe("arrived_zimbabwe");
});
