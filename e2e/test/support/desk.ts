import { expect, type Locator, type Page } from "@playwright/test";
import { button, calendarDay } from "./booking";

export const row = (page: Page, { number }) => page.getByRole("link", { name: number });
export const card = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
export const radio = (page: Page, name: string | RegExp) => page.getByRole("radio", { name });
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });

export async function select(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await radio(page, option).click();
}

export async function pickDay(page: Page, label: string, day: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await (await calendarDay(page, day)).click();
}

/** Presses a dialog's button, and waits until the dialog has closed. */
export async function save(page: Page, label: string) {
  await page.getByRole("dialog").getByRole("button", { name: label, exact: true }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}
