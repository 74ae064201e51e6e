import { expect, test } from "./support/fixtures";
import { password } from "./support/server";
import { stored } from "./support/tracking";
import { expectUsable } from "./support/usable";

const recipient = {
  name: "First recipient",
  phone: "0771 234 567",
  city: "Harare",
  addressLine: "1 Sample Road",
  depotPickup: false,
};

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function senderWithRecipient(server) {
  const sender = await server.customer();
  await sender.post("/recipients", recipient);
  return sender;
}

test("three weeks later and offline, the app opens with its saved data and that data's age", async ({
  open,
  server,
}) => {
  const page = await open(await senderWithRecipient(server), "/recipients", { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => stored(page)).toContain(recipient.name);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 21 * 86_400_000);

  await page.goto("/app");
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  await page.goto("/app/recipients");
  await expect(page.getByText(recipient.name)).toBeVisible();
  await expect(page.getByText("Offline · updated 21 days ago")).toBeVisible();
  await expectUsable(page);
});

test("a write is disabled offline, with a message, and nothing is sent on reconnecting", async ({
  open,
  server,
}) => {
  const sender = await server.customer();
  const page = await open(sender, "/profile");
  await button(page, "Edit details").click();
  await page.getByLabel("Full name").fill("Changed Offline");
  await page.context().setOffline(true);
  await expect(button(page, "Save details")).toBeDisabled();
  await expect(page.getByText("You are offline. This needs a connection.")).toBeVisible();
  await button(page, "Save details").click({ force: true });

  await page.context().setOffline(false);
  await expect(button(page, "Save details")).toBeEnabled();
  await expect(page.getByLabel("Full name")).toHaveValue("Changed Offline");
  expect((await sender.get("/me")).name).toBe(sender.name);
});

test("two tabs whose token is refused share one refresh, and sign out together", async ({ open, server }) => {
  const first = await open(await senderWithRecipient(server), "/profile");
  const context = first.context();
  const second = await context.newPage();
  await second.goto("/app/profile");
  const tabs = [first, second];
  for (const tab of tabs) await expect(button(tab, "Sign out")).toBeVisible();
  let refreshes = 0;
  context.on("request", (request) => void (request.url().endsWith("/auth/refresh") && refreshes++));
  await first.evaluate(() =>
    navigator.locks.request("session", () => {
      localStorage.session = JSON.stringify({ ...JSON.parse(localStorage.session), accessToken: "expired" });
    }),
  );

  await Promise.all(tabs.map((tab) => tab.goto("/app/recipients")));
  for (const tab of tabs) await expect(tab.getByText(recipient.name)).toBeVisible();
  expect(refreshes).toBe(1);

  await first.getByRole("link", { name: "Profile" }).click();
  await button(first, "Sign out").click();
  await expect(second.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("signing out with a request in flight leaves nothing for the next person", async ({ open, server }) => {
  const [sender, next] = [await senderWithRecipient(server), await server.customer()];
  const page = await open(sender, "/recipients");
  await expect.poll(() => stored(page)).toContain(recipient.name);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(
    ({ pathname }) => pathname === "/recipients",
    async (route) => {
      const response = await route.fetch();
      await released;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await page.reload();
  await page.getByRole("link", { name: "Profile" }).click();
  await button(page, "Sign out").click();
  await page.getByLabel("Email").fill(next.email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Sign in").click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeHidden();
  release();

  await page.goto("/app/recipients");
  await expect(page.getByText(/No recipients/)).toBeVisible();
  expect(await stored(page)).not.toContain(recipient.name);
  expect(await stored(page)).not.toContain(sender.email);
});

test("the app opens though its font never comes", async ({ page }) => {
  await page.route("**/*.ttf", () => undefined);
  await page.goto("/app/sign-in", { waitUntil: "commit" });
  await expect(button(page, "Sign in")).toBeVisible();
});

test("a screen whose code does not arrive offers Retry", async ({ page }) => {
  await page.route("**/sign-up-*.js", (route) => route.abort());
  await page.goto("/app/sign-up");
  await expect(page.getByText("This screen could not open")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(button(page, "Sign up")).toBeVisible();
});

test("a server whose database is down is not called offline, and the screen offers a retry", async ({
  open,
  server,
}) => {
  const page = await open(await senderWithRecipient(server), "/recipients");
  await expect.poll(() => stored(page)).toContain(recipient.name);
  const json = { code: "unavailable", message: "The service is briefly unavailable." };
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (call) => call.fulfill({ status: 503, json }),
  );
  await page.reload();
  await expect(button(page, "Retry")).toBeVisible({ timeout: 20_000 });
  await expect(page.getByText(recipient.name)).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});
