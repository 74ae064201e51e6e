import type { TimelineEntry } from "../contracts/timeline";
import { describeEntry } from "./news";
import { describeHeadline } from "./summary";
import type { Reader, Tracked } from "./tracked";

export interface Alert {
  version: number;
  title: string;
  body: string;
}

/** Staff give a reason when they cancel, so a cancellation without one is the sender's. */
const isSendersOwn = ({ status, text }: TimelineEntry): boolean =>
  status === "pending_confirmation" || (status === "cancelled" && !text);

/** One alert for each change after a version, oldest first, however many entries the change made. */
export function describeChanges(
  shipment: Tracked & { number: string },
  afterVersion: number,
  reader: Reader,
): Alert[] {
  const entries = shipment.timeline.filter((entry) => entry.version > afterVersion && !isSendersOwn(entry));
  const versions = [...new Set(entries.map(({ version }) => version))].sort((a, b) => a - b);
  return versions.map((version) => {
    const together = entries.filter((entry) => entry.version === version);
    const lead = together.find(({ status }) => status) ?? (together[0] as TimelineEntry);
    const texts = together.map((entry) => describeEntry(entry, shipment).text).filter(Boolean);
    const { caption, title } = describeHeadline(shipment, reader);
    return {
      version,
      title: `${shipment.number} · ${describeEntry(lead, shipment).title}`,
      body: texts.join(" ") || `${caption}: ${title}.`,
    };
  });
}
