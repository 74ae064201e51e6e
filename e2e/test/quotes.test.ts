import { DAY_MS } from "@ips/shared/days";
import { button, continueTo, field, inDays } from "./support/booking";
import { expectPictureWidth, pick, picture } from "./support/files";
import { desk, expect, test } from "./support/fixtures";
import { DOOR } from "./support/office";
import { expectUsable } from "./support/usable";

const asked = {
  description: "An upright piano, 150 by 60 by 120 cm",
  postcode: "ZE2 9AA",
  destinationCity: "Harare",
};

const alert = (page, text: string) => page.getByRole("alert").filter({ hasText: text });
const price = (page) => page.getByRole("group", { name: "Price" });

async function answeredQuote(server, validUntil: string) {
  const sender = await server.customer();
  const { id } = await sender.post("/quotes", asked);
  await (await server.staff()).post(`/quotes/${id}/answer`, { price: "640.00", currency: "GBP", validUntil });
  return { sender, id };
}

test("acceptance 5: expired quote", async ({ emptyServer, open }) => {
  const { sender, id } = await answeredQuote(emptyServer, inDays(0));
  await emptyServer.skipAhead(DAY_MS);
  const page = await open(sender, `/quotes/${id}`);
  await expect(price(page)).toContainText("Expired");
  await button(page, "Book at this price").click();
  await expect(alert(page, "Quote expired")).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/quotes/${id}$`));
  await expectUsable(page);

  const office = await open(await emptyServer.staff(), "/office/quotes", desk);
  await office.getByRole("radio", { name: "Expired" }).click();
  await button(office, /upright piano/).click();
  await field(office, "Price").fill("700");
  await button(office, "Send reply").click();
  await expect(office.getByText("No expired quotes")).toBeVisible();
  await button(page, "Book at this price").click();
  await expect(alert(page, "new price")).toBeVisible();
  await expect(price(page)).toContainText("£700.00");
});

test("acceptance 6: booking a valid quote", async ({ server, open }) => {
  const { sender } = await answeredQuote(server, inDays(3));
  await sender.post("/recipients", DOOR);
  const page = await open(sender, "/quotes");
  await button(page, /£640\.00/).click();
  await expect(price(page)).toContainText("Valid until");
  await expectUsable(page);
  await button(page, "Book at this price").click();
  await continueTo(page, "Collection");
  await field(page, "Street address").fill("1 Sample Street");
  await continueTo(page, "Recipients");
  await page.getByRole("checkbox", { name: DOOR.name }).click();
  await continueTo(page, "Seals");
  await continueTo(page, "Review");
  await button(page, "Submit").click();
  await expect(page.getByRole("group", { name: "Payment" })).toContainText("£640.00");

  await button(page, "Back").click();
  await expect(price(page)).toContainText("Booked");
  await expect(button(page, "Book at this price")).toBeHidden();
  await button(page, "Open the shipment").click();
  await expect(page.getByRole("group", { name: "Payment" })).toContainText("£640.00");
});

test("a request with photos reaches the office, and its price comes back", async ({ server, open }) => {
  const page = await open(await server.customer({ name: "Sample Pianist" }), "/quotes");
  await button(page, "Get Quote").click();
  await field(page, "What are you sending?").fill("A piano");
  await field(page, "Destination city or town").fill("Mutare");
  await button(page, "Ask for a quote").click();
  await expect(alert(page, "at least 30 characters")).toBeVisible();
  await field(page, "What are you sending?").fill(asked.description);
  await pick(page, "Choose from gallery", [
    await picture(401),
    await picture(402),
    await picture(403, 300, "webp"),
  ]);
  await button(page, "Remove photo 1").click();
  await field(page, "Collection postcode").fill("nowhere");
  await button(page, "Ask for a quote").click();
  await expect(alert(page, "Enter a UK postcode")).toBeVisible();
  await expectUsable(page);
  await field(page, "Collection postcode").fill("le15ww");
  await button(page, "Ask for a quote").click();
  await expect(button(page, /LE1 5WW to Mutare.*Waiting for a price/)).toBeVisible();
  await expectUsable(page);

  const office = await open(await server.staff(), "/office/quotes", desk);
  await button(office, /Sample Pianist/).click();
  await expectPictureWidth(office, "Photo 1", 402);
  await expectPictureWidth(office, "Photo 2", 403);
  await field(office, "Price").fill("1.500");
  await button(office, "Send reply").click();
  await expect(alert(office, "more than one way")).toBeVisible();
  await expectUsable(office);
  await field(office, "Price").fill("£1,500.00");
  await button(office, "Send reply").click();
  await expect(office.getByText("Reply sent")).toBeVisible();
  await expect(button(office, /Sample Pianist/)).toBeHidden();

  await button(page, /LE1 5WW to Mutare/).click();
  await expect(price(page)).toContainText("£1,500.00");
  await expectPictureWidth(page, "Photo 1", 402);
});

test("a declined quote shows the office's reason", async ({ server, open }) => {
  const sender = await server.customer({ name: "Sample Welder" });
  const { id } = await sender.post("/quotes", asked);
  const office = await open(await server.staff(), "/office/quotes");
  await button(office, /Sample Welder/).click();
  await button(office, "Decline").click();
  await field(office, "Reason (optional)").fill("Too heavy for the van.");
  await button(office, "Decline quote").click();
  await expect(office.getByText("Quote declined")).toBeVisible();
  await expect(price(await open(sender, `/quotes/${id}`))).toContainText("Too heavy for the van.");
});

test("a request survives leaving the screen, going offline and a lost reply, and is made once", async ({
  server,
  open,
}) => {
  const sender = await server.customer();
  const page = await open(sender, "/quotes");
  await button(page, "Get Quote").click();
  await field(page, "What are you sending?").fill(asked.description);
  await button(page, "Back").click();
  await button(page, "Get Quote").click();
  await expect(field(page, "What are you sending?")).toHaveValue(asked.description);
  await field(page, "Destination city or town").fill("Gweru");
  await pick(page, "Take a photo", await picture(400, 300, "jpeg"));
  await expect(button(page, "Remove photo 1")).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, "Ask for a quote")).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, "Ask for a quote")).toBeEnabled();
  await page.route(`${server.url}/quotes`, (call) => call.fetch().then(() => call.abort()), { times: 1 });
  await button(page, "Ask for a quote").click();
  await expect(alert(page, "Could not reach the server")).toBeVisible();
  await button(page, "Ask for a quote").click();
  await expect(button(page, /to Gweru/)).toBeVisible();
  expect((await sender.get("/quotes")).items).toMatchObject([{ photoKeys: [expect.any(String)] }]);
  await button(page, "Get Quote").click();
  await expect(field(page, "What are you sending?")).toHaveValue("");
});
