import { router } from "expo-router";
import type { ReactElement } from "react";
import { useQuoteQueue } from "../../src/query/quotes";
import { QuoteQueueView } from "../../src/ui/quotes/QuoteQueueView";

export default function QuoteQueueRoute(): ReactElement {
  return (
    <QuoteQueueView {...useQuoteQueue()} onOpenShipment={(id) => router.push(`/office/shipments/${id}`)} />
  );
}
