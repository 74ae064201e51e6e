import { showDay } from "@ips/shared/date-wording";
import { NO_ROUTE_MESSAGE } from "@ips/shared/rules";
import { button, calendarDay, collectOn, continueTo, field, inDays, reachReview } from "./support/booking";
import { expect, test } from "./support/fixtures";
import { expectUsable } from "./support/usable";

const day = inDays(5);
const prices = (drum = "95") => ({
  items: [
    { itemType: "drum", currency: "GBP", unitPrice: drum, sealPrice: "5" },
    { itemType: "trunk", currency: "GBP", unitPrice: "120", sealPrice: "4" },
  ],
});

/** A route that no other test file uses, and a sender on it with one saved recipient. */
async function setUp(server) {
  const staff = await server.staff();
  await staff.put("/price-rules", prices());
  for (const { id, name } of (await staff.get("/routes")).items) {
    if (name === "Truro run") await staff.patch(`/routes/${id}`, { active: false });
  }
  const route = await staff.post("/routes", {
    name: "Truro run",
    region: "South West",
    country: "GB",
    postcodePrefixes: ["TR"],
    collectionDates: [inDays(1), day, inDays(12)],
  });
  const sender = await server.customer({ postcode: "TR1 2AB", city: "Truro" });
  const recipient = await sender.post("/recipients", {
    name: "First recipient",
    phone: "0771234567",
    city: "Harare",
    addressLine: "1 Sample Road",
  });
  return { staff, route, sender, recipient };
}

const group = (page, name: string) => page.getByRole("group", { name, exact: true });
const alert = (page, text: string) => page.getByRole("alert").filter({ hasText: text });
const booked = async (sender) => (await sender.get("/shipments")).items;

