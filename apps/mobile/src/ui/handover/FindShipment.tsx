import { readShipmentNumber } from "@ips/shared/shipment-numbers";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import type { Finding, Unfinished } from "../../handover/handover-state";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Input } from "../form/Input";
import { Screen } from "../Screen";
import { NoSignal } from "./NoSignal";
import { Scanner } from "./Scanner";
import { UnfinishedVisits } from "./UnfinishedVisits";

interface FindShipmentProps extends Finding {
  prefill: string | undefined;
  officePhone: string | undefined;
  unfinished: Unfinished;
}

export function FindShipment(props: FindShipmentProps): ReactElement {
  const { busy, setback, onFind, onRetry, prefill = "", officePhone, unfinished } = props;
  const [typed, setTyped] = useState(prefill);
  const [problem, setProblem] = useState<string>();
  const find = (): void => {
    const number = readShipmentNumber(typed);
    setProblem(number ? undefined : "Enter the shipment number, like ZW-48213.");
    if (number) onFind(number);
  };
  return (
    <Screen title="Handover" width="form">
      <Scanner disabled={busy} onScan={onFind} />
      <Input
        label="Shipment number"
        kind="code"
        hint="The digits alone will do."
        placeholder="ZW-48213"
        returnKeyType="search"
        value={typed}
        error={problem}
        onChange={setTyped}
        onSubmitEditing={find}
      />
      <Button label="Find shipment" icon={Search} variant="secondary" busy={busy} onPress={find} />
      {setback?.noAnswer ? (
        <NoSignal message="Retry when you have a signal." officePhone={officePhone}>
          <Button label="Retry" icon={RotateCw} compact onPress={onRetry} />
        </NoSignal>
      ) : (
        <Callout kind="error" message={setback?.message} />
      )}
      <UnfinishedVisits {...unfinished} />
    </Screen>
  );
}
