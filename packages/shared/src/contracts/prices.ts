import * as z from "zod";
import { ITEM_TYPES } from "../goods";
import { CURRENCIES } from "../money";
import { currencySchema, idSchema, moneyField, moneySchema, requiredText } from "./common";

export const itemTypeSchema = z.enum(ITEM_TYPES, "Choose what the item is.");

export const priceRuleSchema = z.object({
  id: idSchema,
  itemType: itemTypeSchema,
  currency: currencySchema,
  unitPrice: moneySchema,
  sealPrice: moneySchema,
});
export type PriceRule = z.output<typeof priceRuleSchema>;

const priceRuleInputSchema = z
  .object({
    itemType: itemTypeSchema,
    currency: currencySchema,
    unitPrice: requiredText("a price", 40),
    sealPrice: requiredText("a seal price, or 0", 40),
  })
  .transform((rule, context) => ({
    ...rule,
    unitPrice: moneyField(context, "unitPrice", rule.unitPrice, rule.currency),
    sealPrice: moneyField(context, "sealPrice", rule.sealPrice, rule.currency),
  }));

/** The whole table: a rule that is left out is removed. */
export const priceTableSchema = z.object({
  items: z
    .array(priceRuleInputSchema, "List the prices.")
    .max(ITEM_TYPES.length * CURRENCIES.length, "Each item has one price in each currency.")
    .refine(
      (rules) => new Set(rules.map((rule) => rule.itemType + rule.currency)).size === rules.length,
      "Each item has one price in each currency.",
    ),
});
export type PriceTable = z.output<typeof priceTableSchema>;
