import { readFileSync } from "node:fs";
import { button } from "./support/booking";
import { expect, test } from "./support/fixtures";
import { openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

const keptCount = (page) =>
  page.evaluate(async () =>
    (await caches.has("documents")) ? (await (await caches.open("documents")).keys()).length : 0,
  );

test("documents that were never opened can be read offline, and are wiped at sign-out", async ({
  server,
  open,
}) => {
  const { shipmentAt, carry } = await openOffice(server);
  const sender = await server.customer();
  const shipment = await shipmentAt(sender, "out_for_delivery");
  const page = await open(sender, "/", { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => keptCount(page)).toBe(1);
  const { documents } = await carry(sender, shipment, "delivered");
  await expect.poll(() => keptCount(page)).toBe(2);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("delivery_note");

  await page.context().setOffline(true);
  await page.goto(`${sender.appUrl}/shipments/${shipment.id}`);
  await expect(button(page, "Upload proof")).toBeDisabled();
  await expect(page.getByRole("group", { name: "Payment" })).toContainText("You are offline");
  await expectUsable(page);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Download delivery note").click(),
  ]);
  expect(download.suggestedFilename()).toBe(`Delivery note ${shipment.number}.pdf`);
  const { fileKey } = documents.find(({ kind }) => kind === "delivery_note");
  const served = await fetch(`${server.url}/files/${fileKey}`, {
    headers: { Authorization: `Bearer ${sender.accessToken}` },
  });
  expect(readFileSync(await download.path()).equals(Buffer.from(await served.arrayBuffer()))).toBe(true);
  await Promise.all([page.waitForEvent("popup"), button(page, "View invoice").click()]);

  await page.context().setOffline(false);
  await page.goto(`${sender.appUrl}/profile`);
  await button(page, "Sign out").click();
  await expect.poll(() => keptCount(page)).toBe(0);
});
