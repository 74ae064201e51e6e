import fc from "fast-check";
import { expect, it } from "vitest";
import { DEPOT, DOOR, useOffice, wrongCode } from "./support/office";

// Written out here, so that a mistake in the product's own table cannot excuse itself.
const ORDER = [
  "pending_confirmation",
  "booking_confirmed",
  "collected",
  "on_the_water",
  "arrived_zimbabwe",
  "out_for_delivery",
  "delivered",
] as const;

const office = useOffice();

const call = fc.record({
  role: fc.constantFrom("staff", "staff", "staff", "agent", "agent", "customer"),
  path: fc.constantFrom(
    "confirm",
    "reject",
    "cancel",
    "bulk",
    "bulk",
    "stage",
    "stage",
    "stage",
    ...Array(6).fill("handover"),
  ),
  to: fc.constantFrom(...ORDER, ...ORDER.slice(2), "rejected", "cancelled"),
  kind: fc.constantFrom("collection", "delivery"),
  code: fc.constantFrom("collection", 0, 1, "wrong"),
  recipient: fc.constantFrom(undefined, 0, 1),
});

function send(shipment, { role, path, to, kind, code, recipient }) {
  const typed = code === "collection" ? shipment.collectionCode : shipment.recipients[code]?.deliveryCode;
  const recipientId = shipment.recipients[recipient]?.recipientId;
  const body = {
    to,
    kind,
    code: typed ?? wrongCode(shipment),
    recipientId,
    reason: "A reason",
    shipmentIds: [shipment.id],
  };
  return office[role].post(
    path === "bulk" ? "/shipments/bulk-stage" : `/shipments/${shipment.id}/${path}`,
    body,
  );
}

it(
  "lets no calls by any role move a stage back, skip one, or hand over without the code",
  { timeout: 120_000 },
  async () => {
    const reached = new Set();
    const starts = fc.constantFrom(...ORDER.slice(0, -1), "out_for_delivery");
    await fc.assert(
      fc.asyncProperty(starts, fc.array(call, { minLength: 20, maxLength: 25 }), async (start, calls) => {
        let before = await office.shipmentAt(start, { recipients: [DOOR, DEPOT] });
        for (const next of calls) {
          const response = await send(before, next);
          expect(response.status).toBeLessThan(500);
          const after = await office.read(before);
          const byCode = next.path === "handover" && next.role !== "customer";
          after.recipients.forEach((recipient, place) => {
            if (recipient.deliveredAt === before.recipients[place].deliveredAt) return;
            expect([byCode, next.kind, next.code, next.recipient ?? place]).toEqual([
              true,
              "delivery",
              place,
              place,
            ]);
          });
          if (after.status !== before.status) {
            reached.add(after.status);
            expect(after.version).toBeGreaterThan(before.version);
            const from = ORDER.indexOf(before.status);
            const allowed = [ORDER[from + 1], "cancelled", from === 0 && "rejected"];
            expect(from >= 0 && from < 6 ? allowed : []).toContain(after.status);
            if (after.status === "collected")
              expect([byCode, next.kind, next.code]).toEqual([true, "collection", "collection"]);
            else if (after.status === "delivered")
              expect(after.recipients.every((one) => one.deliveredAt)).toBe(true);
            else if (next.role !== "staff")
              expect([next.role, from, after.status]).toEqual(["customer", 0, "cancelled"]);
          }
          before = after;
        }
      }),
      { seed: 2027, numRuns: 50 },
    );
    expect([...reached]).toEqual(expect.arrayContaining(ORDER.slice(1)));
  },
);
