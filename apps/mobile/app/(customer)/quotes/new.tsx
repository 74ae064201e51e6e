import { router } from "expo-router";
import type { ReactElement } from "react";
import { useQuoteRequest } from "../../../src/query/quote-request";
import { QuoteRequestView } from "../../../src/ui/quotes/QuoteRequestView";

export default function NewQuoteRoute(): ReactElement {
  return <QuoteRequestView {...useQuoteRequest(() => router.dismissTo("/quotes"))} />;
}
