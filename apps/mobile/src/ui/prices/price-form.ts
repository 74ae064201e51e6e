import { type PriceTable, priceTableSchema } from "@ips/shared/contracts/prices";
import { ITEM_TYPES } from "@ips/shared/goods";
import { CURRENCIES } from "@ips/shared/money";
import { pathAmongBlanks, throughContract } from "../form/through-contract";

type TypedRule = PriceTable["items"][number];

/** A row for every item in every currency, blank where there is no price. */
export function typedPrices(rules: readonly TypedRule[]): PriceTable {
  const items = CURRENCIES.flatMap((currency) =>
    ITEM_TYPES.map((itemType) => {
      const rule = rules.find((each) => each.itemType === itemType && each.currency === currency);
      return { itemType, currency, unitPrice: rule?.unitPrice ?? "", sealPrice: rule?.sealPrice ?? "" };
    }),
  );
  return { items };
}

const filledIn = (rule: TypedRule): boolean => (rule.unitPrice + rule.sealPrice).trim() !== "";

export const typedPricesSchema = throughContract(
  priceTableSchema,
  ({ items }: PriceTable) => ({ items: items.filter(filledIn) }),
  (path, { items }) => pathAmongBlanks(path, items, filledIn),
);
