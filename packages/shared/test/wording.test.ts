import { afterEach, describe, expect, test, vi } from "vitest";
import { showAge, showDay, showDayAndYear, showMoment, showRange } from "../src/date-wording";
import { describeChanges } from "../src/wording/alerts";
import { shareMessage } from "../src/wording/share";
import { cardTitle, describeHeadline, describeLateness } from "../src/wording/summary";
import { describeTimeline } from "../src/wording/timeline";
import { deviceReader } from "../src/wording/tracked";

const on = (day) => deviceReader(new Date(`${day}T12:00:00`));
const reader = on("2027-02-05");
const stage = (status, version, at, rest = {}) => ({ kind: "stage", status, version, at, ...rest });

const window = { from: "2027-03-03", to: "2027-03-08" };
const items = [{ itemType: "drum", quantity: 2 }];
const door = { recipientId: "a", name: "First recipient", city: "Harare", items, deliveryCode: "004217" };
const depot = {
  ...door,
  recipientId: "b",
  name: "Second recipient",
  city: "Bulawayo",
  depotPickup: true,
  depotName: "Bulawayo depot",
};
const booked = stage("pending_confirmation", 1, "2026-12-27T08:00");
const delay = {
  kind: "estimate",
  topic: "delay",
  version: 5,
  at: "2027-02-04T10:00",
  text: "Waiting for a berth",
  previousWindow: { from: "2027-02-15", to: "2027-03-01" },
  window,
};
const atSea = {
  number: "ZW-48213",
  status: "on_the_water",
  window,
  destinations: ["Harare", "Bulawayo"],
  collectionDate: "2027-01-04",
  expectedArrival: "2027-03-01",
  recipients: [door, depot],
  seals: [{ voidedAt: null }, { voidedAt: null }, { voidedAt: "2027-01-05T10:00" }],
  timeline: [
    booked,
    stage("booking_confirmed", 2, "2026-12-28T10:14"),
    stage("collected", 3, "2027-01-04T09:32"),
    stage("on_the_water", 4, "2027-01-12T07:00"),
    delay,
  ],
};
const halfDelivered = {
  ...atSea,
  status: "out_for_delivery",
  recipients: [{ ...door, outForDeliveryAt: "2027-03-03T08:00", deliveredAt: "2027-03-03T14:05" }, depot],
  timeline: [
    ...atSea.timeline,
    stage("arrived_zimbabwe", 6, "2027-03-01T08:00"),
    stage("out_for_delivery", 7, "2027-03-03T08:00", { recipientIds: ["a"] }),
    { kind: "handover", version: 8, at: "2027-03-03T14:05", recipientIds: ["a"] },
    { kind: "notice", topic: "dispatch", version: 9, at: "2027-03-04T09:00", recipientIds: ["b"] },
  ],
};

const outline = (shipment, by = reader) =>
  describeTimeline(shipment, by).map(({ state, title, lines }) => [state, title, ...lines].join(" | "));

describe("the timeline", () => {
  test("gives dates behind, days in the stage, and dates ahead", () => {
    expect(outline(atSea)).toEqual([
      "done | Booking confirmed | Mon 28 Dec, 10:14",
      "done | Collected | Mon 4 Jan, 09:32 · 2 seals",
      "current | On the water | Since Tue 12 Jan · day 25",
      "ahead | Arrived in Zimbabwe | Expected Mon 1 Mar",
      "ahead | Out for delivery",
      "ahead | Delivered | Expected 3 – 8 Mar",
    ]);
  });

  test("puts news under its stage, with old dates, new dates and reason, unless withdrawn", () => {
    const withdrawn = { kind: "notice", topic: "info", version: 6, at: delay.at, withdrawnAt: delay.at };
    const steps = describeTimeline({ ...atSea, timeline: [...atSea.timeline, withdrawn] }, reader);
    const text = "Waiting for a berth. Delivery moved from 15 Feb – 1 Mar to 3 – 8 Mar.";
    expect(steps[2].news).toMatchObject([{ title: "Delay", when: "Thu 4 Feb", tone: "notice", text }]);
  });

  test("says who has been served and when, and where the other collects", () => {
    const [out, delivered] = describeTimeline(halfDelivered, on("2027-03-04")).slice(-2);
    expect(out.news.map(({ title, when }) => `${title}, ${when}`)).toEqual([
      "Delivered to First recipient, Wed 3 Mar, 14:05",
      "Ready to collect at Bulawayo depot for Second recipient, Thu 4 Mar",
    ]);
    expect(delivered.lines[0]).toBe("1 of 2 delivered");
  });

  test.each([
    ["rejected", "Rejected"],
    ["cancelled", "Cancelled"],
  ])("ends at %s with the reason, and promises nothing more", (status, title) => {
    const timeline = [booked, stage(status, 2, "2026-12-28T10:14", { text: "No room" })];
    expect(outline({ ...atSea, status, timeline }).at(-1)).toBe(
      `ended | ${title} | Mon 28 Dec, 10:14 | No room.`,
    );
  });

  test("ends on the true window when an arrival is dated back before a delay", () => {
    const moved = { previousWindow: window, window: { from: "2027-02-05", to: "2027-02-10" } };
    const arrival = stage("arrived_zimbabwe", 6, "2027-02-03T08:00", {
      ...moved,
      recordedAt: "2027-02-05T09:00",
    });
    const timeline = [...atSea.timeline.slice(0, -1), arrival, delay];
    const step = describeTimeline({ ...atSea, status: "arrived_zimbabwe", timeline }, reader)[3];
    expect(step.lines).toEqual(["Since Wed 3 Feb · day 3"]);
    expect(step.news.map(({ when, text }) => `${when}: ${text}`)).toEqual([
      "Thu 4 Feb: Waiting for a berth. Delivery moved from 15 Feb – 1 Mar to 3 – 8 Mar.",
      "Fri 5 Feb: Delivery moved from 3 – 8 Mar to 5 – 10 Feb.",
    ]);
  });

  test("shows a stage that an event has told of before its entry has come", () => {
    expect(outline({ ...atSea, status: "out_for_delivery" }).slice(3)).toEqual([
      "done | Arrived in Zimbabwe",
      "current | Out for delivery",
      "ahead | Delivered | Expected 3 – 8 Mar",
    ]);
  });
});

