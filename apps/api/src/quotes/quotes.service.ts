import type { Page } from "@ips/shared/contracts/common";
import type { Quote, QuoteAnswer, QuoteInput, QuoteQuery, QuoteStatus } from "@ips/shared/contracts/quotes";
import { officeDay } from "@ips/shared/days";
import { LIMITS } from "@ips/shared/limits";
import { type Currency, CURRENCY_OF } from "@ips/shared/money";
import { POSTCODE_HINTS, readPostcode } from "@ips/shared/postcodes";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, getTableColumns, lt, type SQL, sql } from "drizzle-orm";
import { v7 } from "uuid";
import { AccountsService } from "../accounts/accounts.service";
import { users } from "../accounts/accounts.tables";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { idKey, readCursor, toPage } from "../common/paging";
import { Refusal } from "../common/refusal";
import { attachFiles } from "../files/attachments";
import { shipments } from "../shipments/shipments.tables";
import { requireNotPast } from "../tracking/dating";
import type { Viewer } from "../tracking/hold";
import { quotes } from "./quotes.tables";

const NOT_BOOKABLE: Record<Exclude<QuoteStatus, "answered">, string> = {
  open: "This quote has no price yet.",
  expired: "Quote expired",
  booked: "This quote is already booked.",
  declined: "This quote was declined.",
};

@Injectable()
export class QuotesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
  ) {}

  ask(owner: Viewer, input: QuoteInput): Promise<Quote> {
    return this.database.transaction(async (tx) => {
      const { country } = await this.accounts.lock(tx, owner.id);
      const postcode = readPostcode(input.postcode, country)?.text;
      if (!postcode) throw Refusal.invalid({ postcode: `Enter ${POSTCODE_HINTS[country]}.` });
      const waiting = await tx.$count(quotes, and(eq(quotes.ownerId, owner.id), eq(quotes.status, "open")));
      if (waiting >= LIMITS.openQuotes) {
        throw Refusal.conflict(
          "too_many_quotes",
          `At most ${LIMITS.openQuotes} of your quotes can wait for an answer.`,
        );
      }
      const types = await attachFiles(tx, owner.id, input.photoKeys);
      if (types.some((type) => !type.startsWith("image/")))
        throw Refusal.wrongFileType("A photo is a JPEG or a PNG.");
      const id = v7();
      const asked = { ...input, postcode, currency: CURRENCY_OF[country], createdAt: this.clock.now() };
      await tx.insert(quotes).values({ id, ownerId: owner.id, status: "open", ...asked });
      return this.get(owner, id);
    });
  }

  async get(viewer: Viewer, id: string): Promise<Quote> {
    const [quote] = await this.find(viewer, eq(quotes.id, id), 1);
    if (!quote) throw Refusal.notFound("quote");
    return quote;
  }

  async list(viewer: Viewer, { status, limit, cursor }: QuoteQuery): Promise<Page<Quote>> {
    const [before] = readCursor(cursor, idKey) ?? [];
    const where = and(
      before ? lt(quotes.id, before) : undefined,
      status &&
        and(eq(quotes.status, status === "expired" ? "answered" : status), eq(this.statusToday(), status)),
    );
    return toPage(await this.find(viewer, where, limit + 1), limit, ({ id }) => [id]);
  }

  /** A price is firm, so only a quote without a valid one can be answered. */
  answer(staff: Viewer, id: string, answer: QuoteAnswer): Promise<Quote> {
    requireNotPast(answer.validUntil, "validUntil", this.clock.now());
    return this.settle(staff, id, { status: "answered", ...answer });
  }

  decline(staff: Viewer, id: string, declineReason?: string | null): Promise<Quote> {
    return this.settle(staff, id, { status: "declined", declineReason, price: null, validUntil: null });
  }

  /** Holds the quote until `tx` ends, so that it is booked once. */
  async bookablePrice(tx: Tx, owner: Viewer, id: string): Promise<{ price: string; currency: Currency }> {
    const { status, price, currency } = await this.hold(tx, owner, id);
    if (status === "answered" && price) return { price, currency };
    throw Refusal.conflict(`quote_${status}`, NOT_BOOKABLE[status === "answered" ? "open" : status]);
  }

  async markBooked(tx: Tx, id: string): Promise<void> {
    await tx.update(quotes).set({ status: "booked" }).where(eq(quotes.id, id));
  }

  private settle(staff: Viewer, id: string, values: Partial<typeof quotes.$inferSelect>): Promise<Quote> {
    return this.database.transaction(async (tx) => {
      const { status } = await this.hold(tx, staff, id);
      if (status !== "open" && status !== "expired")
        throw Refusal.conflict(`quote_${status}`, `This quote is already ${status}.`);
      await tx.update(quotes).set(values).where(eq(quotes.id, id));
      return this.get(staff, id);
    });
  }

  private async hold(tx: Tx, viewer: Viewer, id: string): Promise<Quote> {
    await tx.select({ id: quotes.id }).from(quotes).where(eq(quotes.id, id)).for("no key update");
    return this.get(viewer, id);
  }

  private statusToday(): SQL<QuoteStatus> {
    return sql`case when ${quotes.status} = 'answered' and ${quotes.validUntil} < ${officeDay(this.clock.now())}
      then 'expired' else ${quotes.status}::text end`;
  }

  private async find(viewer: Viewer, where: SQL | undefined, limit: number): Promise<Quote[]> {
    const rows = await this.database.orm
      .select({
        ...getTableColumns(quotes),
        status: this.statusToday(),
        customerName: users.name,
        shipmentId: shipments.id,
      })
      .from(quotes)
      .innerJoin(users, eq(users.id, quotes.ownerId))
      .leftJoin(shipments, eq(shipments.quoteId, quotes.id))
      .where(and(where, viewer.role === "staff" ? undefined : eq(quotes.ownerId, viewer.id)))
      .orderBy(desc(quotes.id))
      .limit(limit);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }
}
