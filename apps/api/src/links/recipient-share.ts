import type { Shipment, ShipmentRecipient } from "@ips/shared/contracts/shipments";
import type { TimelineEntry } from "@ips/shared/contracts/timeline";
import { DAY_MS } from "@ips/shared/days";
import type { Goods } from "@ips/shared/goods";
import { RULES } from "@ips/shared/rules";
import { isActive, type Status } from "@ips/shared/stages";
import { recipientStatus } from "@ips/shared/wording/share";
import type { Tracked } from "@ips/shared/wording/tracked";

/** One recipient's share of a shipment: all that their page may know. */
export interface RecipientShare extends Tracked {
  number: string;
  version: number;
  city: string;
  goods: Goods[];
}

/** The container's news and their own notices whole; of anything else, only the stage and the new dates. */
function entryFor(entry: TimelineEntry, { recipientId }: ShipmentRecipient): TimelineEntry[] {
  const { kind, status, version, at, recordedAt, previousWindow, window } = entry;
  if (entry.withdrawnAt || status === "out_for_delivery" || status === "delivered") return [];
  const bare = { kind, status, version, at, recordedAt, previousWindow, window };
  if (entry.fromContainer || (entry.noticeId && entry.recipientIds?.includes(recipientId))) {
    return [{ ...bare, topic: entry.topic, text: entry.text }];
  }
  return status || window ? [bare] : [];
}

function ownStage(status: Status, at: string | null): TimelineEntry[] {
  return at ? [{ kind: "stage", status, version: 0, at, recordedAt: at }] : [];
}

export function shareOf(shipment: Shipment, recipient: ShipmentRecipient): RecipientShare {
  const { recipientId, city, depotName, outForDeliveryAt, deliveredAt } = recipient;
  const timeline = [
    ...shipment.timeline
      .filter(({ at }) => !deliveredAt || at <= deliveredAt)
      .flatMap((entry) => entryFor(entry, recipient)),
    ...ownStage("out_for_delivery", outForDeliveryAt),
    ...ownStage("delivered", deliveredAt),
  ];
  return {
    number: shipment.number,
    version: shipment.version,
    city,
    goods: recipient.items.map(({ itemType, quantity }) => ({ itemType, quantity })),
    status: recipientStatus(shipment.status, recipient),
    window: deliveredAt ? null : shipment.window,
    collectionDate: shipment.collectionDate,
    expectedArrival: shipment.expectedArrival,
    depotOnly: recipient.depotPickup,
    deliveredAt,
    recipients: [{ recipientId, name: "", depotName, outForDeliveryAt, deliveredAt }],
    timeline: timeline.sort((a, b) => a.at.localeCompare(b.at)),
    seals: [],
  };
}

/** A link outlasts its recipient's delivery, or the shipment's ending, by 30 days. */
export function hasLapsed({ status, timeline }: RecipientShare, now: Date): boolean {
  const end = isActive(status) ? undefined : timeline.find((entry) => entry.status === status);
  return end !== undefined && now.getTime() >= Date.parse(end.at) + RULES.linkDaysAfterDelivery * DAY_MS;
}