test("a window holds through its last day, and then says that it has passed", () => {
  const [last, after] = ["2027-03-08T23:59Z", "2027-03-09T00:00Z"].map((instant) =>
    deviceReader(new Date(instant)),
  );
  expect(describeHeadline(atSea, last)).toEqual({
    caption: "On the water · expected delivery",
    title: "3 – 8 March",
    late: false,
  });
  expect(describeHeadline(atSea, after)).toMatchObject({ title: "Later than expected", late: true });
  expect(outline(atSea, after).at(-1)).toContain("Later than expected (was 3 – 8 Mar)");
  expect([last, after].map(({ now }) => describeLateness({ ...atSea, daysLater: 7 }, now))).toEqual([
    "7 days later",
    "Later than expected",
  ]);
});

test.each([
  [{}, "3 – 8 Mar"],
  [{ status: "booking_confirmed" }, "collection Mon 4 Jan"],
  [{ status: "pending_confirmation", collectionDate: null }, "collection to be arranged"],
  [{ status: "delivered", deliveredAt: "2026-10-14T12:00" }, "delivered 14 Oct 2026"],
])("a card's title for %o", (change, when) => {
  expect(cardTitle({ ...atSea, ...change }, reader)).toBe(`Harare and Bulawayo · ${when}`);
});

test("goods that wait at a depot say where they are, and are neither expected nor late", () => {
  const ready = { ...depot, outForDeliveryAt: "2027-03-04T09:00" };
  const shipment = { ...halfDelivered, recipients: [halfDelivered.recipients[0], ready] };
  const later = on("2027-03-20");
  expect(describeHeadline(shipment, later)).toEqual({
    caption: "Ready to collect",
    title: "Bulawayo depot",
    late: false,
  });
  expect(outline(shipment, later).at(-1)).toBe(
    "ahead | Delivered | 1 of 2 delivered | Once collected from the depot",
  );
  expect(describeHeadline(halfDelivered, later).late).toBe(true);
  const withOneToCome = { ...shipment, recipients: [door, ready] };
  expect(shareMessage(withOneToCome, ready, { url: "", withCode: false }, later)).toContain(
    "Ready to collect: Bulawayo depot.",
  );
  const row = { ...shipment, destinations: ["Bulawayo"], depotOnly: true, recipientCount: 1 };
  expect([cardTitle(row, later), describeLateness(row, later.now)]).toEqual([
    "Bulawayo · at the depot",
    null,
  ]);
});

test("a cancellation after one delivery does not deny that delivery", () => {
  expect(describeHeadline({ ...halfDelivered, status: "cancelled" }, reader).caption).toBe(
    "1 of 2 delivered · the rest will not be",
  );
});

test("each change gives one alert, and the sender's own acts none", () => {
  const sameChange = { ...delay, version: 4 };
  const timeline = [...atSea.timeline.slice(0, -1), sameChange, stage("cancelled", 6, delay.at)];
  const alerts = describeChanges({ ...atSea, timeline }, 2, reader);
  expect(alerts.map(({ title }) => title)).toEqual(["ZW-48213 · Collected", "ZW-48213 · On the water"]);
  expect(alerts[1].body).toContain("Waiting for a berth.");
  expect(describeChanges({ ...atSea, timeline: [booked] }, 0, reader)).toEqual([]);
});

test("a shared message gives that recipient's own stage, and the code only when asked", () => {
  const url = "https://parcels.example/t/sample";
  expect(shareMessage(halfDelivered, depot, { url, withCode: false }, reader).split("\n")).toEqual([
    "Shipment ZW-48213 for Second recipient: 2 drums.",
    "Arrived in Zimbabwe · expected in Bulawayo: 3 – 8 March.",
    "Once it is ready, collect it from Bulawayo depot.",
    `Follow it here: ${url}`,
  ]);
  expect(shareMessage(atSea, door, { url, withCode: true }, reader)).toContain("code is 004217.");
});

test.each([
  [0.5, "just now"],
  [59, "59 min ago"],
  [60, "1 hour ago"],
  [21 * 24 * 60, "21 days ago"],
])("an age of %d minutes", (minutes, words) => {
  expect(showAge(new Date(0), new Date(minutes * 60_000))).toBe(words);
});

describe("on the day that London's clocks change", () => {
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ["Europe/London", "Sun 28 Mar, 02:30"],
    ["Africa/Harare", "Sun 28 Mar, 03:30"],
    ["America/New_York", "Sat 27 Mar, 21:30"],
  ])("2027-03-28 is 28 March in %s, while an instant follows the zone", (zone, moment) => {
    vi.stubEnv("TZ", zone);
    const day = "2027-03-28";
    expect([showDay(day), showDayAndYear(day), showRange({ from: day, to: day }, "long")]).toEqual([
      "Sun 28 Mar",
      "28 Mar 2027",
      "28 March",
    ]);
    expect(showMoment(reader.local("2027-03-28T01:30:00Z"))).toBe(moment);
  });
});
