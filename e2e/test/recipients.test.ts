import { button, field } from "./support/booking";
import { expect, test } from "./support/fixtures";
import { expectUsable } from "./support/usable";

test("a recipient is added, moved to a depot and deleted", async ({ server, open }) => {
  const page = await open(await server.customer(), "/recipients");
  const card = page.getByRole("group", { name: "First recipient" });
  await button(page, "Add a recipient").click();
  await field(page, "Full name").fill("First recipient");
  await field(page, "Phone").fill("077 123 4567");
  await field(page, "City or town").fill("bulwayo");
  await button(page, "Did you mean Bulawayo?").click();
  await field(page, "Street address").fill("1 Sample Road");
  await expectUsable(page);
  await button(page, "Save recipient").click();
  await expect(card).toContainText(/1 Sample Road, Bulawayo\s\+263771234567/);

  await button(page, "Edit First recipient").click();
  await field(page, "City or town").fill("Binga");
  await button(page, "Save recipient").click();
  await expect(page.getByText("We do not deliver to the door in Binga")).toBeVisible();
  await page.getByRole("radio", { name: "Depot collection" }).click();
  await page.getByRole("radio", { name: "Bulawayo depot" }).click();
  await button(page, "Save recipient").click();
  await expect(card).toContainText("Binga · collects from Bulawayo depot");
  await expectUsable(page);

  await button(page, "Delete First recipient").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No recipients yet")).toBeVisible();
});

test("offline, a recipient cannot be saved and the form stays", async ({ server, open }) => {
  const page = await open(await server.customer(), "/recipients");
  await button(page, "Add a recipient").click();
  await field(page, "Full name").fill("First recipient");
  await page.context().setOffline(true);
  await expect(button(page, "Save recipient")).toBeDisabled();
  await expect(field(page, "Full name")).toHaveValue("First recipient");
});

test("closing a form asks first, once something has been typed", async ({ server, open }) => {
  const page = await open(await server.customer(), "/recipients");
  await button(page, "Add a recipient").click();
  await button(page, "Close").click();
  await button(page, "Add a recipient").click();
  // At a person's pace: the form counts as edited a frame after its first key.
  await field(page, "Full name").pressSequentially("First recipient", { delay: 20 });
  await page.keyboard.press("Escape");
  await expect(page.getByText("Discard your changes?")).toBeVisible();
  await expectUsable(page);
  await button(page, "Keep editing").click();
  await expect(field(page, "Full name")).toHaveValue("First recipient");
  await button(page, "Close").click();
  await button(page, "Discard").click();
  await expect(page.getByRole("dialog")).toBeHidden();
});
