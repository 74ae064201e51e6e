import type { TimelineEntry } from "../contracts/timeline";
import type { Day, DayRange } from "../days";
import type { Status } from "../stages";

export interface TrackedRecipient {
  recipientId: string;
  name: string;
  depotName: string | null;
  outForDeliveryAt: string | null;
  deliveredAt: string | null;
}

/** What the wording needs: a whole shipment in the app, or one recipient's share of it on their page. */
export interface Tracked {
  status: Status;
  window: DayRange | null;
  collectionDate: Day | null;
  expectedArrival: Day | null;
  depotOnly: boolean;
  deliveredAt: string | null;
  recipients: readonly TrackedRecipient[];
  timeline: readonly TimelineEntry[];
  seals: readonly { voidedAt: string | null }[];
}

export interface Reader {
  now: Date;
  /** An instant as a date in the reader's time zone. */
  local: (instant: string | Date) => Date;
}

export function deviceReader(now: Date): Reader {
  return { now, local: (instant) => new Date(instant) };
}
