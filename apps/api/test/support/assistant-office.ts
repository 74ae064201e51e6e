import { showDay } from "@ips/shared/date-wording";
import { beforeAll } from "vitest";
import { ok, useOffice } from "./office";

const PRICES = { drum: "280", trunk: "200", box: "60.50", suitcase: "90", appliance: "350" };

/** An office with its own prices and three routes, and a customer in LE1 with one shipment on the water. */
export function useAssistantOffice() {
  const office = useOffice();
  const known = { office, shipment: undefined, facts: {} as Record<string, string> };
  beforeAll(async () => {
    const items = Object.entries(PRICES).map(([itemType, unitPrice]) => ({
      itemType,
      unitPrice,
      currency: "GBP",
      sealPrice: "5",
    }));
    const inEuros = { itemType: "drum", unitPrice: "360", currency: "EUR", sealPrice: "7" };
    await ok(office.staff.put("/price-rules", { items: [...items, inEuros] }));
    const routes = [
      ["London run", "GB", "SW", ["London", "Milton Keynes"], 9],
      ["Dublin run", "IE", "D08", ["Dublin"], 12],
    ];
    for (const [name, country, prefix, towns, days] of routes) {
      const route = {
        name,
        region: name,
        country,
        postcodePrefixes: [prefix],
        towns,
        collectionDates: [office.day(days)],
      };
      await ok(office.staff.post("/routes", route));
      known.facts[name] = `${name}: ${showDay(office.day(days))}`;
    }
    known.shipment = await office.shipmentAt("on_the_water");
    known.facts["home run"] = `Sample route: ${showDay(office.day(3))}`;
    known.facts.own = `${known.shipment.number} (2 drums to Harare)\nOn the water · expected delivery`;
  });
  return known;
}
