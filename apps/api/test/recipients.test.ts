import { LIMITS } from "@ips/shared/limits";
import { eq } from "drizzle-orm";
import { beforeAll, expect, test } from "vitest";
import { users } from "../src/accounts/accounts.tables";
import { RecipientsService } from "../src/recipients/recipients.service";
import { useApi } from "./support/api";

const api = useApi();
let sender;
beforeAll(async () => {
  sender = await api.customer();
});

const atDoor = {
  name: "First recipient",
  phone: "077 123 4567",
  city: "Harare",
  addressLine: "1 Sample Road",
  depotPickup: false,
};
const add = (details = {}, who = sender) => who.post("/recipients", { ...atDoor, ...details });

test.each([
  ["harare", "Harare"],
  [" VICTORIA  falls ", "Victoria Falls"],
  ["Kwe Kwe", "Kwekwe"],
  ["Gweru, Zimbabwe", "Gweru"],
])("the town %j is saved as %s", async (city, saved) => {
  const { body } = await add({ city }).expect(201);
  expect(body).toMatchObject({ city: saved, phone: "+263771234567", depotName: null });
});

test.each([
  ["Binga", "Bulawayo Depot", "Bulawayo depot"],
  ["Binga", "bulawayo", "Bulawayo depot"],
  ["Harare", "the depot in Mutare", "Mutare depot"],
  ["mutare", undefined, "Mutare depot"],
  ["harare", " ", "Harare depot"],
])("someone in %s who collects from %j gets %s", async (city, depotName, saved) => {
  const { body } = await add({ city, depotName, depotPickup: true, addressLine: undefined }).expect(201);
  expect(body.depotName).toBe(saved);
});

test("an uncovered place, an unknown depot and a missing one each point to the depots", async () => {
  const depots = "Harare depot, Bulawayo depot or Mutare depot";
  expect((await add({ city: "Binga" }).expect(409)).body.fields.city).toContain(depots);
  for (const depotName of [undefined, "Gweru", "depot"]) {
    const { body } = await add({ city: "Binga", depotPickup: true, depotName }).expect(400);
    expect(body.fields.depotName).toContain(depots);
  }
});

test("a city with two depots is queried", async () => {
  const staff = await api.staff();
  const office = (await staff.get("/office")).body;
  const depots = [...office.depots, { name: "Msasa yard", city: "Harare", address: "" }];
  await staff.put("/office", { ...office, depots }).expect(200);
  expect((await add({ depotPickup: true }).expect(400)).body.message).toContain("Harare depot or Msasa yard");
  expect((await add({ depotPickup: true, depotName: "harare depot" })).body.depotName).toBe("Harare depot");
  await staff.put("/office", office).expect(200);
});

test("an edit keeps what it leaves out, and is checked as a whole", async () => {
  const { body } = await add({ depotPickup: true, addressLine: null });
  const path = `/recipients/${body.id}`;
  expect((await sender.patch(path, { name: "Renamed" })).body).toEqual({ ...body, name: "Renamed" });
  expect((await sender.patch(path, { depotPickup: false }).expect(400)).body.fields).toHaveProperty(
    "addressLine",
  );
  const moved = await sender.patch(path, { depotPickup: false, addressLine: "2 Sample Road" }).expect(200);
  expect(moved.body.depotName).toBeNull();
});

test("recipients are their owner's alone", async () => {
  const [owner, other] = [await api.customer(), await api.customer()];
  const { id } = (await add({}, owner)).body;
  expect((await other.get("/recipients")).body.items).toEqual([]);
  await other.patch(`/recipients/${id}`, { name: "Taken" }).expect(404);
  await other.delete(`/recipients/${id}`).expect(404);
  await owner.delete(`/recipients/${id}`).expect(204);
  expect((await owner.get("/recipients")).body.items).toEqual([]);
});

test("an erased customer cannot gain a recipient", async () => {
  const erased = await api.customer();
  await api.database.orm.update(users).set({ erasedAt: new Date() }).where(eq(users.id, erased.id));
  await add({}, erased).expect(404);
  expect(await api.app.get(RecipientsService).list(erased.id)).toEqual([]);
});

test("the limit holds when recipients are added at once", async () => {
  const keen = await api.customer();
  const adding = Array.from({ length: LIMITS.recipientsPerCustomer + 3 }, () =>
    api.app.get(RecipientsService).add(keen.id, atDoor),
  );
  await Promise.allSettled(adding);
  expect((await keen.get("/recipients")).body.items).toHaveLength(LIMITS.recipientsPerCustomer);
  expect((await add({}, keen).expect(409)).body.code).toBe("too_many_recipients");
});
