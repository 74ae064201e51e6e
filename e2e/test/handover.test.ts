import { button, field } from "./support/booking";
import { fakeCamera } from "./support/camera";
import { findByNumber, giveCode, heading, scan } from "./support/door";
import { desk, expect, test } from "./support/fixtures";
import { DEPOT, DOOR, openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

test.use(fakeCamera);

test("acceptance 8: correct delivery code", async ({ server, open }) => {
  const owner = await server.customer();
  const office = await openOffice(server);
  const shipment = await office.shipmentAt(owner, "out_for_delivery", [DOOR], ["DOOR-8"]);
  const customer = await open(owner, `/shipments/${shipment.id}`);
  const agent = await open(await server.agent());
  await expect(heading(agent, "Handover")).toBeVisible();
  await expectUsable(agent);
  await scan(customer, agent, shipment.number);
  await expect(agent.getByText("DOOR-8")).toBeVisible();
  await expectUsable(agent);
  await giveCode(agent, "Delivery", shipment.deliveryCode.replace(/.../, "$& "));
  await expect(heading(agent, "Delivered")).toBeVisible();

  const downloading = customer.waitForEvent("download");
  await button(customer, /^Download.* delivery note/i).click();
  const pdf = Buffer.concat(await (await (await downloading).createReadStream()).toArray());
  expect(pdf.toString("latin1", 0, 5)).toBe("%PDF-");
  expect((await owner.get(`/shipments/${shipment.id}`)).status).toBe("delivered");
});

test("acceptance 9: lockout", async ({ server, open }) => {
  const shipment = await (await openOffice(server)).shipmentAt(await server.customer(), "booking_confirmed");
  const wrong = shipment.collectionCode === "000000" ? "111111" : "000000";
  const page = await open(await server.agent());
  await findByNumber(page, shipment.number);
  for (const left of ["4 attempts", "3 attempts", "2 attempts", "1 attempt"]) {
    await giveCode(page, "Collection", wrong);
    await expect(page.getByText(`That code is wrong. ${left} left.`)).toBeVisible();
  }
  await expectUsable(page);
  await giveCode(page, "Collection", wrong);
  await expect(page.getByText("Locked for 30 minutes")).toBeVisible();
  await expect(field(page, "Collection code")).toHaveCount(0);

  const staff = await open(await server.staff(), `/office/handover?q=${shipment.number}`, desk);
  await expect(staff.getByText(/^Locked for (30|29) minutes/)).toBeVisible();
  await expectUsable(staff);
});

test("a lost reply is retried after another door and a restart of the app, and is recorded once", async ({
  server,
  open,
}) => {
  const owner = await server.customer();
  const office = await openOffice(server);
  const first = await office.shipmentAt(owner, "booking_confirmed");
  const second = await office.shipmentAt(owner, "out_for_delivery", [DOOR, DEPOT]);
  const page = await open(await server.agent());
  await findByNumber(page, first.number);
  await field(page, "Seal code").fill("lost-1");
  await button(page, "Add seal").click();
  await field(page, "Seal code").fill("lost-2");
  await page.route("**/handover", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await giveCode(page, "Collection", first.collectionCode);
  await expect(button(page, "Retry")).toBeVisible();
  await expectUsable(page);
  await button(page, "Back").click();

  await findByNumber(page, second.number);
  await page.getByRole("radio", { name: DEPOT.name }).click();
  await giveCode(page, "Delivery", second.recipients[1].deliveryCode);
  await button(page, "Next handover").click();
  const saved = () => page.evaluate(() => JSON.parse(localStorage.getItem('query:["visits"]') ?? "{}").data);
  await expect.poll(saved).toMatchObject([{ door: { id: first.id }, unanswered: {} }]);
  await page.reload();
  await button(page, "Retry").click();
  await expect(page.getByText("is recorded, with 2 seals")).toBeVisible();
  expect(await office.staff.get(`/shipments/${first.id}`)).toMatchObject({
    status: "collected",
    seals: [{ code: "LOST-1" }, { code: "LOST-2" }],
    desk: { attempts: [{ success: true }] },
  });
});
