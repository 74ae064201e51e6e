import { readPostcode } from "@ips/shared/postcodes";
import { NO_ROUTE_MESSAGE } from "@ips/shared/rules";
import { beforeAll, describe, expect, test } from "vitest";
import { RoutesService } from "../src/routes/routes.service";
import { useApi } from "./support/api";

const api = useApi();
const ids: Record<string, string> = {};
let staff, sender;

const route = (name, postcodePrefixes, more = {}) => ({
  name,
  region: "Sample region",
  country: "GB",
  postcodePrefixes,
  collectionDates: ["2027-06-10", "2027-06-11", "2027-06-12"],
  ...more,
});

async function matching(query = {}, who = sender) {
  const { body } = await who.get("/routes").query(query).expect(200);
  const matches = body.items.filter((each) => each.matches);
  expect(body.items.slice(0, matches.length)).toEqual(matches);
  return matches.map((each) => each.name);
}

beforeAll(async () => {
  api.clock.set("2027-06-01T12:00:00Z");
  staff = await api.staff();
  sender = await api.customer({ postcode: "L1 8JQ", city: "Leicester" });
  for (const body of [
    route("Liverpool", ["L"]),
    route("Leicester", ["LE"], {
      towns: ["Leicester", "Ashby-de-la-Zouch"],
      mapArea: { latitude: 52.63, longitude: -1.13, radiusKm: 40 },
    }),
    route("Nottingham", ["NG"], { mapArea: { latitude: 52.95, longitude: -1.15, radiusKm: 40 } }),
    route("Oadby", ["LE2"]),
    route("Mull", ["PA67"]),
    route("London", ["W12", "SW1"]),
    route("Belfast", ["BT"]),
    route("Newbridge", ["W12"], { country: "IE" }),
    route("Unpublished", ["ZE"], { active: false }),
  ]) {
    ids[body.name] = (await staff.post("/routes", body).expect(201)).body.id;
  }
});

describe("matching", () => {
  test.each([
    ["le15ww", ["Leicester"]],
    [" le1-5ww ", ["Leicester"]],
    ["LE1", ["Leicester"]],
    ["PA6 7LN", []],
    ["pa676aa", ["Mull"]],
    ["LE2 4AA", ["Oadby", "Leicester"]],
    ["LE21 4AA", ["Leicester"]],
    ["LS1 4AP", []],
    ["SW1A 1AA", []],
    ["BT1 5GS", ["Belfast"]],
    ["ZE1 0AA", []],
  ])("the postcode %j finds %j", async (postcode, names) => {
    expect(await matching({ postcode })).toEqual(names);
  });

  test("W12 is the Irish route for a customer in Ireland, and London's for one in the UK", async () => {
    const irish = await api.customer({ country: "IE", postcode: "W12 X2Y3" });
    expect(await matching({}, irish)).toEqual(["Newbridge"]);
    expect(await matching({ postcode: "w12" }, irish)).toEqual(["Newbridge"]);
    expect(await matching({ postcode: "w12" })).toEqual(["London"]);
    expect(await matching({ country: "GB" }, irish)).toEqual([]);
  });

  test("a town counts only when no postcode matches", async () => {
    expect(await matching()).toEqual(["Liverpool"]);
    expect(await matching({ city: "ashby de la zouch" })).toEqual(["Leicester"]);
    const { body } = await sender.get("/routes?postcode=LS1&city=LEICESTER");
    expect(body.items[0]).toMatchObject({ name: "Leicester", matchedBy: "town" });
  });

  test("a position finds the areas that hold it, the nearest first, or else the profile's route", async () => {
    expect(await matching({ latitude: 52.85, longitude: -1.14 })).toEqual(["Nottingham", "Leicester"]);
    expect(await matching({ latitude: 52.4, longitude: -1.13 })).toEqual(["Leicester"]);
    expect(await matching({ latitude: 51.5, longitude: 0 })).toEqual(["Liverpool"]);
    expect(await matching({ latitude: 52.4, longitude: -1.13, postcode: "BT1" })).toEqual(["Belfast"]);
  });

  test("a postcode that does not fit its country is refused", async () => {
    const { body } = await sender.get("/routes?country=IE&postcode=LE1+5WW").expect(400);
    expect(body.fields.postcode).toContain("Eircode");
  });
});

