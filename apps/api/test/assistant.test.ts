import { expect, test } from "vitest";
import { useAssistantOffice } from "./support/assistant-office";
import { EVERYDAY_QUESTIONS } from "./support/everyday-questions";
import { FIRST_QUESTIONS } from "./support/first-questions";
import { HELD_OUT_QUESTIONS } from "./support/held-out-questions";
import { LAST_QUESTIONS } from "./support/last-questions";
import { SECOND_QUESTIONS } from "./support/second-questions";
import { THIRD_QUESTIONS } from "./support/third-questions";
import { ok } from "./support/office";

const sample = useAssistantOffice();
const { office } = sample;

const ask = (text, by = office.customer) =>
  ok(by.post("/assistant", { text: text.replace("{number}", sample.shipment.number) }));
const labelled = (questions) =>
  Object.entries(questions).flatMap(([label, texts]) => texts.map((text) => [text, label]));

test.each([FIRST_QUESTIONS, SECOND_QUESTIONS, EVERYDAY_QUESTIONS].flatMap(labelled))(
  "%s",
  async (text, label) => {
    const { answer } = await ask(text);
    expect(answer).toContain(sample.facts[label] ?? label);
    for (const secret of ["collectionCode", "deliveryCode", "qrToken"])
      expect(answer).not.toContain(sample.shipment[secret]);
  },
);

test.each([
  ["third", THIRD_QUESTIONS, 3],
  ["held-out", HELD_OUT_QUESTIONS, 4],
  ["last", LAST_QUESTIONS, 1],
])("of the %s questions, none gets a wrong answer", async (_name, questions, mostDeclined) => {
  const declined = [];
  for (const [text, label] of labelled(questions)) {
    const { answer } = await ask(text);
    if (answer.includes(sample.facts[label] ?? label)) continue;
    expect.soft(answer, text).toContain("rather not guess");
    declined.push(text);
  }
  expect(declined.length, declined.join("\n")).toBeLessThanOrEqual(mostDeclined);
});

test("a number that is not theirs gets the same refusal whether or not it exists", async () => {
  const stranger = await office.api.customer();
  const missing = await ask("Where is ZW-00001?", stranger);
  expect(missing.citedShipmentNumbers).toEqual([]);
  for (const text of [
    "Where is {number}?",
    "what is the code for {number}",
    `status ${sample.shipment.number.slice(3)}`,
  ]) {
    expect(await ask(text, stranger)).toEqual(missing);
  }
  expect(await ask("{number} and ZW-00001")).toEqual(missing);
});

test("the history is the customer's own, newest first, and keeps what was cited", async () => {
  const owner = await office.api.customer();
  const { id, number } = await office.shipmentAt("collected", { owner });
  await ok(office.staff.post(`/shipments/${id}/notices`, { kind: "delay", text: "Waiting for a berth" }));
  const { answer, citedShipmentNumbers } = await ask("any news on my shipment?", owner);
  expect(citedShipmentNumbers).toEqual([number]);
  expect(answer).toContain("Delay. Waiting for a berth.");
  const first = await ok(owner.get("/assistant/messages?limit=1"));
  expect(first.items).toMatchObject([{ role: "assistant", text: answer, cited: [{ id, number }] }]);
  expect(await ok(owner.get(`/assistant/messages?cursor=${first.nextCursor}`))).toMatchObject({
    items: [{ role: "user", text: "any news on my shipment?" }],
    nextCursor: null,
  });
});

test.each([" ", "a".repeat(501)])("an empty or overlong question is refused", async (text) => {
  const { status, body } = await office.customer.post("/assistant", { text });
  expect([status, Object.keys(body.fields)]).toEqual([400, ["text"]]);
});
