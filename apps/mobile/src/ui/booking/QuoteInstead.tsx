import type { ReactElement } from "react";
import { Button } from "../Button";
import { CallButton } from "../CallButton";
import { Callout } from "../Callout";

interface QuoteInsteadProps {
  message: string;
  /** For a message that says "contact us". */
  officePhone?: string;
  onGetQuote: () => void;
}

/** Says why something cannot be booked, and offers the way round. */
export function QuoteInstead({ message, officePhone, onGetQuote }: QuoteInsteadProps): ReactElement {
  return (
    <Callout message={message}>
      <Button label="Get Quote" variant="secondary" compact onPress={onGetQuote} />
      {officePhone ? <CallButton label={`Call ${officePhone}`} phone={officePhone} /> : null}
    </Callout>
  );
}
