import { type Route, type RouteInput, routeInputSchema, type RoutePatch } from "@ips/shared/contracts/routes";
import { showDay } from "@ips/shared/date-wording";
import { type Day, officeDay, plusDays } from "@ips/shared/days";
import { LIMITS } from "@ips/shared/limits";
import type { Country } from "@ips/shared/people";
import type { Postcode } from "@ips/shared/postcodes";
import { NO_ROUTE_MESSAGE, RULES } from "@ips/shared/rules";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database, type Executor } from "../adapters/database/database";
import { one } from "../common/one";
import { parseOrRefuse, Refusal } from "../common/refusal";
import { type Place, routesCovering } from "./matching";
import { type RouteRow, routes } from "./routes.tables";

export interface Collection {
  routeId?: string | null;
  collectionDate?: Day | null;
  postcode: Postcode;
  country: Country;
}

function toRoute(row: RouteRow, firstBookable: Day): Route {
  const bookableDates = row.active ? row.collectionDates.filter((day) => day >= firstBookable) : [];
  return { ...row, bookableDates, matches: false, matchedBy: null };
}

@Injectable()
export class RoutesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The routes that cover the place, the best first, and then the others by region. */
  async list(place: Place, withUnpublished = false): Promise<Route[]> {
    const all = await this.read(this.database.orm);
    const covering = routesCovering(all, place);
    const others = all.filter(({ id }) => !covering.some((route) => route.id === id));
    return [...covering, ...others.filter((route) => route.active || withUnpublished)];
  }

  async add(input: RouteInput): Promise<Route> {
    if ((await this.database.orm.$count(routes)) >= LIMITS.routes) {
      const message = `An office holds at most ${LIMITS.routes} routes. Edit one that you no longer use.`;
      throw Refusal.conflict("too_many_routes", message);
    }
    return toRoute(
      one(await this.database.orm.insert(routes).values(input).returning()),
      this.firstBookable(),
    );
  }

  edit(id: string, patch: RoutePatch): Promise<Route> {
    return this.database.transaction(async (tx) => {
      const [route] = await tx.select().from(routes).where(eq(routes.id, id)).for("no key update");
      if (!route) throw Refusal.notFound("route");
      const input = parseOrRefuse(routeInputSchema, { ...route, ...patch });
      const saved = await tx.update(routes).set(input).where(eq(routes.id, id)).returning();
      return toRoute(one(saved), this.firstBookable());
    });
  }

  /** Refuses unless the date can be booked, on a published route that covers the postcode. */
  async checkCollection(
    tx: Executor,
    { routeId, collectionDate, postcode, country }: Collection,
  ): Promise<void> {
    const covering = routesCovering(await this.read(tx), { country, postcode });
    if (covering.length === 0) throw Refusal.ruledOut("no_route", "collectionPostcode", NO_ROUTE_MESSAGE);
    if (!collectionDate) throw Refusal.invalid({ collectionDate: "Choose a collection date." });
    if (!routeId) throw Refusal.invalid({ routeId: "Choose the route that collects on that date." });
    const route = covering.find(({ id }) => id === routeId.toLowerCase());
    if (!route) {
      const message = `That route does not collect from ${postcode.text}. Choose a date on one that does.`;
      throw Refusal.ruledOut("route_elsewhere", "routeId", message);
    }
    if (route.bookableDates.includes(collectionDate)) return;
    const cause = route.collectionDates.includes(collectionDate)
      ? `Collections are booked at least ${RULES.bookingLeadDays} days ahead.`
      : `${route.name} has no collection on ${showDay(collectionDate)}.`;
    throw Refusal.ruledOut("date_not_bookable", "collectionDate", `${cause} Choose another date.`);
  }

  private async read(executor: Executor): Promise<Route[]> {
    const rows = await executor
      .select()
      .from(routes)
      .orderBy(routes.country, routes.region, routes.name, routes.id);
    const firstBookable = this.firstBookable();
    return rows.map((row) => toRoute(row, firstBookable));
  }

  private firstBookable(): Day {
    return plusDays(officeDay(this.clock.now()), RULES.bookingLeadDays);
  }
}
