import { type Quote, QUOTE_STATUSES, type QuoteStatus } from "@ips/shared/contracts/quotes";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { EmptyState } from "../EmptyState";
import { RadioList } from "../form/Choice";
import { Divider } from "../Layout";
import type { LoadableList } from "../Loaded";
import { ListScreen } from "../Screen";
import { quoteChips, quoteJourney } from "./quote-wording";
import { QuoteCard } from "./QuoteCard";
import { QuoteGoods, type QuotePhotos, QuoteStanding } from "./QuoteParts";
import { type QuoteReplies, ReplyForms } from "./ReplyForms";

const statuses = QUOTE_STATUSES.map((value) => ({ value, label: quoteChips[value].label }));

interface QuoteQueueViewProps extends QuotePhotos, QuoteReplies {
  quotes: LoadableList<Quote>;
  status: QuoteStatus;
  onStatus: (status: QuoteStatus) => void;
  shown: Quote | undefined;
  onShow: (quote: Quote | undefined) => void;
  onOpenShipment: (id: string) => void;
}

function QuoteDialog({
  quote,
  onShow,
  onOpenShipment,
  ...rest
}: QuoteQueueViewProps & { quote: Quote }): ReactElement {
  const { status, shipmentId } = quote;
  const close = (): void => onShow(undefined);
  const openShipment = (id: string): void => {
    close();
    onOpenShipment(id);
  };
  return (
    <Dialog title={`Quote for ${quote.customerName}`} onClose={close}>
      <QuoteGoods quote={quote} {...rest} />
      {status === "open" ? <Divider /> : <QuoteStanding quote={quote} />}
      {(status === "open" || status === "expired") && <ReplyForms quote={quote} onDone={close} {...rest} />}
      {shipmentId ? <Button label="Open the shipment" onPress={() => openShipment(shipmentId)} /> : null}
    </Dialog>
  );
}

export function QuoteQueueView(props: QuoteQueueViewProps): ReactElement {
  const { quotes, status, onStatus, shown, onShow } = props;
  return (
    <ListScreen
      title="Quotes"
      header={<RadioList label="Status" options={statuses} value={status} onChange={onStatus} segmented />}
      query={quotes}
      keyOf={({ id }) => id}
      renderItem={(quote) => (
        <QuoteCard
          quote={quote}
          title={`${quote.customerName} · ${quoteJourney(quote)}`}
          onPress={() => onShow(quote)}
        />
      )}
      empty={
        <EmptyState
          icon={Tag}
          title={`No ${status} quotes`}
          message="A customer's request appears under Open, ready for your price."
        />
      }
    >
      {shown && <QuoteDialog quote={shown} {...props} />}
    </ListScreen>
  );
}
