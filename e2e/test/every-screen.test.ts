import type { Page } from "@playwright/test";
import { button, field } from "./support/booking";
import { picture, sendProof } from "./support/files";
import { test as base, desk, expect } from "./support/fixtures";
import { tabbingFaults, withinDialog } from "./support/keyboard";
import { textThatMisfits } from "./support/large-text";
import { type Account, startSampleOffice } from "./support/server";
import { expectUsable } from "./support/usable";

const test = base.extend<object, { sample: Awaited<ReturnType<typeof startSampleOffice>> }>({
  sample: [
    async ({ browserName: _name }, use) => {
      const sample = await startSampleOffice();
      await use(sample);
      await sample.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ sample }, use) => use(sample.url),
});
test.use({ viewport: { width: 320, height: 640 } });
test.describe.configure({ mode: "parallel", timeout: 300_000 });

async function check(page: Page, name: string) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  expect.soft([...(await textThatMisfits(page)), ...(await tabbingFaults(page))], name).toEqual([]);
  await expectUsable(page);
}

/** Checks each screen, and the dialogs that the buttons named after its path open. */
async function tour(page: Page, ...screens: [path: string, ...openers: (string | RegExp)[]][]) {
  for (const [path, ...openers] of screens) {
    await page.goto(`/app${path}`);
    await check(page, path);
    for (const opener of openers) {
      await withinDialog(button(page, opener).first(), () => check(page, `${path}: ${opener}`));
    }
  }
}

const shipmentAt = async (person: Account, status: string) =>
  (await person.get("/shipments")).items.find((shipment) => shipment.status === status);

test("the screens before sign-in, and a recipient's page", async ({ page, sample }) => {
  await tour(page, ["/sign-in"], ["/sign-up"], ["/reset-password"], ["/nowhere"]);
  const sender = await sample.person("customer");
  const { id, recipients } = await sender.get(`/shipments/${(await shipmentAt(sender, "on_the_water")).id}`);
  const link = await sender.post(`/shipments/${id}/links`, { recipientId: recipients[0].recipientId });
  await page.goto(link.url);
  await check(page, "A recipient's page");
});

test("a sender's screens", async ({ open, sample }) => {
  const sender = await sample.person("customer");
  const at = async (status: string) => `/shipments/${(await shipmentAt(sender, status)).id}`;
  const quote = (await sender.get("/quotes")).items.find(({ price }) => price);
  await tour(
    await open(sender),
    ["/"],
    [await at("pending_confirmation"), "Upload proof", "Cancel booking"],
    [await at("booking_confirmed"), /^Share with/],
    [await at("delivered")],
    ["/quotes"],
    ["/quotes/new"],
    [`/quotes/${quote.id}`],
    ["/recipients", "Add a recipient", /^Delete/],
    ["/profile", "Edit details", "Change password", "Request data deletion"],
    ["/schedules"],
    ["/assistant"],
    ["/book", /^Item: /],
  );
});

test("each step of a booking, by keyboard alone", async ({ open, sample }) => {
  const page = await open(await sample.person("customer"), "/book");
  const onTo = async (step: string) => {
    await button(page, "Continue").press("Enter");
    await expect(page.getByRole("heading", { name: step, exact: true })).toBeVisible();
  };
  const tick = async (control) => {
    await control.press("Space");
    await expect(control).toBeChecked();
  };
  await onTo("Collection");
  await field(page, "Street address").fill("1 Sample Street");
  await tick(page.getByRole("checkbox", { name: /day \d/, disabled: false }).first());
  await check(page, "Collection");
  await onTo("Recipients");
  await tick(page.getByRole("checkbox", { name: "First recipient" }));
  await check(page, "Recipients");
  await onTo("Seals");
  await check(page, "Seals");
  await onTo("Review");
  await check(page, "Review");
});

test("an agent's screens", async ({ open, sample }) => {
  const sender = await sample.person("customer");
  const page = await open(await sample.person("agent"));
  await tour(page, ["/agent/profile"]);
  for (const status of ["booking_confirmed", "out_for_delivery"]) {
    const { number } = await shipmentAt(sender, status);
    await tour(page, ["/agent"]);
    await field(page, "Shipment number").fill(number);
    await page.keyboard.press("Enter");
    await expect(page.getByRole("heading", { name: number })).toBeVisible();
    await check(page, `The door at ${status}`);
  }
});

test("the office's tracking screens", async ({ open, sample }) => {
  const staff = await sample.person("staff");
  const at = async (status: string) => `/office/shipments/${(await shipmentAt(staff, status)).id}`;
  const container = `/office/containers/${(await staff.get("/containers")).items[0].id}`;
  await tour(
    await open(staff),
    ["/office", "More"],
    ["/office/shipments", /^Stage: /],
    [await at("pending_confirmation"), "Reject", "Change date", /^Edit /],
    [await at("on_the_water"), /^Move to/, "Post a notice", "Set window", "Change container"],
    [await at("delivered")],
    ["/office/containers", "Open a container"],
    [container],
    [`${container}/load`, /^Collection date: /],
    ["/office/moves"],
  );
  await tour(await open(staff, "/office", desk), ["/office/shipments"], [container]);
});

test("the office's other screens", async ({ open, sample }) => {
  const leaver = await sample.person("ireland");
  await sendProof(leaver, await shipmentAt(leaver, "on_the_water"), await picture(400));
  await leaver.post("/me/deletion-request");
  await tour(
    await open(await sample.person("staff")),
    ["/office/handover"],
    ["/office/quotes", /generator/],
    ["/office/proofs", /^ZW-/],
    ["/office/deletions"],
    ["/office/routes", /^London/],
    ["/office/prices"],
    ["/office/settings"],
    ["/office/team", "Add a colleague", "Reset password"],
    ["/office/profile"],
  );
});