async function submit(page) {
  await button(page, "Submit").click();
  await expect(page).toHaveURL(/\/shipments\//);
}

test("acceptance 3: server pricing", async ({ server, open }) => {
  const { sender } = await setUp(server);
  const page = await open(sender, "/book");
  await button(page, "More: Drum").click();
  await reachReview(page, day, "First recipient");
  await expect(group(page, "Total")).toContainText("190.00 GBP");
  await expectUsable(page);
  await submit(page);
  const [{ id }] = await booked(sender);
  expect(await sender.get(`/shipments/${id}`)).toMatchObject({
    status: "pending_confirmation",
    total: "190.00",
    collectionDate: day,
    collectionAddress: "1 Sample Street, Truro",
  });
  await page.goto(`${sender.appUrl}/book`);
  await expect(group(page, "Drum")).toHaveText("1");
});

test("acceptance 10: two recipients", async ({ server, open }) => {
  const { sender } = await setUp(server);
  const page = await open(sender, "/book");
  await button(page, "More: Drum").click({ clickCount: 2 });
  await button(page, "Add another item").click();
  await group(page, "Item 2").getByRole("button", { name: "Item: Drum" }).click();
  await page.getByRole("radio", { name: "Trunk" }).click();
  await group(page, "Item 2").getByLabel("Description").fill("School books");
  await expectUsable(page);
  await continueTo(page, "Collection");
  await collectOn(page, day);

  await page.getByRole("checkbox", { name: "First recipient" }).click();
  await button(page, "Add a recipient").click();
  await field(page, "Full name").fill("Second recipient");
  await field(page, "Phone").fill("071 234 5678");
  await field(page, "City or town").fill("bulawayo");
  await page.getByRole("radio", { name: "Depot collection" }).click();
  await button(page, "Save recipient").click();
  await button(page, "More: First recipient").click({ clickCount: 2 });
  await button(page, "Continue").click();
  await expect(alert(page, "Assign exactly 3 drums")).toBeVisible();
  await button(page, "More: Second recipient").click();
  await page.getByRole("radio", { name: "Second recipient" }).click();
  await expectUsable(page);
  await continueTo(page, "Seals");
  await page.getByRole("checkbox", { name: "Seal my items" }).click();
  await expectUsable(page);
  await continueTo(page, "Review");
  await expect(group(page, "Total")).toContainText("£424.00");
  await submit(page);

  const [{ id }] = await booked(sender);
  expect((await sender.get(`/shipments/${id}`)).recipients).toMatchObject([
    { name: "First recipient", items: [{ itemType: "drum", quantity: 2 }] },
    {
      depotName: "Bulawayo depot",
      items: [{ itemType: "drum", quantity: 1 }, { description: "School books" }],
    },
  ]);
  await expect(group(page, "First recipient")).toContainText("2 drums");
  await expect(group(page, "First recipient")).not.toContainText("trunk");
  await expect(group(page, "Second recipient")).toContainText(/1 drum.*1 trunk.*School books/s);
});

test("a price that changes after Review is shown before anything is booked", async ({ server, open }) => {
  const { staff, sender } = await setUp(server);
  const page = await open(sender, "/book");
  await reachReview(page, day, "First recipient");
  await staff.put("/price-rules", prices("110"));
  await button(page, "Submit").click();
  await expect(page.getByText("The price changed from £95.00 to £110.00")).toBeVisible();
  await expect(group(page, "Total")).toContainText("£110.00");
  expect(await booked(sender)).toEqual([]);
  await submit(page);
  const [{ id }] = await booked(sender);
  expect((await sender.get(`/shipments/${id}`)).total).toBe("110.00");
});

test("a refusal leads to the step at fault", async ({ server, open }) => {
  const { staff, route, sender, recipient } = await setUp(server);
  const page = await open(sender, "/book");
  const refusedAt = async (step: string, message: string) => {
    await button(page, "Submit").click();
    await expect(page.getByRole("heading", { name: step, exact: true })).toBeVisible();
    await expect(alert(page, message)).toBeVisible();
  };
  await reachReview(page, day, "First recipient");

  await staff.patch(`/routes/${route.id}`, { collectionDates: [inDays(12)] });
  await refusedAt("Collection", `no collection on ${showDay(day)}`);
  await expect(page.getByText("cannot be booked for this postcode")).toBeVisible();
  await collectOn(page, inDays(12));
  await continueTo(page, "Seals");
  await continueTo(page, "Review");

  await sender.delete(`/recipients/${recipient.id}`);
  await sender.post("/recipients", { ...recipient, name: "Second recipient" });
  await refusedAt("Recipients", "not in your saved list");
  await page.getByRole("checkbox", { name: "Second recipient" }).click();
  await continueTo(page, "Seals");
  await continueTo(page, "Review");

  await staff.put("/price-rules", { items: prices().items.slice(1) });
  await refusedAt("Items", "no set price for drums");
  await expect(button(page, "Get Quote")).toBeVisible();
});

test("offline, a booking cannot be submitted, and waits at Review", async ({ server, open }) => {
  const { sender } = await setUp(server);
  const page = await open(sender, "/book");
  await reachReview(page, day, "First recipient");
  await page.context().setOffline(true);
  await expect(button(page, "Submit")).toBeDisabled();
  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, "Submit")).toBeEnabled();
  expect(await booked(sender)).toEqual([]);
  await submit(page);
});

test("a lost reply to Submit is retried without booking twice", async ({ server, open }) => {
  const { sender } = await setUp(server);
  const page = await open(sender, "/book");
  await reachReview(page, day, "First recipient");
  await page.route(`${server.url}/shipments`, (call) => call.fetch().then(() => call.abort()), { times: 1 });
  await button(page, "Submit").click();
  await expect(alert(page, "try again")).toBeVisible();
  await submit(page);
  expect(await booked(sender)).toHaveLength(1);
});

