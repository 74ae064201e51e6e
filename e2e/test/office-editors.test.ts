import { button, calendarDay, field, inDays } from "./support/booking";
import { desk, expect, test } from "./support/fixtures";
import { expectUsable } from "./support/usable";

test("the Routes editor takes pasted lists, and queries what it cannot read", async ({
  emptyServer,
  open,
}) => {
  const staff = await emptyServer.staff();
  const page = await open(staff, "/office/routes", desk);
  await button(page, "Add a route").click();
  await field(page, "Route name").fill("London run");
  await field(page, "Region").fill("South East");
  await field(page, "Postcodes").fill("sw1, n1-9");
  await expect(page.getByRole("status").filter({ hasText: "SW1 does not cover SW1A" })).toBeVisible();
  await field(page, "Towns").fill("London,\n\nKingston upon Thames\tCroydon");
  await (await calendarDay(page, inDays(4))).click();
  await field(page, "Map centre (optional)").fill("(51.5, -0.12)");
  await field(page, "Map radius in km (optional)").fill("25 km");
  await button(page, "Save route").click();
  await expect(page.getByText('"n1-9" is not a postcode area')).toBeVisible();
  await expectUsable(page);
  await field(page, "Postcodes").fill("sw  n1,cr;\nKT1 ");
  await button(page, "Save route").click();
  await expect(page.getByText("Route saved")).toBeVisible();
  const [route] = (await staff.get("/routes")).items;
  expect(route).toMatchObject({
    postcodePrefixes: ["SW", "N1", "CR", "KT1"],
    towns: ["London", "Kingston upon Thames", "Croydon"],
    collectionDates: [inDays(4)],
    mapArea: { latitude: 51.5, longitude: -0.12, radiusKm: 25 },
  });

  await button(page, /London run/).click();
  await page.getByRole("checkbox", { name: "Published" }).click();
  await button(page, "Save route").click();
  await expect(button(page, /London run/)).toContainText("Not published");
  expect((await staff.get("/routes?all=true")).items).toEqual([
    { ...route, active: false, bookableDates: [] },
  ]);
  await expectUsable(page);
});

test("the Price table editor takes prices as typed, and queries an ambiguous one", async ({
  server,
  open,
}) => {
  const staff = await server.staff();
  await staff.put("/price-rules", {
    items: [{ itemType: "box", currency: "GBP", unitPrice: "40", sealPrice: "5" }],
  });
  const page = await open(staff, "/office/prices", desk);
  await expect(field(page, "Box in GBP")).toHaveValue("40.00");
  for (const [name, typed] of Object.entries({
    "Box in GBP": "",
    "Seal for Box in GBP": "",
    "Furniture in GBP": "£1,500.00",
    "Seal for Furniture in GBP": "5",
    "Drum in EUR": "1.500",
    "Seal for Drum in EUR": "€7",
  })) {
    await field(page, name).fill(typed);
  }
  await button(page, "Save prices").click();
  await expect(field(page, "Drum in EUR")).toHaveAccessibleDescription(/more than one way/);
  await expectUsable(page);
  await field(page, "Drum in EUR").fill("360");
  await button(page, "Save prices").click();
  await expect(field(page, "Furniture in GBP")).toHaveValue("1500.00");
  expect((await staff.get("/price-rules")).items).toMatchObject([
    { itemType: "drum", currency: "EUR", unitPrice: "360.00", sealPrice: "7.00" },
    { itemType: "furniture", currency: "GBP", unitPrice: "1500.00", sealPrice: "5.00" },
  ]);
});

test("office settings are saved, without blank or repeated entries", async ({ emptyServer, open }) => {
  const staff = await emptyServer.staff();
  const page = await open(staff, "/office/settings", desk);
  const within = (group: string, name: string) =>
    page.getByRole("group", { name: group, exact: true }).getByLabel(name);
  await field(page, "Office name").fill("Sample Shipping");
  await field(page, "Towns with door delivery").fill("Harare\nharare\n\nVictoria Falls, Gweru,");
  await within("From collection to delivery", "Most days").fill("30");
  await button(page, "Remove depot 2").click();
  await button(page, "Add a depot").click();
  await button(page, "Add a depot").click();
  await within("Depot 4", "Depot name").fill("Gweru yard");
  await button(page, "Save settings").click();
  await expect(within("Depot 4", "City")).toHaveAccessibleDescription("Enter the depot's city.");
  await expect(page.getByText("The most cannot be below the least.")).toBeVisible();
  await expectUsable(page);
  await within("Depot 4", "City").fill("Gweru");
  await within("From collection to delivery", "Most days").fill("60 days");
  await button(page, "Save settings").click();
  await expect(field(page, "Towns with door delivery")).toHaveValue("Harare, Victoria Falls, Gweru");
  await expect(within("Depot 3", "Depot name")).toHaveValue("Gweru yard");
  await expect(within("Depot 4", "Depot name")).toHaveCount(0);
  expect(await staff.get("/office")).toMatchObject({
    name: "Sample Shipping",
    depots: [{ city: "Harare" }, { city: "Mutare" }, { name: "Gweru yard" }],
    transitDays: { least: 42, most: 60 },
  });
});

test("leaving unsaved prices asks first, and leaving saved ones does not", async ({ emptyServer, open }) => {
  const page = await open(await emptyServer.staff(), "/office/prices", desk);
  const goTo = (name: string) => page.getByRole("link", { name, exact: true }).click();
  await field(page, "Drum in GBP").fill("280");
  await field(page, "Seal for Drum in GBP").fill("5");
  await goTo("Settings");
  await button(page, "Not now").click();
  await button(page, "Save prices").click();
  await expect(field(page, "Drum in GBP")).toHaveValue("280.00");
  await goTo("Settings");
  await field(page, "Office name").fill("Sample Shipping");
  await goTo("Routes");
  await button(page, "Discard").click();
  await expect(button(page, "Add a route")).toBeVisible();
  await goTo("Prices");
  await expect(field(page, "Drum in GBP")).toHaveValue("280.00");
});
