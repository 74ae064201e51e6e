import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { digest } from "../src/common/digest";
import { COLUMN_FATES } from "../src/privacy/column-fates";
import { download, uploaded } from "./support/files";
import { DOOR, ok, useOffice } from "./support/office";
import { openStream } from "./support/streams";

const office = useOffice();
const { api } = office;

const erase = ({ id }) => office.staff.post(`/users/${id}/erase`);
/** With a key, so that the answer is stored. */
const staffPost = (path, body) => ok(office.staff.post(path, body).set("Idempotency-Key", randomUUID()));

async function leaver(details = {}) {
  const owner = await api.customer(details);
  await ok(owner.post("/me/deletion-request"));
  return owner;
}

const textColumns = () =>
  api.database.rows<{ table: string; column: string }>(sql`
    select table_name::text as table, column_name::text as column from information_schema.columns
    where table_schema = 'public' and udt_name::text ~ '^_?(text|varchar|bpchar|jsonb?|bytea)$'`);

async function columnsHolding(pattern: string) {
  const holding = [];
  for (const { table, column } of await textColumns()) {
    const search = sql`select 1 from ${sql.identifier(table)} where ${sql.identifier(column)}::text ~* ${pattern}`;
    if ((await api.database.rows(search)).length > 0) holding.push(`${table}.${column}`);
  }
  return holding;
}

test("every column that can hold text or bytes has one fate", async () => {
  const listed = Object.entries(COLUMN_FATES).flatMap(([table, fates]) =>
    Object.values(fates)
      .flat()
      .map((column) => `${table}.${column}`),
  );
  expect(listed.sort()).toEqual(
    (await textColumns()).map(({ table, column }) => `${table}.${column}`).sort(),
  );
});

test("a deletion waits for a request, and for the last active shipment", async () => {
  const owner = await api.customer();
  const { id } = await office.shipmentAt("collected", { owner });
  const queued = async () =>
    (await ok(office.staff.get("/deletion-requests"))).items.filter((request) => request.id === owner.id);
  expect((await erase(owner)).body.code).toBe("not_requested");
  await ok(owner.post("/me/deletion-request"));
  expect(await queued()).toMatchObject([{ activeShipments: 1 }]);
  expect((await erase(owner)).body.code).toBe("shipments_active");
  await ok(office.staff.post(`/shipments/${id}/cancel`, { reason: "Asked by the sender" }));
  expect(await queued()).toMatchObject([{ activeShipments: 0 }]);
  await ok(erase(owner));
  expect(await queued()).toEqual([]);
  expect((await erase(owner)).status).toBe(404);
  expect((await erase(office.staff)).body.code).toBe("own_account");
});

test("a deletion and a new booking race, and only one wins", async () => {
  for (let round = 0; round < 12; round++) {
    const owner = await leaver();
    const booking = await office.booking({ owner });
    const calls = [() => owner.post("/shipments", booking), () => erase(owner)];
    const answers = await Promise.all((round % 2 ? calls : calls.reverse()).map((call) => call()));
    expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  }
});

test("after a deletion no table holds the person's details, and the numbers, dates and totals stay", async () => {
  const email = "zzmark@example.com";
  const owner = await leaver({
    name: "Zzmark Sender",
    email,
    phone: "+447400987654",
    postcode: "LE9 9ZZ",
    city: "Zzmarkton",
  });
  const recipient = {
    ...DOOR,
    name: "Zzmark (Recipient)",
    phone: "0779876543",
    addressLine: "1 Zzmark Road",
  };
  const booking = await office.booking({
    owner,
    recipients: [recipient],
    collectionAddress: "2 Zzmark Street",
    collectionPostcode: "LE9 9ZZ",
  });
  booking.items[0].description = "Zzmark's pots";
  const booked = await ok(owner.post("/shipments", booking).set("Idempotency-Key", randomUUID()));
  const path = `/shipments/${booked.id}`;
  await office.carry(booked, "collected", owner);
  const fellow = await office.shipmentAt("collected");
  const container = await office.container([booked, fellow]);
  const text = `Held for ZZMARK  SENDER (07400 987 654, ${email}) and zzmark (recipient), +263 77 987 6543.`;
  await staffPost(`/containers/${container.id}/notices`, { kind: "delay", text });
  await staffPost("/shipments/bulk-stage", {
    to: "on_the_water",
    containerId: container.id,
    note: "Zzmark Sender loaded last",
  });
  await staffPost(`/shipments/${fellow.id}/stage`, { to: "arrived_zimbabwe" });
  await staffPost(`${path}/notices`, { kind: "info", text: "Rang Zzmark" });
  const seal = await staffPost(`${path}/seals`, { code: "GONE-1" });
  await staffPost(`${path}/seals/${seal.id}/void`, { note: "Cut by Zzmark" });
  const fileKey = await uploaded(owner);
  await ok(owner.put(`${path}/payment-proof`, { fileKey }));
  await staffPost(`${path}/payment-proof/reject`, { fileKey, reason: "Not Zzmark's account" });
  const wanted = {
    description: "A piano that belongs to the Zzmark family",
    postcode: "LE9 9ZZ",
    destinationCity: "Zzmarkville",
  };
  const quote = await ok(owner.post("/quotes", { ...wanted, photoKeys: [await uploaded(owner)] }));
  await staffPost(`/quotes/${quote.id}/decline`, { reason: "Sorry, Zzmark" });
  await ok(owner.post("/assistant", { text: "I am Zzmark" }));
  await api.anyone.post("/auth/signin", { email, password: "a wrong guess" });
  const { url } = await ok(owner.post(`${path}/links`, { recipientId: booked.recipients[0].recipientId }));
  const before = await office.carry(booked, "delivered", owner);
  await ok(download(owner, before.documents[0].fileKey));
  const link = new URL(url).pathname;
  const streams = [
    await openStream(`${api.url}/shipments/stream`, await owner.token()),
    await openStream(`${api.url}${link}/stream`),
  ];
  expect(streams).toMatchObject([
    { status: 200, ended: false },
    { status: 200, ended: false },
  ]);
  const fellowBefore = await office.read(fellow);
  const details = `zzmark|7400 ?987 ?654|77 ?987 ?6543|LE9 ?9ZZ|${digest(`password ${email}`)}`;
  expect(await columnsHolding(details)).toEqual(
    expect.arrayContaining(["stored_answers.body", "throttles.key_hash", "shipments.search_text"]),
  );

  await ok(erase(owner));

  expect(await columnsHolding(details)).toEqual([]);
  for (const stream of streams) await stream.until(() => stream.ended);
  expect((await owner.get("/me")).status).toBe(401);
  expect((await api.anyone.post("/auth/refresh", { refreshToken: owner.refreshToken })).status).toBe(401);
  expect((await api.anyone.get(link)).status).toBe(404);
  for (const document of before.documents)
    expect((await download(office.staff, document.fileKey)).status).toBe(404);
  expect(await api.database.rows(sql`select key from files where owner_id = ${owner.id}`)).toEqual([]);
  const { number, total, collectionDate, deliveredAt } = before;
  expect(await office.read(booked, office.staff)).toMatchObject({
    number,
    total,
    collectionDate,
    deliveredAt,
  });
  const { version, timeline } = await office.read(fellow);
  expect(version).toBeGreaterThan(fellowBefore.version);
  expect(timeline.map((entry) => entry.text)).toContain(
    "Held for [removed] ([removed], [removed]) and [removed], [removed].",
  );
  expect((await api.customer({ email })).id).not.toBe(owner.id);
});
