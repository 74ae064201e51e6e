import { router } from "expo-router";
import type { ReactElement } from "react";
import { useOwnQuotes } from "../../../src/query/quotes";
import { QuotesView } from "../../../src/ui/quotes/QuotesView";

export default function QuotesRoute(): ReactElement {
  return (
    <QuotesView
      quotes={useOwnQuotes()}
      onOpen={(id) => router.push(`/quotes/${id}`)}
      onNew={() => router.push("/quotes/new")}
    />
  );
}
