import { describe, expect, test } from "vitest";
import { readPastedNumbers } from "../src/shipment-numbers";

const read = (pasted) =>
  readPastedNumbers(pasted).map(({ row, text, number }) => number ?? `row ${row}: ${text}`);

describe("a pasted list", () => {
  test.each([
    ["a column", "ZW-48213\nZW-47702"],
    ["Windows line ends and blank rows", "\uFEFFZW-48213\r\n\r\n\t\t\r\nZW-47702\r\n"],
    [
      "a title and a header",
      "Container CSQU3054383, 6 January 2027\n\nNumber\tTown\nZW-48213\tHarare\nZW-47702\tGweru",
    ],
    [
      "other columns that hold digits",
      '"Sample Sender";"ZW-48213";12800\n"Sample Sender";"ZW-47702";07400123456',
    ],
    ["one line", "zw48213, zw 47702"],
    ["other dashes and spaces", "ZW–48213\nZW\u00A0-\u00A047702"],
    ["bare digits", "Number\n48213\n47702"],
    ["bare digits on one line", "48213,47702"],
    ["digits dressed as amounts", 'Number\n"48,213"\n47702.00'],
    ["full-width signs", "Number\n４８２１３\nＺＷ－４７７０２"],
    ["a table from a message", "```\n| ZW-48213 |\n|---|\n| ZW-47702 |\n```"],
  ])("reads the same as %s", (_form, pasted) => {
    expect(read(pasted)).toEqual(["ZW-48213", "ZW-47702"]);
  });

  test.each(["ZW-482", "ZW-4821O", "4821", "#N/A", "#REF!", "about 48213", "48213\tHarare"])(
    "names %j by its row, though it stands where a header could",
    (damaged) => {
      expect(read(`Number\n\n${damaged}\nZW-47702`)).toEqual([`row 3: ${damaged}`, "ZW-47702"]);
    },
  );

  test("names every row of a text with no number in it", () => {
    expect(read("Harare\nGweru")).toEqual(["row 1: Harare", "row 2: Gweru"]);
  });
});
