import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Locator } from "@playwright/test";
import sharp from "sharp";
import { launchOptions } from "./browser";

const [width, height] = [640, 480];
const folder = mkdtempSync(join(tmpdir(), "ips-camera-"));
const film = join(folder, "film.y4m");
process.on("exit", () => rmSync(folder, { recursive: true, force: true }));

/** For `test.use`: Chromium's camera plays whatever `holdUpToCamera` last filmed. */
export const fakeCamera = {
  launchOptions: {
    ...launchOptions,
    args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${film}`],
  },
};

/** Films a part of a page as one grey frame. Call it before the camera is opened. */
export async function holdUpToCamera(shown: Locator) {
  const brightness = await sharp(await shown.screenshot())
    .resize(width - 120, height - 120, { fit: "contain", background: "white" })
    .extend({ top: 60, bottom: 60, left: 60, right: 60, background: "white" })
    .extractChannel("green")
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(film, Buffer.concat([header, brightness, Buffer.alloc((width * height) / 2, 128)]));
}
