import { NO_ROUTE_MESSAGE } from "@ips/shared/rules";
import { button, inDays } from "./support/booking";
import { expect, test } from "./support/fixtures";
import { expectUsable } from "./support/usable";

const inverness = { latitude: 57.48, longitude: -4.22 };

test.beforeAll(async ({ server }) => {
  const staff = await server.staff();
  const collectionDates = [3, 10, 17, 24, 31, 38].map(inDays);
  for (const route of [
    { name: "Aberdeen run", region: "Grampian", postcodePrefixes: ["AB"], towns: ["Aberdeen"] },
    {
      name: "Inverness run",
      region: "Highlands",
      postcodePrefixes: ["IV"],
      mapArea: { ...inverness, radiusKm: 30 },
    },
    { name: "Wick run", region: "Highlands", postcodePrefixes: ["KW"] },
  ]) {
    await staff.post("/routes", { country: "GB", collectionDates, ...route });
  }
});

const firstCard = (page) => page.getByRole("group").first();

test("acceptance 2: area highlight", async ({ server, open }) => {
  const page = await open(await server.customer({ postcode: "kw14ab", city: "Aberdeen" }), "/schedules");
  await expect(firstCard(page)).toContainText(/Wick run.*Your area/);
  await expect(page.getByText("Your area", { exact: true })).toHaveCount(1);
  await expect(page.getByRole("heading", { name: /Grampian|Highlands/ })).toHaveText([
    "Grampian",
    "Highlands",
  ]);
  await expectUsable(page);
  await firstCard(page).getByRole("button", { name: "More dates" }).click();
  await firstCard(page).getByRole("button").last().click();
  await expect(page).toHaveURL(new RegExp(`/book\\?routeId=.+&date=${inDays(38)}`));
});

test("the city highlights a route when the postcode does not", async ({ server, open }) => {
  const page = await open(await server.customer({ postcode: "", city: "aberdeen" }), "/schedules");
  await expect(firstCard(page)).toContainText(/Aberdeen run.*Your area/);
});

test("someone with no route is sent to Get Quote", async ({ server, open }) => {
  const page = await open(await server.customer({ postcode: "HS1 2AB", city: "Stornoway" }), "/schedules");
  await expect(page.getByText(NO_ROUTE_MESSAGE)).toBeVisible();
  await button(page, "Get Quote").click();
  await expect(page).toHaveURL(/quotes\/new/);
});

test("Use my location finds the area, and falls back to the profile outside one", async ({
  server,
  open,
}) => {
  const sender = await server.customer({ postcode: "KW1 4AB" });
  const page = await open(sender, "/schedules", { geolocation: inverness, permissions: ["geolocation"] });
  await button(page, "Use my location").click();
  await expect(firstCard(page)).toContainText(/Inverness run.*Your area/);

  const atSea = await open(sender, "/schedules", {
    geolocation: { latitude: 45, longitude: -20 },
    permissions: ["geolocation"],
  });
  await button(atSea, "Use my location").click();
  await expect(atSea.getByText("No route's area holds your location, so we used KW1 4AB")).toBeVisible();
  await expect(firstCard(atSea)).toContainText("Wick run");
});

test("with location denied, the profile postcode is used", async ({ server, open }) => {
  const page = await open(await server.customer({ postcode: "KW1 4AB" }), "/schedules", { permissions: [] });
  await button(page, "Use my location").click();
  await expect(page.getByText("Location is off for this app, so we used KW1 4AB")).toBeVisible();
  await expect(firstCard(page)).toContainText(/Wick run.*Your area/);
});

test("someone told to contact us is given the office's number", async ({ emptyServer, open }) => {
  const staff = await emptyServer.staff();
  await staff.put("/office", {
    ...(await staff.get("/office")),
    name: "Sample Shipping",
    phone: "07700 900100",
  });
  const sender = await emptyServer.customer();
  const page = await open(sender, "/schedules");
  await expect(button(page, "Call 07700 900100")).toBeVisible();
  await page.goto(`${sender.appUrl}/profile`);
  await expect(button(page, "Call the office: 07700 900100")).toBeVisible();
});
