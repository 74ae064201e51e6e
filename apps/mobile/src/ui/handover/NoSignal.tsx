import type { ReactElement, ReactNode } from "react";
import { CallButton } from "../CallButton";
import { Callout } from "../Callout";

interface NoSignalProps {
  message: string;
  /** Undefined for staff, who are the office; empty while the office has given no number. */
  officePhone: string | undefined;
  children?: ReactNode;
}

export function NoSignal({ message, officePhone, children }: NoSignalProps): ReactElement {
  const wayOut =
    officePhone === undefined ? "" : " Or phone the office with the shipment number and the code.";
  return (
    <Callout title="No answer from the server" message={message + wayOut}>
      {children}
      {officePhone ? <CallButton label="Phone the office" phone={officePhone} /> : null}
    </Callout>
  );
}
