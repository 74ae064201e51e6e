import type { Quote, QuoteStatus } from "@ips/shared/contracts/quotes";
import { showDayAndYear } from "@ips/shared/date-wording";
import { showMoney } from "@ips/shared/money";
import type { Tint } from "../tones";

export const quoteChips: Record<QuoteStatus, { label: string; tone: Tint }> = {
  open: { label: "Open", tone: "notice" },
  answered: { label: "Answered", tone: "green" },
  booked: { label: "Booked", tone: "green" },
  expired: { label: "Expired", tone: "secondary" },
  declined: { label: "Declined", tone: "error" },
};

export const quotePrice = ({ price, currency }: Quote): string | null => price && showMoney(price, currency);

export const quoteJourney = ({ postcode, destinationCity }: Quote): string =>
  `${postcode} to ${destinationCity}`;

export function quoteValidity({ status, validUntil }: Quote): string | null {
  if (status === "open") return "Waiting for a price";
  if (!validUntil || status === "booked") return null;
  return `${status === "expired" ? "Was valid" : "Valid"} until ${showDayAndYear(validUntil)}`;
}
