import { expect, type Page } from "@playwright/test";

export const cardOf = (page: Page, { number }) => page.getByRole("button", { name: number });
export const timeline = (page: Page) => page.getByRole("list", { name: "Timeline" });
export const stage = (page: Page, name: string) => page.getByRole("listitem", { name });
export const liveBadge = (page: Page) => page.getByText("Live", { exact: true }).filter({ visible: true });

export const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

export async function untilLive(...pages: Page[]) {
  for (const page of pages) await expect(liveBadge(page)).toBeVisible();
}

/** Presses Share beside a recipient, and gives the message that was copied. */
export async function shareWith(page: Page, name: string, withCode = false) {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.getByRole("button", { name: `Share with ${name}` }).click();
  if (withCode) await page.getByRole("checkbox", { name: "Include their delivery code" }).click();
  await page.getByRole("button", { name: "Copy message" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  return { message, url: /http\S+/.exec(message)![0] };
}
