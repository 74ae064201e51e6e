import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { ok, useOffice } from "./support/office";

const office = useOffice();
const remove = (recipientId: string) => office.customer.delete(`/recipients/${recipientId}`);

test("a recipient cannot be deleted until their shipment is over, and it keeps their details", async () => {
  const shipment = await office.shipmentAt("pending_confirmation");
  const [{ recipientId, name }] = shipment.recipients;
  expect((await remove(recipientId).expect(409)).body.message).toContain(shipment.number);
  await office.carry(shipment, "out_for_delivery");
  await remove(recipientId).expect(409);
  await office.carry(shipment, "delivered");
  await remove(recipientId).expect(204);
  expect((await office.read(shipment)).recipients).toMatchObject([{ name }]);
});

test("a cancelled shipment frees its recipient", async () => {
  const { id, recipients } = await office.shipmentAt("pending_confirmation");
  await ok(office.customer.post(`/shipments/${id}/cancel`, {}));
  await remove(recipients[0].recipientId).expect(204);
});

test("when a booking and a deletion race, only one wins", async () => {
  for (let headStartMs = 0; headStartMs < 20; headStartMs++) {
    const booking = await office.booking();
    const [booked, deleted] = await Promise.all([
      office.customer.post("/shipments", booking),
      sleep(headStartMs).then(() => remove(booking.items[0].recipientId)),
    ]);
    expect(["201 409", "404 204"]).toContain(`${booked.status} ${deleted.status}`);
  }
});
