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

/** The depots that hold the goods, once everyone who still waits has only to go and collect. */
export function depotsHolding({ status, recipients }: Tracked): string[] {
  const waiting = recipients.filter(({ deliveredAt }) => !deliveredAt);
  const depots = waiting.flatMap(({ depotName, outForDeliveryAt }) =>
    depotName && outForDeliveryAt ? [depotName] : [],
  );
  return status === "out_for_delivery" && depots.length === waiting.length ? [...new Set(depots)] : [];
}

export function servedSoFar({ recipients }: Tracked): string | null {
  return deliveredSoFar(recipients.filter(({ deliveredAt }) => deliveredAt).length, recipients.length);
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
    const soFar = servedSoFar(shipment);
    const caption = soFar ? `${soFar} · the rest will not be` : "This shipment will not be delivered";
    return { caption, title: stage, late: false };
  }
  if (status === "delivered") return { caption: "This shipment has arrived", title: stage, late: false };
  const depots = depotsHolding(shipment);
  if (depots.length > 0) return { caption: statusName(status, true), title: joinNames(depots), late: false };
  if (!window) return { caption: stage, title: "Dates to be confirmed", late: false };
  if (windowHasPassed(window, reader.now)) {
    return { caption: `${stage} · was expected ${showRange(window)}`, title: LATE, late: true };
  }
  const expected = place ? `expected in ${place}` : "expected delivery";
  return { caption: `${stage} · ${expected}`, title: showRange(window, "long"), late: false };
}

/** A row does not say who has been sent out, so this is certain only for a single recipient. */
const waitsAtDepot = (row: ShipmentRow): boolean =>
  row.status === "out_for_delivery" && row.depotOnly && row.recipientCount === 1;

export function describeWhen(row: ShipmentRow, reader: Reader): string | null {
  if (row.deliveredAt) return `delivered ${showDayAndYear(dayOf(reader.local(row.deliveredAt)))}`;
  if (UNCOLLECTED_STATUSES.includes(row.status)) {
    return row.collectionDate ? `collection ${showDay(row.collectionDate)}` : "collection to be arranged";
  }
  return waitsAtDepot(row) ? "at the depot" : row.window && showRange(row.window);
}

/** "Harare and Bulawayo · 3 – 8 Mar" */
export function cardTitle(row: ShipmentRow, reader: Reader): string {
  return [joinNames(row.destinations), describeWhen(row, reader)].filter(Boolean).join(" · ");
}

/** "Later than expected", "7 days later", or null when it is on time. */
export function describeLateness(row: ShipmentRow, now: Date): string | null {
  if (waitsAtDepot(row)) return null;
  if (windowHasPassed(row.window, now)) return LATE;
  return row.daysLater ? `${counted(row.daysLater, "day")} later` : null;
}
