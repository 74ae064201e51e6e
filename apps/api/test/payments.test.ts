import { expect, test } from "vitest";
import { download, uploaded } from "./support/files";
import { ok, useOffice } from "./support/office";

const office = useOffice();

const submit = ({ id }, fileKey: string, by = office.customer) =>
  by.put(`/shipments/${id}/payment-proof`, { fileKey });
const review = ({ id }, verdict: string, body: object) =>
  office.staff.post(`/shipments/${id}/payment-proof/${verdict}`, body);
const proofOf = async (shipment) => (await office.read(shipment)).paymentProof;
const exists = async (fileKey: string) => (await download(office.staff, fileKey)).status === 200;
const queued = async ({ id }) =>
  (await ok(office.staff.get("/payment-proofs"))).items.find(({ shipmentId }) => shipmentId === id);

async function underReview(status = "booking_confirmed") {
  const [shipment, fileKey] = [await office.shipmentAt(status), await uploaded(office.customer)];
  await ok(submit(shipment, fileKey));
  return { shipment, fileKey };
}

test("a replaced proof stays under review, and its old file goes", async () => {
  const { shipment, fileKey: old } = await underReview();
  const fileKey = await uploaded(office.customer);
  await ok(submit(shipment, fileKey));
  await ok(submit(shipment, fileKey));
  expect(await queued(shipment)).toMatchObject({ fileKey, status: "under_review", total: "190.00" });
  expect([await exists(old), await exists(fileKey)]).toEqual([false, true]);
});

test("a file that pays for two shipments outlives its replacement on one", async () => {
  const { shipment, fileKey } = await underReview();
  await ok(submit(await office.shipmentAt("booking_confirmed"), fileKey));
  await ok(submit(shipment, await uploaded(office.customer)));
  expect(await exists(fileKey)).toBe(true);
});

test("a rejection needs a reason, a new upload returns to review, and each step raises the version", async () => {
  const { shipment, fileKey } = await underReview();
  expect((await review(shipment, "reject", { fileKey, reason: " " })).body.fields).toHaveProperty("reason");
  await ok(review(shipment, "reject", { fileKey, reason: "Unreadable." }));
  expect(await proofOf(shipment)).toMatchObject({ status: "rejected", reason: "Unreadable." });
  expect(await queued(shipment)).toBeUndefined();
  await ok(submit(shipment, await uploaded(office.customer)));
  expect(await office.read(shipment)).toMatchObject({
    version: shipment.version + 3,
    paymentProof: { status: "under_review", reason: null },
  });
});

test("a proof may come after delivery, and is read-only once approved", async () => {
  const { shipment, fileKey } = await underReview("delivered");
  await ok(review(shipment, "approve", { fileKey }));
  expect((await submit(shipment, await uploaded(office.customer))).status).toBe(409);
  expect((await review(shipment, "reject", { fileKey, reason: "A slip." })).status).toBe(409);
  expect(await proofOf(shipment)).toMatchObject({ fileKey, status: "approved" });
});

test("a verdict on a replaced file is refused, and names the new one", async () => {
  const { shipment, fileKey: seen } = await underReview();
  const fileKey = await uploaded(office.customer);
  await ok(submit(shipment, fileKey));
  expect(await review(shipment, "approve", { fileKey: seen })).toMatchObject({
    status: 409,
    body: { code: "proof_replaced", fileKey },
  });
  expect((await proofOf(shipment)).status).toBe("under_review");
});

test("when an approval and a replacement race, exactly one wins", async () => {
  for (let round = 0; round < 8; round++) {
    const { shipment, fileKey: seen } = await underReview();
    const fresh = await uploaded(office.customer);
    const [approval, replacement] = await Promise.all([
      review(shipment, "approve", { fileKey: seen }),
      submit(shipment, fresh),
    ]);
    expect([approval.status, replacement.status].sort()).toEqual([200, 409]);
    expect(await proofOf(shipment)).toMatchObject(
      approval.status === 200
        ? { fileKey: seen, status: "approved" }
        : { fileKey: fresh, status: "under_review" },
    );
  }
});

test("a proof is the owner's own upload, on their own shipment that is still to be paid", async () => {
  const { shipment, fileKey } = await underReview();
  const other = await office.api.customer();
  const theirs = await uploaded(other);
  const invoice = shipment.documents[0].fileKey;
  expect(await exists(invoice)).toBe(true);
  for (const call of [submit(shipment, theirs), submit(shipment, theirs, other), submit(shipment, invoice)])
    expect((await call).status).toBe(404);
  await ok(office.staff.post(`/shipments/${shipment.id}/cancel`, { reason: "Not needed." }));
  expect((await submit(shipment, await uploaded(office.customer))).status).toBe(409);
  expect((await proofOf(shipment)).fileKey).toBe(fileKey);
});
