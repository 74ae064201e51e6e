import type { ShipmentRow } from "../contracts/shipments";
import { dayOf, showDay, showDayAndYear, showRange } from "../date-wording";
import { counted } from "../goods";
import { STATUS_NAMES, type Status, UNCOLLECTED_STATUSES } from "../stages";
import { windowHasPassed } from "../windows";
import type { Reader, Tracked } from "./tracked";

export const LATE = "Later than expected";

export function statusName(status: Status, atDepot: boolean): string {
  return status === "out_for_delivery" && atDepot ? "Ready to collect" : STATUS_NAMES[status];
}

/** "Harare", "Harare and Gweru", "Harare, Gweru and Mutare" */
export function joinNames(names: readonly string[]): string {
  return names.length < 2 ? names.join("") : `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}

export function deliveredSoFar(delivered: number, recipients: number): string | null {
  return delivered > 0 && delivered < recipients ? `${delivered} of ${recipients} delivered` : null;
}

export interface Headline {
  caption: string;
  title: string;
  late: boolean;
}

/** The answer to "when will it come?". `place` words it for a recipient: "expected in Harare". */
export function describeHeadline(shipment: Tracked, reader: Reader, place?: string): Headline {
  const { status, window, deliveredAt } = shipment;
  const stage = statusName(status, shipment.depotOnly);
  if (deliveredAt) {
    return { caption: stage, title: showDayAndYear(dayOf(reader.local(deliveredAt))), late: false };
  }
  if (status === "rejected" || status === "cancelled") {
    return { caption: "This shipment will not be delivered", title: stage, late: false };
  }
  if (status === "delivered") return { caption: "This shipment has arrived", title: stage, late: false };
  if (!window) return { caption: stage, title: "Dates to be confirmed", late: false };
  if (windowHasPassed(window, reader.now)) {
    return { caption: `${stage} · was expected ${showRange(window)}`, title: LATE, late: true };
  }
  const expected = place ? `expected in ${place}` : "expected delivery";
  return { caption: `${stage} · ${expected}`, title: showRange(window, "long"), late: false };
}

export function describeWhen(row: ShipmentRow, reader: Reader): string | null {
  if (row.deliveredAt) return `delivered ${showDayAndYear(dayOf(reader.local(row.deliveredAt)))}`;
  if (UNCOLLECTED_STATUSES.includes(row.status)) {
    return row.collectionDate ? `collection ${showDay(row.collectionDate)}` : "collection to be arranged";
  }
  return row.window && showRange(row.window);
}

/** "Harare and Bulawayo · 3 – 8 Mar" */
export function cardTitle(row: ShipmentRow, reader: Reader): string {
  return [joinNames(row.destinations), describeWhen(row, reader)].filter(Boolean).join(" · ");
}

/** "Later than expected", "7 days later", or null when it is on time. */
export function describeLateness(row: ShipmentRow, now: Date): string | null {
  if (windowHasPassed(row.window, now)) return LATE;
  return row.daysLater ? `${counted(row.daysLater, "day")} later` : null;
}
