import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { officeDay, plusDays } from "../src/days";
import { readMoney, showMoney } from "../src/money";
import { readPostcode } from "../src/postcodes";

describe("a typed price", () => {
  it.each([
    ["280", "280.00"],
    [" £1,500.00 ", "1500.00"],
    ["1 500.5", "1500.50"],
    ["280,50", "280.50"],
    ["gbp 95", "95.00"],
  ])("%s is %s", (typed, amount) => expect(readMoney(typed, "GBP")).toEqual({ amount }));

  it.each([
    ["1.500", "more than one way"],
    ["1,5", "more than one way"],
    ["€280", "must be in GBP"],
    ["-5", "Enter a price"],
    ["10000000", "under 10,000,000"],
  ])("%s is queried", (typed, cause) => {
    expect(readMoney(typed, "GBP")).toEqual({ problem: expect.stringContaining(cause) });
  });

  it("reads back as it is shown", () => {
    const amounts = fc
      .nat(999_999_999)
      .map((pence) => `${Math.floor(pence / 100)}.${`${pence % 100}`.padStart(2, "0")}`);
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(readMoney(showMoney(amount, "EUR"), "EUR")).toEqual({ amount });
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ["sw1a1aa", "GB", "SW1A 1AA"],
  [" le1-5ww.", "GB", "LE1 5WW"],
  ["do8 xy12", "IE", "D08 XY12"],
  ["d6w", "IE", "D6W"],
  ["LE1 5WW", "IE", undefined],
  ["D08 XY12", "GB", undefined],
])("the postcode %s in %s is %s", (typed, country, text) =>
  expect(readPostcode(typed, country)?.text).toBe(text),
);

it("counts days by London's calendar, across a change of the clocks", () => {
  expect(officeDay(new Date("2027-03-27T23:30:00Z"))).toBe("2027-03-27");
  expect(officeDay(new Date("2027-03-28T23:30:00Z"))).toBe("2027-03-29");
  expect(plusDays("2027-03-27", 2)).toBe("2027-03-29");
});