describe("the list", () => {
  test("only staff see unpublished routes, and only by asking", async () => {
    const names = async (who, path) => (await who.get(path)).body.items.map((each) => each.name);
    expect(await names(staff, "/routes?all=true")).toContain("Unpublished");
    expect(await names(staff, "/routes")).not.toContain("Unpublished");
    expect(await names(sender, "/routes?all=true")).not.toContain("Unpublished");
  });

  test("it comes whole, or in pages when given a limit", async () => {
    const whole = (await sender.get("/routes")).body;
    const first = (await sender.get("/routes?limit=5")).body;
    const second = (await sender.get(`/routes?limit=5&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items]).toEqual(whole.items);
    expect([whole.nextCursor, second.nextCursor]).toEqual([null, null]);
  });
});

describe("editing", () => {
  test("prefixes, towns and dates are tidied, and a patch keeps what it leaves out", async () => {
    const typed = route("Tidy", [" ab ", "AB", "dd1", ""], {
      towns: ["Dundee", "dundee"],
      collectionDates: ["2027-07-02", "2027-07-01", "2027-07-02"],
    });
    const { body } = await staff.post("/routes", typed).expect(201);
    expect(body).toMatchObject({
      postcodePrefixes: ["AB", "DD1"],
      towns: ["Dundee"],
      collectionDates: ["2027-07-01", "2027-07-02"],
    });
    const edited = await staff.patch(`/routes/${body.id}`, { active: false }).expect(200);
    expect(edited.body).toEqual({ ...body, active: false, bookableDates: [] });
  });

  test("a prefix must fit the country, also when only the country changes", async () => {
    const whole = await staff.post("/routes", route("Wrong", ["LE1 5WW"])).expect(400);
    expect(whole.body.fields.postcodePrefixes).toContain('"LE1 5WW"');
    await staff.patch(`/routes/${ids.Leicester}`, { country: "IE" }).expect(400);
  });

  test("customers cannot edit, and a missing route is a 404", async () => {
    await sender.patch(`/routes/${ids.Mull}`, { active: false }).expect(403);
    await staff.patch(`/routes/${crypto.randomUUID()}`, { active: false }).expect(404);
  });
});

describe("a collection", () => {
  const check = (postcode, routeId, collectionDate) =>
    api.app
      .get(RoutesService)
      .checkCollection(api.database.orm, {
        routeId,
        collectionDate,
        postcode: readPostcode(postcode, "GB")!,
        country: "GB",
      })
      .then(
        () => "allowed",
        (refusal) => refusal.body,
      );

  test("needs a published route that covers the postcode, and one of its dates", async () => {
    expect(await check("LE2 4AA", ids.Leicester, "2027-06-10")).toBe("allowed");
    expect(await check("ZE1 0AA", ids.Unpublished, "2027-06-10")).toMatchObject({
      message: NO_ROUTE_MESSAGE,
    });
    expect(await check("LE1 5WW", ids.Liverpool, "2027-06-10")).toMatchObject({ code: "route_elsewhere" });
    expect(await check("LE1 5WW", ids.Leicester, "2027-06-13")).toMatchObject({ code: "date_not_bookable" });
    expect(await check("LE1 5WW", null, null)).toHaveProperty("fields.collectionDate");
  });

  test("two days ahead is counted on London's calendar", async () => {
    api.clock.set("2027-06-08T22:59:00Z");
    expect(await check("LE1 5WW", ids.Leicester, "2027-06-10")).toBe("allowed");
    api.clock.set("2027-06-08T23:00:00Z");
    expect((await check("LE1 5WW", ids.Leicester, "2027-06-10")).message).toContain("at least 2 days ahead");
    expect((await sender.get("/routes")).body.items[0].bookableDates).toEqual(["2027-06-11", "2027-06-12"]);
  });
});
