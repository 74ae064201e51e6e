import { expect, it } from "vitest";
import { readPhone } from "../src/common/phones";

it.each([
  ["07700 900123", "GB", "+447700900123"],
  ["+44 (0)7700-900123", "IE", "+447700900123"],
  ["077 123 4567", "ZW", "+263771234567"],
  ["00263 77 123 4567", "GB", "+263771234567"],
  ["263771234567", "ZW", "+263771234567"],
])("reads %s in %s as %s", (typed, home, number) => expect(readPhone(typed, home)).toBe(number));

it("refuses part of a number", () =>
  expect(() => readPhone("0770", "GB")).toThrow("not a whole phone number"));
