import { expect, type Page } from "@playwright/test";
import { button, field } from "./booking";
import { holdUpToCamera } from "./camera";

export const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });

/** The agent scans the QR code on the customer's screen. */
export async function scan(customer: Page, agent: Page, number: string) {
  await holdUpToCamera(customer.getByRole("img", { name: "QR code" }));
  await agent.context().grantPermissions(["camera"]);
  await button(agent, "Scan QR code").click();
  await expect(heading(agent, number)).toBeVisible();
}

export async function findByNumber(page: Page, number: string) {
  await field(page, "Shipment number").fill(number);
  await button(page, "Find shipment").click();
  await expect(heading(page, number)).toBeVisible();
}

export async function giveCode(page: Page, kind: "Collection" | "Delivery", code: string) {
  await field(page, `${kind} code`).fill(code);
  await button(page, `Confirm ${kind.toLowerCase()}`).click();
}
