import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Button } from "./Button";

export function CallButton({ label, phone }: { label: string; phone: string }): ReactElement {
  const call = (): void => void Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, "")}`);
  return <Button label={label} icon={Phone} variant="secondary" compact onPress={call} />;
}
