import type { PriceRule } from "@ips/shared/contracts/prices";
import type { Recipient } from "@ips/shared/contracts/recipients";
import type { Route } from "@ips/shared/contracts/routes";
import { describeGoods, ITEM_NAMES } from "@ips/shared/goods";
import { LIMITS } from "@ips/shared/limits";
import type { Country } from "@ips/shared/people";
import { POSTCODE_HINTS, readPostcode } from "@ips/shared/postcodes";
import { bookableDays, chosenRoute, collectionAddress, type Draft, toItems, unassigned } from "./draft";

export const STEPS = ["Items", "Collection", "Recipients", "Seals", "Review"] as const;
export type Step = (typeof STEPS)[number];

/** What a draft is checked against. */
export interface Facts {
  country: Country;
  quoted: boolean;
  /** In the customer's currency. Undefined until loaded, and for a quote. */
  rules: PriceRule[] | undefined;
  /** The routes that cover the typed postcode. Undefined until loaded. */
  covering: Route[] | undefined;
  chosen: Recipient[];
}

/** Why a step cannot be left yet: beside a field, or for the `step` as a whole. */
export type Problems = Partial<Record<"street" | "postcode" | "step", string>>;

function itemProblems({ lines }: Draft, { rules }: Facts): Problems {
  const unpriced = lines.find((line) => rules?.every((rule) => rule.itemType !== line.itemType));
  return unpriced ? { step: `Remove the ${ITEM_NAMES[unpriced.itemType].one}, or get a quote for it.` } : {};
}

function collectionProblems(draft: Draft, { country, quoted, covering }: Facts): Problems {
  const problems: Problems = {};
  if (!draft.street.trim()) problems.street = "Enter the house number and street.";
  if (collectionAddress(draft).length > LIMITS.addressLength) {
    problems.street = `Keep the address to ${LIMITS.addressLength} characters or fewer.`;
  }
  if (!readPostcode(draft.postcode, country)?.whole)
    problems.postcode = `Enter the whole of ${POSTCODE_HINTS[country]}.`;
  else if (!covering) problems.step = "The collection dates have not loaded yet.";
  else if (bookableDays(covering).length > 0) {
    if (!chosenRoute(draft, covering)) problems.step = "Choose a collection date.";
  } else if (!quoted) problems.step = "There is no date to book for this postcode.";
  return problems;
}

function recipientProblems(draft: Draft, { chosen }: Facts): Problems {
  if (chosen.length === 0) return { step: "Choose at least one recipient." };
  const line = draft.lines.find((each) => unassigned(each, chosen) !== 0);
  if (line) return { step: `Assign exactly ${describeGoods([line])} between your recipients.` };
  const items = toItems(draft, chosen);
  const idle = chosen.find(({ id }) => items.every((item) => item.recipientId !== id));
  return idle ? { step: `${idle.name} has no items. Give them one, or untick them.` } : {};
}

const CHECKS: Partial<Record<Step, (draft: Draft, facts: Facts) => Problems>> = {
  Items: itemProblems,
  Collection: collectionProblems,
  Recipients: recipientProblems,
};

export function problemsAt(step: Step, draft: Draft, facts: Facts): Problems {
  return CHECKS[step]?.(draft, facts) ?? {};
}

/** The step that holds the field which the server refused, if it named one. */
export function stepAtFault(fields: Record<string, string> = {}): Step | undefined {
  const [field] = Object.keys(fields);
  if (!field) return undefined;
  if (/^items$|recipientId$/.test(field)) return "Recipients";
  if (field.startsWith("items.")) return "Items";
  return /^(collection|routeId)/.test(field) ? "Collection" : undefined;
}
