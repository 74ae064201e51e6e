import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { Launcher } from "chrome-launcher";

const executablePath = Launcher.getFirstInstallation();

export const launchOptions = { executablePath };

/** Fetches Playwright's Chromium, only on a machine with no Chromium or Chrome of its own. */
export default function installBrowser() {
  if (executablePath) return;
  const cli = createRequire(import.meta.url).resolve("@playwright/test/cli");
  execFileSync(process.execPath, [cli, "install", "--with-deps", "--only-shell", "chromium"], {
    stdio: "inherit",
  });
}
