import { LIMITS } from "@ips/shared/limits";
import { expect, test } from "vitest";
import { PDF, uploaded } from "./support/files";
import { ok, useOffice } from "./support/office";

const office = useOffice();
const { api } = office;

const asked = {
  description: "An upright piano, 150 by 60 by 120 cm",
  postcode: "ze29aa",
  destinationCity: "Harare",
};

const ask = (details = {}, by = office.customer) => by.post("/quotes", { ...asked, ...details });
const answer = ({ id }, details = {}) =>
  office.staff.post(`/quotes/${id}/answer`, {
    price: "640",
    currency: "GBP",
    validUntil: office.day(3),
    ...details,
  });
const answered = async (details = {}) => ok(answer(await ok(ask()), details));
const bookingOf = ({ id }, details = {}) =>
  office.booking({ quoteId: id, routeId: undefined, collectionPostcode: "ZE2 9AA", ...details });
const book = async (quote, details = {}) =>
  office.customer.post("/shipments", await bookingOf(quote, details));
const read = ({ id }) => ok(office.customer.get(`/quotes/${id}`));
const listed = async (status: string) =>
  (await ok(office.staff.get(`/quotes?status=${status}`))).items.map(({ id }) => id);

test("a request needs 30 characters, and a postcode of the customer's country", async () => {
  expect((await ask({ description: ` ${"a".repeat(29)} ` })).body.fields).toHaveProperty("description");
  expect(await ok(ask({ description: "a".repeat(30) }))).toMatchObject({
    status: "open",
    postcode: "ZE2 9AA",
    price: null,
  });
  const irish = await api.customer({ country: "IE", postcode: "D08 X1Y2" });
  expect((await ask({}, irish)).body.fields).toHaveProperty("postcode");
  expect(await ok(ask({ postcode: "d08x1y2" }, irish))).toMatchObject({ currency: "EUR" });
});

test("photos are the customer's own pictures", async () => {
  const photoKeys = [await uploaded(office.customer)];
  expect(await ok(ask({ photoKeys }))).toMatchObject({ photoKeys });
  expect((await ask({ photoKeys }, await api.customer())).status).toBe(404);
  expect((await ask({ photoKeys: [await uploaded(office.customer, PDF)] })).status).toBe(415);
});

test("only so many requests may wait, even when sent at once", async () => {
  const eager = await api.customer();
  const replies = await Promise.all(Array.from({ length: LIMITS.openQuotes + 3 }, () => ask({}, eager)));
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(LIMITS.openQuotes);
});

test("a price is read as typed, and an ambiguous one or a past date is queried", async () => {
  const quote = await ok(ask());
  for (const price of ["1.500", "€640", "-5", "0", ""])
    expect((await answer(quote, { price })).body.fields).toHaveProperty("price");
  expect((await answer(quote, { validUntil: office.day(-1) })).body.fields).toHaveProperty("validUntil");
  expect(await ok(answer(quote, { price: " £1,500.00 " }))).toMatchObject({
    status: "answered",
    price: "1500.00",
  });
});

test("a price is firm: of two answers at once, one stands", async () => {
  const quote = await ok(ask());
  const replies = await Promise.all([answer(quote, { price: "600" }), answer(quote, { price: "700" })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await read(quote)).price).toBe(replies.find(({ status }) => status === 200).body.price);
  expect((await office.staff.post(`/quotes/${quote.id}/decline`, {})).status).toBe(409);
});

test("a quote without a price cannot be booked, and a decline may give a reason", async () => {
  for (const reason of ["Too heavy.", undefined]) {
    const quote = await ok(ask());
    expect((await book(quote)).body.code).toBe("quote_open");
    await ok(office.staff.post(`/quotes/${quote.id}/decline`, { reason }));
    expect(await read(quote)).toMatchObject({ status: "declined", declineReason: reason ?? null });
    expect((await book(quote)).body.code).toBe("quote_declined");
  }
});

test("a booking takes the quote's exact price and currency, with no route and nothing for seals", async () => {
  const quote = await answered({ price: "640,50", currency: "EUR" });
  const shipment = await ok(book(quote, { sealRequested: true }));
  expect(shipment).toMatchObject({ total: "640.50", currency: "EUR", routeId: null });
  expect(await read(quote)).toMatchObject({ status: "booked", shipmentId: shipment.id });
});

test("one quote booked many times at once makes one shipment", async () => {
  const body = await bookingOf(await answered());
  const replies = await Promise.all([1, 2, 3, 4].map(() => office.customer.post("/shipments", body)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

test("another customer can neither see nor book a quote", async () => {
  const [quote, other] = [await answered(), await api.customer()];
  expect((await other.get(`/quotes/${quote.id}`)).status).toBe(404);
  expect((await ok(other.get("/quotes"))).items).toEqual([]);
  expect((await other.post("/shipments", await bookingOf(quote, { owner: other }))).status).toBe(404);
});

test("a quote lasts until midnight in London, and may then be priced again", async () => {
  const validUntil = `${api.clock.now().getUTCFullYear() + 1}-07-01`;
  const quote = await answered({ validUntil });
  api.clock.set(`${validUntil}T22:58:00Z`);
  expect(await listed("answered")).toContain(quote.id);
  api.clock.set(`${validUntil}T23:00:00Z`);
  expect(await listed("answered")).not.toContain(quote.id);
  expect(await listed("expired")).toContain(quote.id);
  expect(await book(quote)).toMatchObject({ status: 409, body: { message: "Quote expired" } });
  await ok(answer(quote, { price: "700" }));
  expect((await ok(book(quote))).total).toBe("700.00");
});
