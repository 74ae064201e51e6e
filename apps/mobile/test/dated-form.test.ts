import { stageMoveSchema } from "@ips/shared/contracts/moves";
import { datedForm } from "../src/ui/desk/dated-form";

const schema = datedForm(stageMoveSchema, () => ({ to: "on_the_water" }));
const read = (time) => schema.safeParse({ at: { day: "2027-01-05", time } });

test.each([
  ["9:30", 9, 30],
  ["0930", 9, 30],
  ["930", 9, 30],
  [" 14.05 ", 14, 5],
  ["2 PM", 14, 0],
  ["12:15 a.m.", 0, 15],
])("%j is a time on the device's clock", (typed, hour, minute) => {
  expect(read(typed).data.at).toBe(new Date(2027, 0, 5, hour, minute).toISOString());
});

test.each(["", "24:00", "9:60", "13pm", "noonish"])("%j is refused beside the field", (typed) => {
  expect(read(typed).error.issues).toMatchObject([{ path: ["at"], message: "Enter the time, like 14:30." }]);
});

test("a move made just now is dated by the server", () => {
  expect(schema.parse({ at: null })).toEqual({ to: "on_the_water" });
});
