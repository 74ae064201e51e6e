import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { PricesService } from "../src/prices/prices.service";
import { priceOrder } from "../src/prices/pricing";
import { useApi } from "./support/api";

const api = useApi();
let staff;
beforeAll(async () => {
  staff = await api.staff();
});

const rule = (itemType, unitPrice, sealPrice = "5", currency = "GBP") => ({
  itemType,
  currency,
  unitPrice,
  sealPrice,
});
const save = (...items) => staff.put("/price-rules", { items });
const price = (items, sealRequested = false, currency = "GBP") =>
  api.app.get(PricesService).price(api.database.orm, { items, sealRequested, currency });

test("prices are saved as typed, and the table is replaced whole", async () => {
  await save(rule("box", "20")).expect(200);
  await save(rule("furniture", "£1,500.00"), rule("drum", "360,50", "€7", "EUR")).expect(200);
  const { body } = await (await api.customer()).get("/price-rules").expect(200);
  expect(body.items).toMatchObject([
    rule("drum", "360.50", "7.00", "EUR"),
    rule("furniture", "1500.00", "5.00"),
  ]);
});

test.each([
  ["1.500", "more than one way"],
  ["€280", "must be in GBP"],
  ["-5", "Enter a price"],
])("the price %s is queried, and the old table stays", async (typed, problem) => {
  const before = (await save(rule("drum", "95"))).body;
  const { body } = await save(rule("box", "20"), rule("drum", typed)).expect(400);
  expect(body.fields["items.1.unitPrice"]).toContain(problem);
  expect((await staff.get("/price-rules")).body).toEqual(before);
});

test("tables saved at once leave one of them, whole", async () => {
  await Promise.all(
    ["1", "2", "3", "4", "5"].map((each) => save(rule("drum", each), rule("box", each)).expect(200)),
  );
  const [drum, box, ...others] = (await staff.get("/price-rules")).body.items;
  expect([box.unitPrice, others]).toEqual([drum.unitPrice, []]);
});

test("each item's seals cost its own rule's price, and nothing unless asked for", async () => {
  await save(rule("drum", "95"), rule("box", "19.99", "0.10"));
  const items = [
    { itemType: "drum", quantity: 2 },
    { itemType: "box", quantity: 3 },
  ];
  expect(await price(items)).toMatchObject({ total: "249.97", sealTotal: "0.00" });
  expect(await price(items, true)).toEqual({
    total: "260.27",
    currency: "GBP",
    sealTotal: "10.30",
    lines: [
      { unitPrice: "95.00", sealPrice: "5.00", amount: "190.00" },
      { unitPrice: "19.99", sealPrice: "0.10", amount: "59.97" },
    ],
  });
});

test("an item with no price in the currency is refused, with a pointer to Get Quote", async () => {
  await save(rule("drum", "95"));
  await expect(price([{ itemType: "drum", quantity: 1 }], false, "EUR")).rejects.toMatchObject({
    status: 409,
    extra: { fields: { "items.0.itemType": expect.stringContaining("Get Quote") } },
  });
});

test("a total is exact to the penny, up to the largest booking", () => {
  const pence = fc.bigInt(0n, 999_999_999n);
  const pounds = (amount: bigint) => `${amount / 100n}.${String(amount % 100n).padStart(2, "0")}`;
  const quantities = fc.array(fc.integer({ min: 1, max: 500 }), {
    minLength: 1,
    maxLength: 100,
    size: "max",
  });
  const exact = fc.property(pence, pence, quantities, (unit, seal, counts) => {
    const items = counts.map((quantity) => ({ itemType: "drum", quantity }));
    const { total } = priceOrder([rule("drum", pounds(unit), pounds(seal))], {
      items,
      sealRequested: true,
      currency: "GBP",
    });
    expect(total).toBe(pounds((unit + seal) * BigInt(counts.reduce((sum, count) => sum + count))));
  });
  fc.assert(exact, { seed: 1 });
});
