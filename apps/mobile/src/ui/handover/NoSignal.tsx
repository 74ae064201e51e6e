import Phone from "lucide-react-native/icons/phone";
import type { ReactElement, ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "../Button";
import { Callout } from "../Callout";

export function CallButton({ label, phone }: { label: string; phone: string }): ReactElement {
  const call = (): void => void Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, "")}`);
  return <Button label={label} icon={Phone} variant="secondary" compact onPress={call} />;
}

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
