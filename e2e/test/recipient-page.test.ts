import { expect, test } from "./support/fixtures";
import { DEPOT, DOOR, inDays, openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

/** A shipment for two recipients, at sea in a container, with a link for each. */
async function atSea(server) {
  const office = await openOffice(server);
  const sender = await server.customer();
  const shipment = await office.shipmentAt(sender, "on_the_water", [DOOR, DEPOT]);
  const container = await office.container([shipment], { expectedArrival: inDays(30) });
  const links = [];
  for (const { recipientId } of shipment.recipients) {
    links.push(await sender.post(`/shipments/${shipment.id}/links`, { recipientId }));
  }
  const notice = (text: string) =>
    office.staff.post(`/containers/${container.id}/notices`, { kind: "delay", text });
  return { office, sender, shipment, links, notice };
}

const badge = (page) => page.locator("#live");

test("is readable with scripts off, from one small request, and does not claim to be live", async ({
  server,
  browser,
}) => {
  const { shipment, links, notice } = await atSea(server);
  await notice("Waiting for a berth at Beira.");
  const page = await browser.newPage({ javaScriptEnabled: false });
  const requests = [];
  page.on("request", (request) => requests.push(request));
  await page.goto(links[0].url);

  await expect(page).toHaveTitle(`On the water · ${shipment.number}`);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("2 drums are on their way to you");
  await expect(page.getByText("Waiting for a berth at Beira.")).toBeVisible();
  await expect(badge(page)).toBeEmpty();
  expect(requests).toHaveLength(1);
  const { responseHeadersSize, responseBodySize } = await requests[0].sizes();
  expect(responseHeadersSize + responseBodySize).toBeLessThan(14_000);
  await page.close();
});

test("follows its own recipient to delivery, and shows a notice's markup as text", async ({
  server,
  page,
}) => {
  const { office, sender, shipment, links, notice } = await atSea(server);
  const depotPage = await page.context().newPage();
  await page.goto(links[0].url);
  await depotPage.goto(links[1].url);
  await expect(badge(page)).toHaveText("Live");

  await notice("Held at <b>Beira</b> <script>document.title='x'</script>");
  await expect(page.getByText("Held at <b>Beira</b> <script>")).toBeVisible();
  await expectUsable(page);

  await office.carry(sender, shipment, "out_for_delivery");
  await office.deliver(shipment.id, shipment.recipients[0]);
  await expect(page).toHaveTitle(/^Delivered/);
  await expect(page.getByRole("status")).toHaveText(/^Delivered/);
  await expect(depotPage).toHaveTitle(/^Ready to collect/);
  await expect(depotPage.getByRole("heading", { level: 1 })).toHaveText("1 trunk is ready to collect");
  await expectUsable(depotPage);
});

test("stops saying Live while it is cut off, and catches up afterwards", async ({ server, page }) => {
  const { links, notice } = await atSea(server);
  await page.goto(links[0].url);
  await expect(badge(page)).toHaveText("Live");

  await server.outage(() => expect(badge(page)).toHaveText("Not live"));
  await expect(badge(page)).toHaveText("Live", { timeout: 45_000 });

  await page.context().setOffline(true);
  await expect(badge(page)).toHaveText("Not live");
  await notice("Sailed from Durban.");
  await page.context().setOffline(false);
  await expect(page.getByText("Sailed from Durban.")).toBeVisible();
  await expect(badge(page)).toHaveText("Live");
});

test("goes dead on an open page when the link is withdrawn", async ({ server, page }) => {
  const { sender, shipment, links } = await atSea(server);
  await page.goto(links[0].url);
  await expect(badge(page)).toHaveText("Live");

  await sender.delete(`/shipments/${shipment.id}/links/${links[0].id}`);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("This link no longer works");
  await expect(page.locator("body")).not.toContainText(shipment.number);
  await expect(badge(page)).toBeEmpty();
});
