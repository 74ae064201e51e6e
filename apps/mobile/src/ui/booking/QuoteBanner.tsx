import type { Quote } from "@ips/shared/contracts/quotes";
import { showMoney } from "@ips/shared/money";
import type { ReactElement } from "react";
import { Callout } from "../Callout";
import { QuoteInstead } from "./QuoteInstead";

export function QuoteBanner({
  quote,
  onGetQuote,
}: {
  quote: Quote;
  onGetQuote: () => void;
}): ReactElement | null {
  const { status, price, currency, description } = quote;
  if (status === "expired") return <QuoteInstead message="Quote expired" onGetQuote={onGetQuote} />;
  if (status !== "answered" || !price) return null;
  return (
    <Callout
      kind="success"
      title={`Your quote: ${showMoney(price, currency)}. List its goods below.`}
      message={description}
    />
  );
}
