import { showDay } from "@ips/shared/date-wording";
import { officeDay, plusDays } from "@ips/shared/days";
import { expect, type Page } from "@playwright/test";

export const inDays = (count: number) => plusDays(officeDay(new Date()), count);

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

/** Presses Continue, and waits for the step that it should lead to. */
export async function continueTo(page: Page, step: string) {
  await button(page, "Continue").click();
  await expect(page.getByRole("heading", { name: step, exact: true })).toBeVisible();
}

/** A day in the calendar on show, which is turned forward until it holds that day. */
export async function calendarDay(page: Page, day: string) {
  const name = new Date(day).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "long",
    year: "numeric",
    timeZone: "UTC",
  });
  const cell = page.getByRole("checkbox", { name: new RegExp(`day ${name}$`) });
  await expect(page.getByRole("checkbox", { name: /day 15 / })).toBeVisible();
  if (!(await cell.isVisible())) await button(page, "Next month").click();
  return cell;
}

/** From the Collection step to Recipients. */
export async function collectOn(page: Page, day: string) {
  await field(page, "Street address").fill("1 Sample Street");
  await (await calendarDay(page, day)).click();
  await expect(page.getByRole("status").filter({ hasText: showDay(day) })).toBeVisible();
  await continueTo(page, "Recipients");
}

/** From the Items step to Review, with one saved recipient and no seals. */
export async function reachReview(page: Page, day: string, recipient: string) {
  await continueTo(page, "Collection");
  await collectOn(page, day);
  await page.getByRole("checkbox", { name: recipient }).click();
  await continueTo(page, "Seals");
  await continueTo(page, "Review");
}
