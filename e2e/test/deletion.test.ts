import { button } from "./support/booking";
import { heading } from "./support/door";
import { desk, expect, test } from "./support/fixtures";
import { openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

test("staff complete a deletion once the last shipment is delivered, and the customer is signed out", async ({
  server,
  open,
}) => {
  const owner = await server.customer({ name: "Leaving Sender" });
  const office = await openOffice(server);
  const shipment = await office.shipmentAt(owner, "out_for_delivery");
  await owner.post("/me/deletion-request");
  const customer = await open(owner);
  await expect(customer.getByText("Live", { exact: true })).toBeVisible();
  const page = await open(office.staff, "/office/deletions", desk);
  const request = page.getByRole("group", { name: "Leaving Sender" });
  await expect(request).toContainText("Waiting for 1 active shipment");
  await expectUsable(page);

  await office.carry(owner, shipment, "delivered");
  await request.getByRole("button", { name: "Delete their data" }).click();
  await expectUsable(page);
  await button(page, "Delete for good").click();
  await expect(request).toHaveCount(0);
  await expect(button(customer, "Sign in")).toBeVisible();

  await page.goto(`${office.staff.appUrl}/office/shipments/${shipment.id}`);
  await expect(heading(page, shipment.number)).toBeVisible();
  await expect(page.getByRole("main")).toContainText("Deleted account");
  await expect(page.getByRole("main")).not.toContainText(/Leaving Sender|First recipient|Sample Street/);
});
