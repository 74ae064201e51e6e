import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { button } from "./booking";
import type { Account } from "./server";

/** A plain picture, which a test tells from others by its width. */
export async function picture(width: number, height = 300, format: "png" | "jpeg" | "webp" = "png") {
  const buffer = await sharp({ create: { width, height, channels: 3, background: "#3f7fbf" } })
    .toFormat(format)
    .toBuffer();
  return { name: `sample.${format}`, mimeType: `image/${format}`, buffer };
}

export const pdf = (content: string | Buffer) => ({
  name: "sample.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from(content),
});

/** Presses a button that opens the browser's file picker, and picks these. */
export async function pick(page: Page, label: string, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()]);
  await chooser.setFiles(files);
}

export async function sendProof(owner: Account, shipment: { id: string }, { buffer }) {
  const form = new FormData();
  form.append("file", new Blob([buffer]));
  return owner.put(`/shipments/${shipment.id}/payment-proof`, await owner.post("/uploads", form));
}

export async function expectPictureWidth(within, label: string, width: number) {
  await expect(within.getByRole("button", { name: `Open ${label}` }).locator("img")).toHaveJSProperty(
    "naturalWidth",
    width,
  );
}
