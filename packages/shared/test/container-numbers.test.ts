import { expect, test } from "vitest";
import { containerCheckDigit, readContainerNumber } from "../src/container-numbers";

test.each(["CSQU3054383", "csqu 305438 3", " CSQU-305438-3 ", "CSQU 305.438/3"])(
  "%j is one container",
  (typed) => {
    expect(readContainerNumber(typed)).toEqual({ number: "CSQU3054383" });
  },
);

test("a remainder of ten is written as 0", () => {
  // C, S, Q and U weigh 13 + 60 + 112 + 256, the 7 weighs 3584, and 4025 = 365 × 11 + 10.
  expect(containerCheckDigit("CSQU000007")).toBe(0);
});

test.each(["CSQU3054384", "CSQU3054393", "CSQU0354383", "CQSU3054383"])(
  "the slip in %s is caught",
  (typed) => {
    expect(readContainerNumber(typed)).toEqual({
      problem: expect.stringContaining(`check digit of ${typed}`),
    });
  },
);

test.each(["", "CSQU305438", "CSQA3054383", "CSQU3O54383", "CSQU30543831"])(
  "%j is told the right shape",
  (typed) => {
    expect(readContainerNumber(typed)).toEqual({ problem: expect.stringContaining("four letters") });
  },
);
