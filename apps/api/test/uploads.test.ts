import { once } from "node:events";
import { request } from "node:http";
import { LIMITS } from "@ips/shared/limits";
import sharp from "sharp";
import { expect, test } from "vitest";
import { Housekeeping } from "../src/housekeeping";
import { canvas, download, PDF, upload, uploaded } from "./support/files";
import { ok, useOffice } from "./support/office";

const office = useOffice();
const { api } = office;

const pdfOf = (length: number) => Buffer.concat([PDF], length);

/** An upload whose body is still to be written. */
function begin(user, headers = {}) {
  const call = request(`${api.url}/uploads`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${user.token()}`,
      "Content-Type": "multipart/form-data; boundary=b",
      ...headers,
    },
  });
  call.on("error", () => undefined);
  call.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\n');
  return call;
}

test("a file is judged by its content, and comes back as an attachment of that type", async () => {
  const kinds = {
    "image/jpeg": await canvas().jpeg().toBuffer(),
    "image/png": await canvas().png().toBuffer(),
    "application/pdf": PDF,
  };
  for (const [type, bytes] of Object.entries(kinds)) {
    const { fileKey } = await ok(upload(office.customer, bytes, "page.html"));
    expect((await download(office.customer, fileKey)).headers).toMatchObject({
      "content-type": type,
      "content-disposition": `attachment; filename="${fileKey}.${type.split("/")[1]}"`,
      "x-content-type-options": "nosniff",
      "cache-control": "no-store",
    });
  }
});

test("any other kind, an empty file and a cut-off picture are refused", async () => {
  const jpeg = await canvas(800, 800).jpeg().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    svg,
    await canvas().webp().toBuffer(),
    Buffer.alloc(0),
    jpeg.subarray(0, jpeg.length / 2),
  ]) {
    expect((await upload(office.customer, bytes)).status).toBe(415);
  }
  for (const call of [
    office.customer.post("/uploads", {}),
    office.customer.post("/uploads").attach("photo", PDF, "a.pdf"),
  ]) {
    expect((await call).body.fields).toHaveProperty("file");
  }
});

test.each(["jpeg", "png"])("a %s loses its location and stays upright", async (format) => {
  const tagged = await canvas(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 38/1 0/1" } })
    .toFormat(format)
    .toBuffer();
  expect(await sharp(tagged).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const { body } = await download(office.customer, await uploaded(office.customer, tagged));
  const { width, height, exif, xmp } = await sharp(body).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 20, height: 40 });
});

test("10 MB is accepted whole, and one byte more is not", async () => {
  const most = pdfOf(LIMITS.uploadBytes);
  expect((await download(office.customer, await uploaded(office.customer, most))).body.equals(most)).toBe(
    true,
  );
  expect(await upload(office.customer, pdfOf(LIMITS.uploadBytes + 1))).toMatchObject({
    status: 413,
    body: { message: "A file may be at most 10 MB." },
  });
});

test("a body that says it is too large is refused before it is sent", async () => {
  const call = begin(office.customer, { "Content-Length": 50 * LIMITS.uploadBytes });
  const [response] = await once(call, "response");
  call.destroy();
  expect(response.statusCode).toBe(413);
});

test("a body of undeclared length is refused once it passes the limit", async () => {
  const call = begin(office.customer);
  call.write(Buffer.alloc(LIMITS.uploadBytes + 100_000));
  const [response] = await once(call, "response");
  call.destroy();
  expect(response.statusCode).toBe(413);
});

test("a small file of too many pixels is refused", async () => {
  const bytes = await canvas(8001, 8000).png({ compressionLevel: 3 }).toBuffer();
  expect(await upload(office.customer, bytes)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining("64 megapixels") },
  });
});

test("uploads under way are limited, and one that is cut off gives up its place", async () => {
  const user = await api.customer();
  const stalled = Array.from({ length: LIMITS.quotePhotos }, () => begin(user));
  const status = async () => (await upload(user, PDF)).status;
  await expect.poll(status, { timeout: 10_000 }).toBe(429);
  await uploaded(office.customer);
  for (const call of stalled) call.destroy();
  await expect.poll(status, { timeout: 10_000 }).toBe(201);
});

test("an account has a daily allowance", async () => {
  const user = await api.customer();
  for (let count = 0; count < LIMITS.uploadsPerDay; count++) await uploaded(user, PDF);
  expect(await upload(user, PDF)).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining("files a day") },
  });
  api.clock.advance({ days: 1 });
  await uploaded(user, PDF);
});

test("a file is its owner's and the office's alone", async () => {
  const fileKey = await uploaded(office.customer);
  const statuses = [office.customer, office.staff, await api.customer(), office.agent].map(
    async (user) => (await download(user, fileKey)).status,
  );
  expect(await Promise.all(statuses)).toEqual([200, 200, 404, 403]);
});

test("a file that was never attached is swept after a day", async () => {
  const { customer } = office;
  const [loose, proof, photo] = [
    await uploaded(customer),
    await uploaded(customer),
    await uploaded(customer),
  ];
  await ok(
    customer.put(`/shipments/${(await office.shipmentAt("booking_confirmed")).id}/payment-proof`, {
      fileKey: proof,
    }),
  );
  await ok(
    customer.post("/quotes", {
      description: "An upright piano, 150 by 60 by 120 cm",
      postcode: "LE1 5WW",
      destinationCity: "Harare",
      photoKeys: [photo],
    }),
  );
  const statusesAfter = async (hours: number) => {
    api.clock.advance({ hours });
    await api.app.get(Housekeeping).sweep();
    return Promise.all([loose, proof, photo].map(async (key) => (await download(customer, key)).status));
  };
  expect(await statusesAfter(23)).toEqual([200, 200, 200]);
  expect(await statusesAfter(1)).toEqual([404, 200, 200]);
});
