import type { Quote } from "@ips/shared/contracts/quotes";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Card } from "../Card";
import { type Loadable, Loaded } from "../Loaded";
import { Screen } from "../Screen";
import { useAttempt } from "../use-attempt";
import { QuoteGoods, type QuotePhotos, QuoteStanding } from "./QuoteParts";

interface QuoteActions {
  onCheck: () => Promise<Quote>;
  onBook: () => void;
  onNew: () => void;
  onOpenShipment: (id: string) => void;
}

function NextStep({
  quote,
  onCheck,
  onBook,
  onNew,
  onOpenShipment,
}: QuoteActions & { quote: Quote }): ReactElement {
  const { status, shipmentId } = quote;
  const { busy, failure, attempt } = useAttempt();
  // The copy on show may be days old: it may have lapsed since, or been given a new price.
  const book = async (): Promise<void> => {
    const current = await onCheck();
    if (current.status === "expired") throw new Error("Quote expired");
    if (current.status !== "answered") return;
    if (current.price !== quote.price || current.currency !== quote.currency)
      throw new Error("The office has given a new price. Check it before you book.");
    onBook();
  };
  return (
    <>
      <Callout kind="error" message={failure} />
      {(status === "expired" || status === "declined") && (
        <Button label="Ask for a new quote" onPress={onNew} />
      )}
      {(status === "answered" || status === "expired") && (
        <Button
          label="Book at this price"
          variant={status === "answered" ? "primary" : "quiet"}
          busy={busy}
          needsConnection
          onPress={() => attempt(book)}
        />
      )}
      {shipmentId ? <Button label="Open the shipment" onPress={() => onOpenShipment(shipmentId)} /> : null}
    </>
  );
}

export function QuoteView({
  quote: query,
  photos,
  onOpenFile,
  ...actions
}: QuoteActions & QuotePhotos & { quote: Loadable<Quote> }): ReactElement {
  return (
    <Screen
      title="Quote"
      back="/quotes"
      width="form"
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
      footer={query.data && query.data.status !== "open" && <NextStep quote={query.data} {...actions} />}
    >
      <Loaded query={query}>
        {(quote) => (
          <>
            <QuoteStanding quote={quote} />
            <Card aria-label="Goods">
              <QuoteGoods quote={quote} photos={photos} onOpenFile={onOpenFile} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
