import sharp from "sharp";
import type { TestUser } from "./api";
import { ok } from "./office";

export const PDF = Buffer.from("%PDF-1.7\n%%EOF\n");

export const canvas = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: "#3f7fbf" } });

export const upload = (user: TestUser, bytes: Buffer, filename = "sample.jpg") =>
  user.post("/uploads").attach("file", bytes, filename);

export async function uploaded(user: TestUser, bytes?: Buffer): Promise<string> {
  return (await ok(upload(user, bytes ?? (await canvas().png().toBuffer())))).fileKey;
}

export const download = (user: TestUser, fileKey: string) =>
  user.get(`/files/${fileKey}`).responseType("blob");
