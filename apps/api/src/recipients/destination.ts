import type { Depot, Office } from "@ips/shared/contracts/office";
import type { RecipientDetails, RecipientInput } from "@ips/shared/contracts/recipients";
import { depotsMeant, findTown } from "@ips/shared/coverage";
import { readPhone } from "../common/phones";
import { Refusal } from "../common/refusal";

const either = new Intl.ListFormat("en-GB", { type: "disjunction" });

function depotChoices(depots: readonly Depot[]): string {
  return depots.length > 0
    ? `Choose collection from ${either.format(depots.map((depot) => depot.name))}.`
    : "There is no depot to collect from: contact the office.";
}

function settleDepot({ city, depotName }: RecipientInput, depots: readonly Depot[]): string {
  const [depot, ...others] = depotsMeant(depotName ?? city, depots);
  if (depot && others.length === 0) return depot.name;
  const message = depot
    ? `${depot.city} has more than one depot. ${depotChoices([depot, ...others])}`
    : `We have no depot ${depotName ? `called "${depotName}"` : `in ${city}`}. ${depotChoices(depots)}`;
  throw Refusal.invalid({ depotName: message });
}

/** Checks a recipient against the office's coverage, and puts the town and depot in the office's spelling. */
export function settleDestination(input: RecipientInput, office: Office): RecipientDetails {
  const { name, phone, city, depotPickup } = input;
  const town = findTown(city, office.coveredTowns);
  if (!town && !depotPickup) {
    const message = `We do not deliver to the door in ${city}. ${depotChoices(office.depots)}`;
    throw Refusal.ruledOut("not_covered", "city", message);
  }
  return {
    name,
    phone: readPhone(phone, "ZW"),
    city: town ?? city,
    addressLine: input.addressLine ?? null,
    depotPickup,
    depotName: depotPickup ? settleDepot(input, office.depots) : null,
  };
}
