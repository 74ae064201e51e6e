import type { ReactElement } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";

interface QuoteInsteadProps {
  message: string;
  onGetQuote: () => void;
}

/** Says why something cannot be booked, and offers the way round. */
export function QuoteInstead({ message, onGetQuote }: QuoteInsteadProps): ReactElement {
  return (
    <Callout message={message}>
      <Button label="Get Quote" variant="secondary" compact onPress={onGetQuote} />
    </Callout>
  );
}
