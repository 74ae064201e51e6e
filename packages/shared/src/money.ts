import type { Country } from "./people";

export const CURRENCIES = ["GBP", "EUR"] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_OF: Record<Country, Currency> = { GB: "GBP", IE: "EUR" };

const SYMBOLS: Record<Currency, string> = { GBP: "£", EUR: "€" };
const MOST_WHOLE_DIGITS = 7;

/** "1500.00" as "£1,500.00". Works on the text, so that no float ever holds money. */
export function showMoney(amount: string, currency: Currency): string {
  return SYMBOLS[currency] + amount.replace(/\B(?=(\d{3})+\.)/g, ",");
}

/** Reads a price as people type it, or says why it cannot. */
export function readMoney(typed: string, currency: Currency): { amount: string } | { problem: string } {
  const bare = typed.toUpperCase().replace(SYMBOLS[currency], "").replace(currency, "").trim();
  if (/[£€$]|GBP|EUR|USD/.test(bare)) return { problem: `This price must be in ${currency}.` };
  const parts =
    /^(\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d{0,2}))?$/.exec(bare) ??
    /^(\d+|[1-9]\d{0,2}(?:[.\s]\d{3})+),(\d{2})$/.exec(bare);
  if (!parts?.[1]) {
    return {
      problem: /^\d[\d.,]*$/.test(bare)
        ? `"${bare}" can be read in more than one way. Write it like 1500 or 1500.50.`
        : "Enter a price, like 280 or 280.50.",
    };
  }
  const whole = parts[1].replace(/\D/g, "").replace(/^0+(?=\d)/, "");
  if (whole.length > MOST_WHOLE_DIGITS) return { problem: "A price must be under 10,000,000." };
  return { amount: `${whole}.${(parts[2] ?? "").padEnd(2, "0")}` };
}
