import type { Pricing } from "@ips/shared/contracts/bookings";
import type { DaySpan, Office } from "@ips/shared/contracts/office";
import type { PriceRule } from "@ips/shared/contracts/prices";
import type { Route } from "@ips/shared/contracts/routes";
import { depotsMeant, findTown } from "@ips/shared/coverage";
import { showDay } from "@ips/shared/date-wording";
import { describeGoods, type Goods, ITEM_NAMES } from "@ips/shared/goods";
import { showMoney } from "@ips/shared/money";
import { NO_ROUTE_MESSAGE } from "@ips/shared/rules";
import { joinNames } from "@ips/shared/wording/summary";

const DATES_SHOWN = 3;
const ROUTES_SHOWN = 8;

export function describeSum(
  goods: Goods[],
  { total, currency, lines, sealTotal }: Pricing,
  sealed: boolean,
): string {
  const money = (amount: string): string => showMoney(amount, currency);
  const parts = lines.map(
    (line, index) => `${describeGoods(goods.slice(index, index + 1))} at ${money(line.unitPrice)} each`,
  );
  const seals = sealed ? [`seals at ${money(sealTotal)} in all`] : [];
  return `That comes to ${money(total)}: ${joinNames([...parts, ...seals])}.`;
}

export function describePriceTable(rules: PriceRule[]): string {
  const lines = rules.map(
    ({ itemType, unitPrice, sealPrice, currency }) =>
      `${ITEM_NAMES[itemType].label}: ${showMoney(unitPrice, currency)}, seal ${showMoney(sealPrice, currency)}`,
  );
  return lines.length > 0
    ? [
        "Our prices for each item, and for its optional seal:",
        ...lines,
        "For anything else, use Get Quote.",
      ].join("\n")
    : "We have no set prices yet. Use Get Quote and we will price your goods.";
}

function describeSpan({ least, most }: DaySpan): string {
  const [days, unit] = least % 7 === 0 && most % 7 === 0 ? [7, "weeks"] : [1, "days"];
  return `${least / days} to ${most / days} ${unit}`;
}

export function describeTransit({ transitDays, daysAfterArrival }: Office): string {
  return `From collection to delivery usually takes ${describeSpan(transitDays)}. That includes ${describeSpan(daysAfterArrival)} after the goods arrive in Zimbabwe.`;
}

export function describeContact({ name, phone, address }: Office): string {
  return phone || address
    ? [name, phone, address].filter(Boolean).join("\n")
    : "The office has not given its contact details yet.";
}

export function describeDepots({ depots }: Office, towns: string[] = []): string {
  if (depots.length === 0) return "We have no depot at present.";
  const without = towns.filter((town) => depotsMeant(town, depots).length === 0);
  const listed = joinNames(depots.map(({ name, address }) => (address ? `${name} (${address})` : name)));
  return `${without.length > 0 ? `We have no depot in ${joinNames(without)}. ` : ""}Goods can be collected from ${listed}.`;
}

export function describeCoverage(office: Office, towns: string[]): string {
  const { coveredTowns } = office;
  if (towns.length === 0) {
    return `We deliver to the door in ${joinNames(coveredTowns) || "no town at present"}. Other places in Zimbabwe use a depot. ${describeDepots(office)}`;
  }
  const describe = (town: string): string =>
    findTown(town, coveredTowns)
      ? `We deliver to the door in ${town}.`
      : `We do not deliver to the door in ${town}. ${describeDepots(office)}`;
  return towns.map(describe).join(" ");
}

export function describeCollections(routes: Route[], place: string): string {
  if (routes.length === 0) return `${place}: ${NO_ROUTE_MESSAGE}.`;
  const lines = routes
    .slice(0, ROUTES_SHOWN)
    .map(
      ({ name, bookableDates }) =>
        `${name}: ${joinNames(bookableDates.slice(0, DATES_SHOWN).map(showDay)) || "no date to book yet"}`,
    );
  return [
    `The next collections that you can book for ${place}:`,
    ...lines,
    "Schedules has every route and date.",
  ].join("\n");
}
