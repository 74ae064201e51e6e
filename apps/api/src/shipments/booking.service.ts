import { randomInt } from "node:crypto";
import type { Booking, Pricing } from "@ips/shared/contracts/bookings";
import type { Recipient } from "@ips/shared/contracts/recipients";
import { totalGoods } from "@ips/shared/goods";
import { LIMITS } from "@ips/shared/limits";
import { CURRENCY_OF, showMoney } from "@ips/shared/money";
import { POSTCODE_HINTS, readPostcode } from "@ips/shared/postcodes";
import { Injectable } from "@nestjs/common";
import { v7 } from "uuid";
import { AccountsService } from "../accounts/accounts.service";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { OfficeService } from "../office/office.service";
import { PricesService } from "../prices/prices.service";
import { QuotesService } from "../quotes/quotes.service";
import { RecipientsService } from "../recipients/recipients.service";
import { RoutesService } from "../routes/routes.service";
import { windowAfterCollection } from "../tracking/delivery-window";
import type { Viewer } from "../tracking/hold";
import { recordChange } from "../tracking/record-change";
import { entering } from "../tracking/stage-change";
import { progress } from "../tracking/tracking.tables";
import { detailsOf, summariseRecipients } from "./shipment-recipients";
import { shipmentItems, shipmentRecipients, shipments } from "./shipments.tables";

const FREE = { unitPrice: "0.00", sealPrice: "0.00", amount: "0.00" };

interface Checked {
  collectionPostcode: string;
  recipients: Recipient[];
  pricing: Pricing;
}

/** Five digits are easy to read out. They grow only as short ones become hard to find. */
function drawNumber(misses: number): string {
  const digits = Math.min(5 + Math.floor(misses / 3), 8);
  return `ZW-${randomInt(10 ** (digits - 1), 10 ** digits)}`;
}

@Injectable()
export class BookingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
    private readonly office: OfficeService,
    private readonly routes: RoutesService,
    private readonly prices: PricesService,
    private readonly recipients: RecipientsService,
    private readonly quotes: QuotesService,
  ) {}

  price(owner: Viewer, booking: Booking): Promise<Pricing> {
    return this.database.transaction(async (tx) => (await this.check(tx, owner, booking)).pricing);
  }

  /** Gives the new shipment's id. */
  book(owner: Viewer, booking: Booking): Promise<string> {
    return this.database.transaction(async (tx) => {
      const checked = await this.check(tx, owner, booking);
      const { total, currency, lines } = checked.pricing;
      if (booking.expectedTotal && booking.expectedTotal !== total) {
        const message = `The price is now ${showMoney(total, currency)}. Nothing has been booked.`;
        throw Refusal.conflict("total_changed", message, { total, currency });
      }
      if (booking.quoteId) await this.quotes.markBooked(tx, booking.quoteId);
      const now = this.clock.now();
      const shipmentId = await this.insertShipment(tx, owner, booking, checked, now);
      await tx.insert(shipmentRecipients).values(
        checked.recipients.map((saved, position) => ({
          shipmentId,
          recipientId: saved.id,
          position,
          ...detailsOf(saved),
        })),
      );
      await tx
        .insert(shipmentItems)
        .values(
          booking.items.map((item, line) => ({ id: v7(), shipmentId, ...item, ...FREE, ...lines[line] })),
        );
      const window = windowAfterCollection(booking.collectionDate ?? null, await this.office.read(tx));
      const status = "pending_confirmation";
      const start = { status, version: 0, updatedAt: now, stageAt: now } as const;
      await tx
        .insert(progress)
        .values({ shipmentId, ownerId: owner.id, ...start, windowFrom: window?.from, windowTo: window?.to });
      await recordChange(tx, {
        ids: [shipmentId],
        actor: owner,
        now,
        entries: [entering(status, now).entry],
        rowChanged: true,
      });
      return shipmentId;
    });
  }

  private async check(tx: Tx, owner: Viewer, booking: Booking): Promise<Checked> {
    // Held, so that an erasure and this booking cannot both go through.
    const { country } = await this.accounts.lock(tx, owner.id);
    const postcode = readPostcode(booking.collectionPostcode, country);
    if (!postcode?.whole)
      throw Refusal.invalid({ collectionPostcode: `Enter the whole of ${POSTCODE_HINTS[country]}.` });
    const recipientIds = [...new Set(booking.items.map(({ recipientId }) => recipientId))];
    if (recipientIds.length > LIMITS.recipientsPerShipment) {
      throw Refusal.invalid({
        items: `A shipment goes to at most ${LIMITS.recipientsPerShipment} recipients.`,
      });
    }
    const quoted = booking.quoteId ? await this.quotes.bookablePrice(tx, owner, booking.quoteId) : null;
    const { routeId = null, collectionDate = null, items, sealRequested } = booking;
    if (!quoted || routeId || collectionDate) {
      await this.routes.checkCollection(tx, { routeId, collectionDate, postcode, country });
    }
    return {
      collectionPostcode: postcode.text,
      recipients: await this.recipients.holdForBooking(tx, owner.id, recipientIds),
      pricing: quoted
        ? {
            total: quoted.price,
            currency: quoted.currency,
            lines: items.map(() => FREE),
            sealTotal: FREE.amount,
          }
        : await this.prices.price(tx, { items, sealRequested, currency: CURRENCY_OF[country] }),
    };
  }

  private async insertShipment(
    tx: Tx,
    owner: Viewer,
    booking: Booking,
    checked: Checked,
    now: Date,
  ): Promise<string> {
    const { routeId, collectionDate, collectionAddress, quoteId, sealRequested } = booking;
    const { collectionPostcode, recipients, pricing } = checked;
    for (let misses = 0; ; misses++) {
      const known = { number: drawNumber(misses), collectionPostcode };
      const [made] = await tx
        .insert(shipments)
        .values({
          id: v7(),
          ownerId: owner.id,
          routeId,
          collectionDate,
          collectionAddress,
          quoteId,
          sealRequested,
          total: pricing.total,
          currency: pricing.currency,
          createdAt: now,
          goods: totalGoods(booking.items),
          ...known,
          ...summariseRecipients(known, recipients),
        })
        .onConflictDoNothing({ target: shipments.number })
        .returning({ id: shipments.id });
      if (made) return made.id;
    }
  }
}
