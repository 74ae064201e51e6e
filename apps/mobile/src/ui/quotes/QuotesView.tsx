import type { Quote } from "@ips/shared/contracts/quotes";
import Plus from "lucide-react-native/icons/plus";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import type { LoadableList } from "../Loaded";
import { ListScreen } from "../Screen";
import { quoteJourney } from "./quote-wording";
import { QuoteCard } from "./QuoteCard";

interface QuotesViewProps {
  quotes: LoadableList<Quote>;
  onOpen: (id: string) => void;
  onNew: () => void;
}

export function QuotesView({ quotes, onOpen, onNew }: QuotesViewProps): ReactElement {
  const ask = { label: "Get Quote", icon: Plus, onPress: onNew };
  return (
    <ListScreen
      title="Quotes"
      right={quotes.data?.length ? <Button {...ask} compact /> : null}
      query={quotes}
      keyOf={({ id }) => id}
      renderItem={(quote) => (
        <QuoteCard quote={quote} title={quoteJourney(quote)} onPress={() => onOpen(quote.id)} />
      )}
      empty={
        <EmptyState
          icon={Tag}
          title="No quotes yet"
          message="Sending something unusual, or from an area with no route? Describe it, and the office gives you a firm price."
        >
          <Button {...ask} />
        </EmptyState>
      }
    />
  );
}
