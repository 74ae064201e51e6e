import type { Booking, BookingItem } from "@ips/shared/contracts/bookings";
import type { Recipient } from "@ips/shared/contracts/recipients";
import type { Route } from "@ips/shared/contracts/routes";
import type { Day } from "@ips/shared/days";
import type { Goods } from "@ips/shared/goods";

export interface DraftLine extends Goods {
  description: string;
  /** How many go to each recipient, by id. It counts only when there are several. */
  shares: Record<string, number>;
}

/** A booking as it is being typed. */
export interface Draft {
  lines: DraftLine[];
  street: string;
  town: string;
  postcode: string;
  collectionDate: Day | null;
  /** Preferred when two routes collect on that date. */
  routeId: string | null;
  recipientIds: string[];
  sealRequested: boolean;
}

export const NEW_LINE: DraftLine = { itemType: "drum", quantity: 1, description: "", shares: {} };

export function newDraft(place: { postcode: string | null; city: string | null }): Draft {
  return {
    lines: [NEW_LINE],
    street: "",
    town: place.city ?? "",
    postcode: place.postcode ?? "",
    collectionDate: null,
    routeId: null,
    recipientIds: [],
    sealRequested: false,
  };
}

export function withLine(draft: Draft, index: number, change: Partial<DraftLine>): Partial<Draft> {
  return { lines: draft.lines.map((line, at) => (at === index ? { ...line, ...change } : line)) };
}

export function bookableDays(covering: readonly Route[]): Day[] {
  return [...new Set(covering.flatMap((route) => route.bookableDates))].sort();
}

/** The route that collects on the chosen date, if any does. */
export function chosenRoute(
  { collectionDate, routeId }: Draft,
  covering: readonly Route[],
): Route | undefined {
  const collecting = covering.filter(
    (route) => collectionDate && route.bookableDates.includes(collectionDate),
  );
  return collecting.find(({ id }) => id === routeId) ?? collecting[0];
}

/** In the order picked, without any that have since been deleted. */
export function chosenRecipients(draft: Draft, saved: readonly Recipient[]): Recipient[] {
  return draft.recipientIds.flatMap((id) => saved.find((recipient) => recipient.id === id) ?? []);
}

export function shareOf(line: DraftLine, recipient: Recipient, chosen: readonly Recipient[]): number {
  return chosen.length === 1 ? line.quantity : (line.shares[recipient.id] ?? 0);
}

/** Below zero when the quantity was lowered after the line was shared out. */
export function unassigned(line: DraftLine, chosen: readonly Recipient[]): number {
  return chosen.reduce((left, recipient) => left - shareOf(line, recipient, chosen), line.quantity);
}

export function toItems(draft: Draft, chosen: readonly Recipient[]): BookingItem[] {
  return chosen.flatMap((recipient) =>
    draft.lines
      .map((line) => ({
        itemType: line.itemType,
        quantity: shareOf(line, recipient, chosen),
        description: line.description.trim() || null,
        recipientId: recipient.id,
      }))
      .filter((item) => item.quantity > 0),
  );
}

export function collectionAddress({ street, town }: Draft): string {
  return [street.trim(), town.trim()].filter(Boolean).join(", ");
}

export function toBooking(draft: Draft, route: Route | undefined, chosen: readonly Recipient[]): Booking {
  return {
    routeId: route?.id,
    collectionDate: route && draft.collectionDate,
    collectionAddress: collectionAddress(draft),
    collectionPostcode: draft.postcode,
    sealRequested: draft.sealRequested,
    items: toItems(draft, chosen),
  };
}
