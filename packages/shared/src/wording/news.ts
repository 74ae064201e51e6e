import type { TimelineEntry } from "../contracts/timeline";
import { showRange } from "../date-wording";
import { TOPIC_NAMES } from "../notices";
import { joinNames, statusName } from "./summary";
import type { Tracked, TrackedRecipient } from "./tracked";

export interface EntryWording {
  title: string;
  text: string;
  /** `notice` is news that the reader will not welcome. */
  tone: "plain" | "notice";
}

const UNWELCOME = new Set(["delay", "customs", "failed_attempt"]);

const sentence = (text: string): string => (/[.!?…]["')]?$/.test(text) ? text : `${text}.`);

function describeWindowChange({ previousWindow, window }: TimelineEntry): string | undefined {
  if (!window) return undefined;
  return previousWindow
    ? `Delivery moved from ${showRange(previousWindow)} to ${showRange(window)}`
    : `Delivery expected ${showRange(window)}`;
}

/** "Ready to collect at Bulawayo depot" for one recipient; with several, each is named. */
export function describeDispatch(sent: readonly TrackedRecipient[], shipment: Tracked): string[] {
  if (shipment.recipients.length === 1) {
    return sent.flatMap(({ depotName }) => (depotName ? [`Ready to collect at ${depotName}`] : []));
  }
  return sent.map(({ name, depotName }) =>
    depotName ? `Ready to collect at ${depotName} for ${name}` : `Out for delivery to ${name}`,
  );
}

function describeTitle(entry: TimelineEntry, concerned: TrackedRecipient[], shipment: Tracked): string {
  const names = joinNames(concerned.map(({ name }) => name));
  if (entry.status) return statusName(entry.status, shipment.depotOnly);
  if (entry.kind === "handover") return `Delivered to ${names}`;
  if (entry.topic === "dispatch") return describeDispatch(concerned, shipment).join("; ");
  if (!entry.topic) return "New delivery dates";
  const topic = TOPIC_NAMES[entry.topic];
  return names && shipment.recipients.length > 1 ? `${topic} · ${names}` : topic;
}

/** One entry in words, for the timeline, a notification or the office's history. */
export function describeEntry(entry: TimelineEntry, shipment: Tracked): EntryWording {
  const concerned = shipment.recipients.filter(({ recipientId }) =>
    entry.recipientIds?.includes(recipientId),
  );
  const later = entry.window && entry.previousWindow && entry.window.to > entry.previousWindow.to;
  return {
    title: describeTitle(entry, concerned, shipment),
    text: [entry.text, describeWindowChange(entry)]
      .flatMap((part) => (part ? [sentence(part)] : []))
      .join(" "),
    tone: later || UNWELCOME.has(entry.topic ?? "") ? "notice" : "plain",
  };
}
