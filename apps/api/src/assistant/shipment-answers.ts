import { TZDate } from "@date-fns/tz";
import type { Citation } from "@ips/shared/contracts/assistant";
import type { Shipment } from "@ips/shared/contracts/shipments";
import { showDay } from "@ips/shared/date-wording";
import { OFFICE_ZONE } from "@ips/shared/days";
import { counted, describeGoods } from "@ips/shared/goods";
import { showMoney } from "@ips/shared/money";
import { isActive, UNCOLLECTED_STATUSES } from "@ips/shared/stages";
import { describeEntry } from "@ips/shared/wording/news";
import { deliveredSoFar, describeHeadline, joinNames } from "@ips/shared/wording/summary";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, inArray } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { ShipmentReader } from "../shipments/shipment-reader";
import { shipments } from "../shipments/shipments.tables";
import { progress } from "../tracking/tracking.tables";

const MOST_DESCRIBED = 5;

export interface Reply {
  text: string;
  cited?: Citation[];
}

export type OwnShipment = Citation & Pick<Shipment, "status">;

function describeShipment(shipment: Shipment, now: Date): string {
  const { number, goods, destinations, status, collectionDate, timeline } = shipment;
  const { caption, title } = describeHeadline(shipment, {
    now,
    local: (instant) => new TZDate(new Date(instant), OFFICE_ZONE),
  });
  const delivered = deliveredSoFar(shipment.deliveredCount, shipment.recipientCount);
  const latest = timeline.at(-1);
  const news = latest && latest.kind !== "stage" && describeEntry(latest, shipment);
  return [
    `${number} (${describeGoods(goods)} to ${joinNames(destinations)})`,
    `${caption}: ${title}.`,
    UNCOLLECTED_STATUSES.includes(status) && collectionDate && `Collection date: ${showDay(collectionDate)}.`,
    delivered && `${delivered}.`,
    news && `${news.title}. ${news.text}`.trim(),
  ]
    .filter(Boolean)
    .join("\n");
}

const PROOF_NEWS = {
  none: "We have no proof of payment yet. Its screen says how to pay, and takes your proof.",
  under_review: "Your proof of payment is under review.",
  approved: "Your payment is approved.",
  rejected: "Your proof of payment was rejected. Its screen says why, and takes a new one.",
};

function describePayment({ number, status, total, currency, paymentProof }: Shipment): string {
  if (!paymentProof && (status === "rejected" || status === "cancelled")) return `${number} was ${status}.`;
  return `${number}: ${showMoney(total, currency)}. ${PROOF_NEWS[paymentProof?.status ?? "none"]}`;
}

const describers = { shipments: describeShipment, payments: describePayment };

type Aspect = keyof typeof describers;

/** A customer's own shipments, in the words of the tracking screens. */
@Injectable()
export class ShipmentAnswers {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reader: ShipmentReader,
  ) {}

  /** Newest first: those with these numbers, or all when none is given. */
  find(ownerId: string, numbers: string[]): Promise<OwnShipment[]> {
    return this.database.orm
      .select({ id: shipments.id, number: shipments.number, status: progress.status })
      .from(shipments)
      .innerJoin(progress, eq(progress.shipmentId, shipments.id))
      .where(
        and(
          eq(shipments.ownerId, ownerId),
          numbers.length > 0 ? inArray(shipments.number, numbers) : undefined,
        ),
      )
      .orderBy(desc(shipments.id));
  }

  /** Those under way, or else the last one. */
  async describeCurrent(ownerId: string, aspect: Aspect): Promise<Reply> {
    const all = await this.find(ownerId, []);
    if (all.length === 0)
      return { text: "You have no shipments yet. Use New Booking or Get Quote to start one." };
    const active = all.filter(({ status }) => isActive(status));
    return this.describe(ownerId, active.length > 0 ? active : all.slice(0, 1), aspect);
  }

  async describe(ownerId: string, chosen: OwnShipment[], aspect: Aspect = "shipments"): Promise<Reply> {
    const cited = chosen.slice(0, MOST_DESCRIBED).map(({ id, number }) => ({ id, number }));
    const paragraphs = [];
    for (const { id } of cited) {
      paragraphs.push(
        describers[aspect](await this.reader.detail(id, { id: ownerId, role: "customer" }), this.clock.now()),
      );
    }
    const more = chosen.length - cited.length;
    if (more > 0) paragraphs.push(`Home shows your ${counted(more, "other shipment")}.`);
    return { text: paragraphs.join("\n\n"), cited };
  }
}
