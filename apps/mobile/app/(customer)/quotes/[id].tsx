import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useOwnQuote } from "../../../src/query/quotes";
import { QuoteView } from "../../../src/ui/quotes/QuoteView";

export default function QuoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QuoteView
      {...useOwnQuote(id)}
      onBook={() => router.push(`/book?quoteId=${id}`)}
      onNew={() => router.push("/quotes/new")}
      onOpenShipment={(shipmentId) => router.push(`/shipments/${shipmentId}`)}
    />
  );
}
