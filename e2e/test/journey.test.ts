import type { Page } from "@playwright/test";
import { button, calendarDay, collectOn, continueTo, field, inDays } from "./support/booking";
import { fakeCamera } from "./support/camera";
import { giveCode, heading, scan } from "./support/door";
import { desk, expect, test } from "./support/fixtures";
import { password } from "./support/server";

test.use(fakeCamera);

const day = inDays(4);

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

const goTo = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name, exact: true }).click();

async function setUpOffice(staff: Page) {
  await goTo(staff, "Prices");
  await fill(staff, { "Drum in GBP": "£280", "Seal for Drum in GBP": "5" });
  await button(staff, "Save prices").click();
  await expect(field(staff, "Drum in GBP")).toHaveValue("280.00");

  await goTo(staff, "Routes");
  await button(staff, "Add a route").click();
  await fill(staff, { "Route name": "Leicester run", Region: "Midlands", Postcodes: "le" });
  await (await calendarDay(staff, day)).click();
  await button(staff, "Save route").click();
  await expect(button(staff, /Leicester run/)).toBeVisible();

  await goTo(staff, "Team");
  await button(staff, "Add a colleague").click();
  await staff.getByRole("radio", { name: /agent/i }).click();
  await fill(staff, {
    "Full name": "Sample Agent",
    Phone: "07400 123457",
    Email: "agent@example.com",
    "First password": password,
  });
  await button(staff, "Add").click();
  await expect(staff.getByRole("group", { name: "Sample Agent" })).toBeVisible();
  await goTo(staff, "Dashboard");
}

async function signUpAndBook(customer: Page) {
  await customer.getByRole("button", { name: /Sign up|Create an account/ }).click();
  await expect(field(customer, "Full name")).toBeVisible();
  await fill(customer, {
    "Full name": "Sample Sender",
    Phone: "07400 123456",
    Postcode: "le15ww",
    "Town or city": "Leicester",
    Email: "sender@example.com",
    Password: password,
  });
  await button(customer, "Sign up").click();
  await button(customer, "New Booking").click();
  await button(customer, "More: Drum").click();
  await continueTo(customer, "Collection");
  await collectOn(customer, day);
  await button(customer, "Add a recipient").click();
  await fill(customer, {
    "Full name": "First recipient",
    Phone: "077 123 4567",
    "City or town": "Harare",
    "Street address": "1 Sample Road",
  });
  await button(customer, "Save recipient").click();
  await expect(customer.getByRole("checkbox", { name: "First recipient" })).toBeChecked();
  await continueTo(customer, "Seals");
  await customer.getByRole("checkbox", { name: "Seal my items" }).click();
  await continueTo(customer, "Review");
  await expect(customer.getByRole("group", { name: "Total" })).toContainText("570.00 GBP");
  await button(customer, "Submit").click();
  return customer.getByRole("heading", { name: /^ZW-\d+$/ }).innerText();
}

async function readCode(customer: Page, name: string) {
  await button(customer, `Show ${name}`).click();
  return customer
    .getByRole("group", { name: "Codes" })
    .getByText(/^\d{6}$/)
    .innerText();
}

test("the whole journey, from an empty office to delivery, with the customer's page never reloaded", async ({
  emptyServer,
  open,
  page: customer,
  browser,
}) => {
  test.slow();
  const staff = await open(await emptyServer.staff(), "/office", desk);
  await setUpOffice(staff);

  let loads = 0;
  customer.on("load", () => loads++);
  await customer.goto(emptyServer.url);
  const number = await signUpAndBook(customer);
  const expectStage = (name: string) =>
    expect(customer.getByRole("listitem", { name: new RegExp(`Current stage: ${name}`) })).toBeVisible();

  await staff.getByRole("link", { name: new RegExp(number) }).click();
  await button(staff, "Confirm").click();
  await expectStage("Booking confirmed");

  const agent = await browser.newPage();
  await agent.goto(emptyServer.url);
  await fill(agent, { Email: "agent@example.com", Password: password });
  await button(agent, "Sign in").click();
  await scan(customer, agent, number);
  await field(agent, "Seal code").fill("seal-1, seal-2");
  await giveCode(agent, "Collection", await readCode(customer, "collection code"));
  await expectStage("Collected");
  await expect(customer.getByText("SEAL-2")).toBeVisible();
  await button(agent, "Next handover").click();

  for (const stage of ["On the water", "Arrived in Zimbabwe", "Out for delivery"]) {
    await button(staff, `Move to "${stage}"`).click();
    await button(staff, "Update stage").click();
    await expectStage(stage);
  }

  await scan(customer, agent, number);
  await expect(agent.getByText("SEAL-1, SEAL-2")).toBeVisible();
  await giveCode(agent, "Delivery", await readCode(customer, "delivery code for First recipient"));
  await expect(heading(agent, "Delivered")).toBeVisible();
  await expect(button(customer, "View delivery note")).toBeVisible();
  await expect(customer.getByRole("img", { name: "QR code" })).toHaveCount(0);
  expect(loads).toBe(1);
  await agent.close();
});
