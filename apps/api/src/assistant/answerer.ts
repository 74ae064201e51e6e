import type { Office } from "@ips/shared/contracts/office";
import type { Route } from "@ips/shared/contracts/routes";
import { totalGoods } from "@ips/shared/goods";
import { CURRENCIES, CURRENCY_OF } from "@ips/shared/money";
import { COUNTRIES, COUNTRY_NAMES } from "@ips/shared/people";
import { UNCOLLECTED_STATUSES } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import type { UserRow } from "../accounts/accounts.tables";
import { Database } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { OfficeService } from "../office/office.service";
import { PricesService } from "../prices/prices.service";
import { routesCovering } from "../routes/matching";
import { placeAskedFor } from "../routes/place";
import { RoutesService } from "../routes/routes.service";
import {
  describeCollections,
  describeContact,
  describeCoverage,
  describeDepots,
  describePriceTable,
  describeSum,
  describeTransit,
} from "./office-answers";
import { type Reading, readQuestion } from "./read-question";
import { type Reply, ShipmentAnswers } from "./shipment-answers";
import { subjectOf } from "./subject";
import type { Locality } from "./vocabulary";

const SET_REPLIES = {
  notYours: "I can only tell you about your own shipments, and that number is not one of them.",
  codes: "I never give out codes. Yours are on the shipment's own screen: open it from Home.",
  duty: "I cannot advise on customs, duty or tax. Please ask the office.",
  alterations:
    "I cannot change a booking. While it is pending, you can cancel it on its own screen. For anything else, ask the office.",
  thanks: "You are welcome.",
  unsure:
    "I am not sure about that, and I would rather not guess. Ask me one thing at a time about prices, the towns we deliver to, transit time, collection dates or your own shipments. For other goods or places, use Get Quote.",
};

function placesKnownTo({ coveredTowns, depots }: Office, routes: Route[]): Locality[] {
  return [
    ...routes.flatMap(({ towns }) => towns).map((name) => ({ name, side: "collection" as const })),
    ...[...depots.map(({ city }) => city), ...coveredTowns].map((name) => ({
      name,
      side: "delivery" as const,
    })),
  ];
}

const namesOn = (side: Locality["side"], { places }: Reading): string[] =>
  places.filter((place) => place.side === side).map(({ name }) => name);

/** Answers one question from the services that the screens use. */
@Injectable()
export class Answerer {
  constructor(
    private readonly database: Database,
    private readonly office: OfficeService,
    private readonly prices: PricesService,
    private readonly routes: RoutesService,
    private readonly shipments: ShipmentAnswers,
  ) {}

  async answer(user: UserRow, text: string): Promise<Reply> {
    const office = await this.office.read();
    const routes = await this.routes.list({ country: user.country });
    const reading = readQuestion(text, placesKnownTo(office, routes), user.country);
    const { numbers } = reading;
    const named = numbers.length > 0 ? await this.shipments.find(user.id, numbers) : [];
    if (named.length < new Set(numbers).size) return { text: SET_REPLIES.notYours };
    const subject = subjectOf(reading);
    switch (subject) {
      case "shipments":
      case "payments":
        return named.length > 0
          ? this.shipments.describe(user.id, named, subject)
          : this.shipments.describeCurrent(user.id, subject);
      case "contact":
        return { text: describeContact(office) };
      case "prices":
        return { text: await this.price(user, reading, routes) };
      case "collections":
        return this.collections(user, reading, routes);
      case "transit":
        return { text: describeTransit(office) };
      case "coverage":
        return { text: describeCoverage(office, namesOn("delivery", reading)) };
      case "depots":
        return { text: describeDepots(office, namesOn("delivery", reading)) };
      default:
        return { text: SET_REPLIES[subject] };
    }
  }

  private async price(user: UserRow, reading: Reading, routes: Route[]): Promise<string> {
    const { cues } = reading;
    const [town = ""] = namesOn("collection", reading);
    const from =
      routes.find(({ towns }) => towns.includes(town))?.country ?? COUNTRIES.find((code) => cues.has(code));
    const currency = CURRENCIES.find((code) => cues.has(code)) ?? CURRENCY_OF[from ?? user.country];
    const items = totalGoods(reading.goods);
    if (items.length === 0)
      return describePriceTable((await this.prices.list()).filter((rule) => rule.currency === currency));
    const sealRequested = cues.has("seal");
    try {
      const pricing = await this.prices.price(this.database.orm, { items, sealRequested, currency });
      return describeSum(items, pricing, sealRequested);
    } catch (error) {
      if (error instanceof Refusal && error.code === "no_price") return error.message;
      throw error;
    }
  }

  private async collections(user: UserRow, reading: Reading, routes: Route[]): Promise<Reply> {
    const { cues, postcodes } = reading;
    const asked = [
      ...postcodes.map((postcode) =>
        describeCollections(routesCovering(routes, { country: user.country, postcode }), postcode.text),
      ),
      ...namesOn("collection", reading).map((city) =>
        describeCollections(
          COUNTRIES.flatMap((country) => routesCovering(routes, { country, city })),
          city,
        ),
      ),
    ];
    if (asked.length > 0) return { text: asked.join("\n\n") };
    const country = COUNTRIES.find((code) => cues.has(code));
    if (country)
      return {
        text: describeCollections(
          routes.filter((route) => route.country === country),
          COUNTRY_NAMES[country],
        ),
      };
    const own = cues.has("mine") ? await this.shipments.find(user.id, []) : [];
    const booked = await this.shipments.describe(
      user.id,
      own.filter(({ status }) => UNCOLLECTED_STATUSES.includes(status)),
    );
    const home = describeCollections(
      routesCovering(routes, placeAskedFor({}, user)),
      user.postcode ?? user.city ?? "your area",
    );
    return { ...booked, text: `${booked.text}\n\n${home}`.trim() };
  }
}
