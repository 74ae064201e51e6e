import { expect, test } from "./support/fixtures";
import { openOffice } from "./support/office";
import { cardOf, liveBadge, stage, stored } from "./support/tracking";
import { expectUsable } from "./support/usable";

/** Home, once a shipment that was never opened has been saved on the device. */
async function homeWithSavedShipment(open, server, options = {}) {
  const [office, sender] = [await openOffice(server), await server.customer()];
  const shipment = await office.shipmentAt(sender, "on_the_water");
  const page = await open(sender, "/", options);
  await expect.poll(() => stored(page)).toContain(shipment.qrToken);
  return { page, shipment };
}

test("acceptance 11: offline, three weeks on and after a restart, a shipment and its codes can be read", async ({
  open,
  server,
}) => {
  const { page, shipment } = await homeWithSavedShipment(open, server, { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 21 * 86_400_000);
  await page.reload();

  const banner = page.getByRole("status").filter({ hasText: "Offline · updated 21 days ago" });
  await expect(banner).toBeVisible();
  await cardOf(page, shipment).click();
  await expect(stage(page, "Current stage: On the water")).toContainText("day 22");
  await expect(banner).toBeVisible();
  await expect(liveBadge(page)).toBeHidden();
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  await page.getByRole("button", { name: /Show delivery code/ }).click();
  await expect(page.getByText(shipment.deliveryCode)).toBeVisible();
  await expect(page.getByRole("button", { name: /Upload/ })).toBeDisabled();
  await expectUsable(page);
});

test("the saved list is shown before any request has been answered", async ({ open, server }) => {
  const { page, shipment } = await homeWithSavedShipment(open, server);
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    () => undefined,
  );
  await page.reload();
  await expect(cardOf(page, shipment)).toContainText("On the water");
  await expect(liveBadge(page)).toBeHidden();
});

test("signing out wipes every shipment, code and mark from the device", async ({ open, server }) => {
  const { page } = await homeWithSavedShipment(open, server);
  await page.getByRole("link", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect.poll(() => stored(page)).toBe("{}");
});
