import { LIMITS } from "@ips/shared/limits";
import { button, field } from "./support/booking";
import { expectPictureWidth, pdf, pick, picture, sendProof } from "./support/files";
import { desk, expect, test } from "./support/fixtures";
import { openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

const PROOF = "Proof of payment";
const payment = (page) => page.getByRole("group", { name: "Payment", exact: true });
const alert = (page, text: string) => page.getByRole("alert").filter({ hasText: text });

async function setUp(server, open) {
  const { staff, shipmentAt } = await openOffice(server);
  const sender = await server.customer();
  const shipment = await shipmentAt(sender, "booking_confirmed");
  return { staff, sender, shipment, page: await open(sender, `/shipments/${shipment.id}`) };
}

test("acceptance 7: replacing proof", async ({ server, open }) => {
  const { staff, shipment, page } = await setUp(server, open);
  await staff.put("/office", {
    ...(await staff.get("/office")),
    paymentInstructions: "Pay Sample Bank, 00-00-00.",
  });
  await page.reload();
  await expect(payment(page)).toContainText("Pay Sample Bank");
  const office = await open(staff, "/office/proofs", desk);
  await button(page, "Upload proof").click();
  await pick(page, "Take a photo", await picture(401, 300, "jpeg"));
  await expectPictureWidth(page, PROOF, 401);
  await expect(payment(page)).toContainText("Under review");

  await button(page, "Replace proof").click();
  await expectUsable(page);
  await pick(page, "Choose from gallery", await picture(402));
  await expectPictureWidth(page, PROOF, 402);
  await expect(payment(page)).toContainText("Under review");
  await expectUsable(page);

  await button(office, new RegExp(`${shipment.number}.*£190.00`)).click();
  await expectPictureWidth(office, PROOF, 402);
  await expectUsable(office);
  await button(office, "Approve").click();
  await expect(button(office, new RegExp(shipment.number))).toBeHidden();
  await expect(payment(page)).toContainText("Approved");
  await expect(button(page, /(Replace|Upload) proof/)).toHaveCount(0);
});

test("a refused upload shows the server's message and keeps the old proof", async ({ server, open }) => {
  const { sender, shipment, page } = await setUp(server, open);
  const { fileKey } = await sendProof(sender, shipment, await picture(401));
  await button(page, "Replace proof").click();
  await pick(page, "Choose a PDF", pdf("Only text"));
  await expect(alert(page, "not a JPEG, PNG or PDF")).toBeVisible();
  await pick(page, "Choose a PDF", pdf("%PDF-1.7\n".padEnd(LIMITS.uploadBytes * 2)));
  await expect(alert(page, "at most 10 MB")).toBeVisible();
  await pick(page, "Choose from gallery", { ...(await picture(402)), buffer: Buffer.from("Only text") });
  await expect(alert(page, "not a JPEG, PNG or PDF")).toBeVisible();
  await expect(button(page, "Retry")).toBeHidden();
  await button(page, "Close").click();
  await expectPictureWidth(page, PROOF, 401);
  expect((await sender.get(`/shipments/${shipment.id}`)).paymentProof).toMatchObject({
    fileKey,
    status: "under_review",
  });
});

test("a large photo is resized, and sent again after a failure without being picked again", async ({
  server,
  open,
}) => {
  const { page } = await setUp(server, open);
  await page.route("**/uploads", (call) => call.fulfill({ status: 503 }), { times: 1 });
  await button(page, "Upload proof").click();
  await pick(page, "Take a photo", await picture(6000, 4000, "jpeg"));
  await page.getByRole("dialog").getByRole("button", { name: "Retry" }).click({ timeout: 60_000 });
  await expectPictureWidth(page, PROOF, 3000);
});

test("a proof replaced while staff look at it is not approved, and the new file is shown", async ({
  server,
  open,
}) => {
  const { staff, sender, shipment, page } = await setUp(server, open);
  const office = await open(staff, "/office/proofs");
  await expect(office.getByRole("progressbar")).toHaveCount(0);
  await sendProof(sender, shipment, await picture(401));
  await button(office, new RegExp(shipment.number)).click();
  await expectPictureWidth(office, PROOF, 401);
  await sendProof(sender, shipment, await picture(402));
  await button(office, "Approve").click();
  await expect(alert(office, "has replaced this proof")).toBeVisible();
  await expectPictureWidth(office, PROOF, 402);
  await expect(payment(page)).toContainText("Under review");

  await button(office, "Reject").click();
  await button(office, "Reject proof").click();
  await expect(alert(office, "Enter a reason")).toBeVisible();
  await field(office, "Reason").fill("The amount is cut off.");
  await button(office, "Reject proof").click();
  await expect(payment(page)).toContainText("The amount is cut off.");

  await button(page, "Upload proof").click();
  await pick(page, "Choose a PDF", pdf("%PDF-1.7\n"));
  await expect(payment(page)).toContainText("Under review");
  await expect(payment(page)).not.toContainText("cut off");
  await button(office, new RegExp(shipment.number)).click();
  await Promise.all([office.waitForEvent("popup"), button(office, "Open the PDF").click()]);
});
