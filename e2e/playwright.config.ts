import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/support/browser";

export default defineConfig({
  testDir: "test",
  globalSetup: "./test/support/browser.ts",
  // Each worker runs a server and a database of its own.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  // A busy machine can starve a browser. A test that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    launchOptions,
    viewport: { width: 360, height: 740 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    // A service worker hides requests from `page.route`. The offline tests let it in.
    serviceWorkers: "block",
  },
});
