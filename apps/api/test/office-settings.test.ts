import { expect, test } from "vitest";
import { useApi } from "./support/api";

const api = useApi();

test("a new office covers the main towns, with three depots and the usual days", async () => {
  const { body } = await (await api.customer()).get("/office").expect(200);
  expect(body.coveredTowns).toEqual(expect.arrayContaining(["Harare", "Gweru", "Victoria Falls"]));
  expect(body).toMatchObject({
    depots: [{ city: "Harare" }, { city: "Bulawayo" }, { city: "Mutare" }],
    transitDays: { least: 42, most: 56 },
    daysAfterArrival: { least: 2, most: 7 },
  });
});

test("staff alone save settings, and a refused save changes nothing", async () => {
  const staff = await api.staff();
  const office = { ...(await staff.get("/office")).body, name: "Sample Office", coveredTowns: ["Gweru"] };
  await (await api.agent()).put("/office", office).expect(403);
  await staff.put("/office", { ...office, name: "Earlier name" }).expect(200);
  await staff.put("/office", { ...office, coveredTowns: [" Gweru ", "GWERU"] }).expect(200);
  const depots = [office.depots[0], { ...office.depots[1], name: "harare depot" }];
  const { body } = await staff
    .put("/office", { ...office, depots, transitDays: { least: 9, most: 8 } })
    .expect(400);
  expect(Object.keys(body.fields)).toEqual(["depots.1.name", "transitDays.most"]);
  expect((await staff.get("/office")).body).toEqual(office);
});
