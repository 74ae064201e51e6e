import type { Pricing } from "@ips/shared/contracts/bookings";
import type { PriceRule } from "@ips/shared/contracts/prices";
import { type Goods, ITEM_NAMES } from "@ips/shared/goods";
import type { Currency } from "@ips/shared/money";
import { Decimal } from "decimal.js";
import { Refusal } from "../common/refusal";

export interface Order {
  items: readonly Goods[];
  sealRequested: boolean;
  currency: Currency;
}

export function priceOrder(rules: readonly PriceRule[], { items, sealRequested, currency }: Order): Pricing {
  const lines = items.map(({ itemType, quantity }, index) => {
    const rule = rules.find((each) => each.itemType === itemType && each.currency === currency);
    if (!rule) {
      const message = `We have no set price for ${ITEM_NAMES[itemType].many}. Use Get Quote and we will price them for you.`;
      throw Refusal.ruledOut("no_price", `items.${index}.itemType`, message);
    }
    const sealPrice = sealRequested ? rule.sealPrice : "0.00";
    return {
      unitPrice: rule.unitPrice,
      sealPrice,
      goods: Decimal.mul(rule.unitPrice, quantity),
      seals: Decimal.mul(sealPrice, quantity),
    };
  });
  const sealTotal = Decimal.sum(0, ...lines.map((line) => line.seals));
  return {
    total: Decimal.sum(sealTotal, ...lines.map((line) => line.goods)).toFixed(2),
    currency,
    lines: lines.map(({ unitPrice, sealPrice, goods }) => ({
      unitPrice,
      sealPrice,
      amount: goods.toFixed(2),
    })),
    sealTotal: sealTotal.toFixed(2),
  };
}