test("only bookable dates are offered, and a postcode with no route leads to Get Quote", async ({
  server,
  open,
}) => {
  const { sender } = await setUp(server);
  const page = await open(sender, "/book");
  await continueTo(page, "Collection");
  await expect(field(page, "Postcode")).toHaveValue("TR1 2AB");
  await expect(page.getByText(`Next: ${showDay(day)}, ${showDay(inDays(12))}`)).toBeVisible();
  await expect(await calendarDay(page, inDays(6))).toBeDisabled();
  await expectUsable(page);
  await field(page, "Postcode").fill("tr1");
  await button(page, "Continue").click();
  await expect(alert(page, "Enter the whole of a UK postcode")).toBeVisible();
  await expect(alert(page, "Enter the house number")).toBeVisible();
  await field(page, "Postcode").fill("ze29aa");
  await expect(page.getByText(NO_ROUTE_MESSAGE)).toBeVisible();
});

test("nothing typed is lost by going back, or by leaving the screen", async ({ server, open }) => {
  const { sender } = await setUp(server);
  const page = await open(sender, "/schedules");
  const pickDate = () =>
    group(page, "Truro run")
      .getByRole("button", { name: showDay(day) })
      .click();
  await pickDate();
  await field(page, "Description (optional)").fill("Blankets");
  await continueTo(page, "Collection");
  await expect(await calendarDay(page, day)).toBeChecked();
  await field(page, "Street address").fill("9 Sample Street");
  await button(page, "Back").click();
  await expect(field(page, "Description (optional)")).toHaveValue("Blankets");

  await page.goBack();
  await pickDate();
  await continueTo(page, "Collection");
  await expect(field(page, "Street address")).toHaveValue("9 Sample Street");
  await button(page, "Back").click();
  await button(page, "Start again").click();
  await expect(field(page, "Description (optional)")).toHaveValue("");
});

async function answeredQuote(staff, sender) {
  const asked = {
    description: "An upright piano, 150 by 60 by 120 cm",
    postcode: "ze29aa",
    destinationCity: "Harare",
  };
  const { id } = await sender.post("/quotes", asked);
  return staff.post(`/quotes/${id}/answer`, { price: "640", currency: "GBP", validUntil: inDays(3) });
}

async function reviewQuote(page) {
  await expect(page.getByText("Your quote: £640.00")).toBeVisible();
  await button(page, "Item: Drum").click();
  await page.getByRole("radio", { name: "Furniture" }).click();
  await continueTo(page, "Collection");
  await expect(field(page, "Postcode")).toHaveValue("ZE2 9AA");
  await expect(page.getByText("The office will agree one with you")).toBeVisible();
  await field(page, "Street address").fill("1 Sample Street");
  await continueTo(page, "Recipients");
  await page.getByRole("checkbox", { name: "First recipient" }).click();
  await continueTo(page, "Seals");
  await page.getByRole("checkbox", { name: "Seal my items" }).click();
  await continueTo(page, "Review");
}

test("a quote is booked at its price, with no route and no price rule", async ({ server, open }) => {
  const { staff, sender } = await setUp(server);
  const quote = await answeredQuote(staff, sender);
  const page = await open(sender, `/book?quoteId=${quote.id}`);
  await reviewQuote(page);
  await expect(group(page, "Total")).toContainText("£640.00");
  await submit(page);
  const { status, shipmentId } = await sender.get(`/quotes/${quote.id}`);
  expect(status).toBe("booked");
  expect(await sender.get(`/shipments/${shipmentId}`)).toMatchObject({
    total: "640.00",
    collectionDate: null,
  });
});

test("a quote that lapses between Review and Submit says Quote expired", async ({
  emptyServer: server,
  open,
}) => {
  const { staff, sender } = await setUp(server);
  const page = await open(sender, `/book?quoteId=${(await answeredQuote(staff, sender)).id}`);
  await reviewQuote(page);
  await server.skipAhead(5 * 86_400_000);
  await button(page, "Submit").click();
  await expect(alert(page, "Quote expired")).toBeVisible();
});
