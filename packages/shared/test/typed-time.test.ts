import { expect, test } from "vitest";
import { readTime } from "../src/typed-time";

test.each([
  ["9:05", "09:05"],
  [" 09.05 ", "09:05"],
  ["905", "09:05"],
  ["1430", "14:30"],
  ["2:30 PM", "14:30"],
  ["12am", "00:00"],
  ["12 pm", "12:00"],
  ["24:00", null],
  ["14:60", null],
  ["14:3", null],
  ["14pm", null],
  ["", null],
])("%j is read as %j", (typed, time) => {
  expect(readTime(typed)).toBe(time);
});
