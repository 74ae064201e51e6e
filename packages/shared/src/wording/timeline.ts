import type { TimelineEntry } from "../contracts/timeline";
import { dayOf, showDay, showMoment, showRange } from "../date-wording";
import { type Day, daysBetween, officeDay } from "../days";
import { counted } from "../goods";
import { isActive, JOURNEY, stagesReached, type Status } from "../stages";
import { windowHasPassed } from "../windows";
import { describeDispatch, describeEntry, type EntryWording } from "./news";
import { depotsHolding, LATE, servedSoFar, statusName } from "./summary";
import type { Reader, Tracked } from "./tracked";

export interface News extends EntryWording {
  key: string;
  when: string;
  version: number;
}

export interface Step {
  status: Status;
  title: string;
  /** `ended` is a rejection or a cancellation. */
  state: "done" | "current" | "ahead" | "ended";
  lines: string[];
  /** What happened during this stage, oldest first. */
  news: News[];
  /** The version at which the stage was reached; 0 if it has not been. */
  version: number;
}

function expectedOn(day: Day | null, reader: Reader, word: string): string[] {
  if (!day) return [];
  return [
    day < officeDay(reader.now) ? `Was ${word.toLowerCase()} ${showDay(day)}` : `${word} ${showDay(day)}`,
  ];
}

function linesAhead(stage: Status, shipment: Tracked, reader: Reader): string[] {
  const { window } = shipment;
  if (stage === "collected") return expectedOn(shipment.collectionDate, reader, "Booked for");
  if (stage === "arrived_zimbabwe") return expectedOn(shipment.expectedArrival, reader, "Expected");
  if (stage !== "delivered" || !window) return [];
  const dates = showRange(window);
  const expected = windowHasPassed(window, reader.now) ? `${LATE} (was ${dates})` : `Expected ${dates}`;
  const when = depotsHolding(shipment).length > 0 ? "Once collected from the depot" : expected;
  return [servedSoFar(shipment), when].filter((line) => line !== null);
}

function linesReached(entry: TimelineEntry, shipment: Tracked, reader: Reader): string[] {
  const current = entry.status === shipment.status && isActive(shipment.status);
  const moment = reader.local(entry.at);
  const days = daysBetween(dayOf(moment), dayOf(reader.local(reader.now)));
  const seals = shipment.seals.filter(({ voidedAt }) => !voidedAt).length;
  const when = [
    current && days > 0 ? `Since ${showDay(dayOf(moment))} · day ${days + 1}` : showMoment(moment),
    entry.status === "collected" && seals > 0 && counted(seals, "seal"),
  ];
  const sent = shipment.recipients.filter(
    ({ recipientId }) => entry.recipientIds?.includes(recipientId) ?? true,
  );
  const { text } = describeEntry(entry, shipment);
  return [
    when.filter(Boolean).join(" · "),
    ...(entry.status === "out_for_delivery" ? describeDispatch(sent, shipment) : []),
    ...(text ? [text] : []),
  ];
}

function reachedStep(status: Status, shipment: Tracked, lines: string[], version: number): Step {
  const current = status === shipment.status && isActive(status);
  const ended = status === "rejected" || status === "cancelled";
  return {
    status,
    title:
      status === "pending_confirmation" && !current
        ? "Booking received"
        : statusName(status, shipment.depotOnly),
    state: ended ? "ended" : current ? "current" : "done",
    lines,
    news: [],
    version,
  };
}

/**
 * A stage that was dated back stands before news that was recorded earlier. The dates that it moved
 * are then told when they were recorded, so that the last word on the window is the true one.
 */
function inReadingOrder(timeline: readonly TimelineEntry[]): TimelineEntry[] {
  const entries = timeline.flatMap((entry, place): TimelineEntry[] => {
    const { version, recordedAt, previousWindow, window } = entry;
    if (!window || !timeline.slice(place + 1).some((next) => next.window && next.version < version))
      return [entry];
    return [
      { ...entry, previousWindow: undefined, window: undefined },
      { kind: "estimate", version, at: recordedAt, recordedAt, previousWindow, window },
    ];
  });
  return entries.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** The stages with their dates, each with the news that came during it. */
export function describeTimeline(shipment: Tracked, reader: Reader): Step[] {
  const steps: Step[] = [];
  for (const entry of inReadingOrder(shipment.timeline)) {
    if (entry.status) {
      steps.push(reachedStep(entry.status, shipment, linesReached(entry, shipment, reader), entry.version));
    } else if (!entry.withdrawnAt) {
      const moment = reader.local(entry.at);
      steps.at(-1)?.news.push({
        ...describeEntry(entry, shipment),
        key: `${entry.kind}-${entry.version}`,
        when: entry.kind === "handover" ? showMoment(moment) : showDay(dayOf(moment)),
        version: entry.version,
      });
    }
  }
  // An event tells of a stage a moment before its entry has been fetched.
  for (const status of [...JOURNEY.slice(0, stagesReached(shipment.status)), shipment.status]) {
    if (!steps.some((step) => step.status === status)) steps.push(reachedStep(status, shipment, [], 0));
  }
  const ahead = isActive(shipment.status) ? JOURNEY.slice(stagesReached(shipment.status)) : [];
  return [
    // Once a booking is confirmed, its wait for confirmation matters only if something happened in it.
    ...steps.filter(
      (step) => step.status !== "pending_confirmation" || step.news.length > 0 || !steps.some(isConfirmation),
    ),
    ...ahead.map((status): Step => ({
      status,
      title: statusName(status, shipment.depotOnly),
      state: "ahead",
      lines: linesAhead(status, shipment, reader),
      news: [],
      version: 0,
    })),
  ];
}

const isConfirmation = (step: Step): boolean => step.status === "booking_confirmed";
