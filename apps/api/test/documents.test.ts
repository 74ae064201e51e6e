import { LIMITS } from "@ips/shared/limits";
import { eq } from "drizzle-orm";
import { extractText } from "unpdf";
import { beforeAll, expect, test, vi } from "vitest";
import { drawPaper } from "../src/documents/draw-paper";
import { files } from "../src/files/files.tables";
import { download } from "./support/files";
import { DEPOT, DOOR, ok, useOffice } from "./support/office";

vi.mock("../src/documents/draw-paper", { spy: true });

const office = useOffice();
const { api } = office;

beforeAll(async () => {
  const details = {
    name: "Sample Shipping",
    address: "3 Sample Wharf",
    paymentInstructions: "Pay Sample Bank.",
  };
  await ok(office.staff.put("/office", { ...(await ok(office.staff.get("/office"))), ...details }));
});

const keyOf = ({ documents }, kind: string) => documents.find((document) => document.kind === kind).fileKey;
const isStored = async (key: string) => (await api.database.orm.$count(files, eq(files.key, key))) === 1;

async function pagesOf(shipment, kind: string, reader = office.customer) {
  const { text } = await extractText(new Uint8Array(await ok(download(reader, keyOf(shipment, kind)))));
  return text.map((page) => page.replace(/\s+/g, " "));
}

test("the invoice comes at confirmation and the delivery note at delivery", async () => {
  const kinds = ({ documents }) => documents.map(({ kind }) => kind);
  const shipment = await office.shipmentAt("pending_confirmation");
  expect(kinds(shipment)).toEqual([]);
  expect(kinds(await office.carry(shipment, "out_for_delivery"))).toEqual(["invoice"]);
  const delivered = await office.carry(shipment, "delivered");
  expect(kinds(delivered)).toEqual(["invoice", "delivery_note"]);
  await expect.poll(() => isStored(keyOf(delivered, "delivery_note")), { timeout: 20_000 }).toBe(true);
});

test("each document says what it should, and neither holds a code", async () => {
  const collected = await office.shipmentAt("collected", { recipients: [DOOR, DEPOT], sealRequested: true });
  await ok(office.staff.post(`/shipments/${collected.id}/seals`, { code: "SEAL-0001" }));
  const shipment = await office.carry(collected, "delivered");
  const [invoice, note] = [
    (await pagesOf(shipment, "invoice")).join(),
    (await pagesOf(shipment, "delivery_note")).join(),
  ];
  for (const part of [
    "Sample route",
    "Drum (to Harare) 2 £95.00 £190.00",
    "seals 4 £5.00 £20.00",
    "£400.00",
    "Pay Sample Bank.",
  ]) {
    expect(invoice).toContain(part);
  }
  for (const part of [
    DOOR.name,
    DOOR.addressLine,
    DEPOT.name,
    shipment.recipients[1].depotName,
    "Drum 2",
    shipment.seals[0].code,
    "Zimbabwe time",
  ]) {
    expect(note).toContain(part);
  }
  const { collectionCode, qrToken, recipients } = collected;
  for (const text of [invoice, note]) {
    for (const part of ["Sample Shipping", "3 Sample Wharf", "Sample Sender", shipment.number])
      expect(text).toContain(part);
    for (const secret of [collectionCode, qrToken, ...recipients.map(({ deliveryCode }) => deliveryCode)]) {
      expect(text).not.toMatch(new RegExp(`\\b${secret}\\b`));
    }
  }
});

test("accents and 100 lines come through, with the headings on each page", async () => {
  const owner = await api.customer({ name: "Sample Ó Súilleabháin Ṱŵ" });
  const booking = await office.booking({ owner });
  const items = Array.from({ length: LIMITS.itemLines }, (_, line) => ({
    ...booking.items[0],
    description: `line ${line} (crème)`,
  }));
  const shipment = await office.carry(
    await ok(owner.post("/shipments", { ...booking, items })),
    "booking_confirmed",
    owner,
  );
  const pages = await pagesOf(shipment, "invoice", owner);
  expect(pages.length).toBeGreaterThan(2);
  expect(pages[1]).toMatch(/^Goods Quantity Each Amount/);
  for (const part of [owner.name, "£19,000.00", ...items.map(({ description }) => description)])
    expect(pages.join()).toContain(part);
});

test("emoji, which the font lacks, are left out", async () => {
  const owner = await api.customer();
  const booking = await office.booking({ owner });
  const items = [{ ...booking.items[0], description: "Gifts 🎁 and 👍🏿 blankets" }];
  const booked = await ok(owner.post("/shipments", { ...booking, items }));
  const [page] = await pagesOf(await office.carry(booked, "booking_confirmed", owner), "invoice", owner);
  expect(page).toContain("Gifts and blankets");
});

test("a letter that one document drew only under an accent can be copied from the next", async () => {
  const paper = (name: string) => ({
    office: { name, address: "", phone: "" },
    title: "Invoice",
    number: "1",
    issued: "",
    parts: [],
  });
  await drawPaper(paper("ŹĴ"));
  expect((await extractText(new Uint8Array(await drawPaper(paper("ZJ"))))).text[0]).toMatch(/^ZJ/);
});

test("a failure to draw loses nothing, and the document is made when first asked for", async () => {
  await api.restart();
  vi.mocked(drawPaper).mockClear().mockRejectedValue(new Error("out of ink"));
  const shipment = await office.shipmentAt("booking_confirmed");
  const key = keyOf(shipment, "invoice");
  await expect.poll(() => vi.mocked(drawPaper).mock.calls.length, { timeout: 20_000 }).toBe(1);
  expect((await office.read(shipment)).status).toBe("booking_confirmed");
  vi.mocked(drawPaper).mockReset();
  expect((await download(await api.customer(), key)).status).toBe(404);
  expect(await isStored(key)).toBe(false);
  const [first, second] = await Promise.all([
    ok(download(office.customer, key)),
    ok(download(office.staff, key)),
  ]);
  expect(first.equals(second)).toBe(true);
});
