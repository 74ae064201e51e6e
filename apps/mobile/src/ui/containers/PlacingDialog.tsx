import type { Container } from "@ips/shared/contracts/containers";
import { type ReactElement, useState } from "react";
import { ConfirmDialog } from "../ConfirmDialog";
import { RadioList } from "../form/Choice";
import { type LoadableList, Loaded, LoadMore } from "../Loaded";
import { Text } from "../Text";
import { containerOptions } from "./container-facts";

export interface Placing {
  containers: LoadableList<Container>;
  onPutIn: (containerId: string, shipmentId: string) => Promise<unknown>;
  onTakeOut: (containerId: string, shipmentId: string) => Promise<unknown>;
}

interface PlacingDialogProps extends Placing {
  shipment: { id: string; number: string };
  /** The container that it is in now. */
  from: string | null;
  onClose: () => void;
}

export function PlacingDialog({
  shipment,
  from,
  containers,
  onPutIn,
  onTakeOut,
  onClose,
}: PlacingDialogProps): ReactElement {
  const [to, setTo] = useState(from);
  const save = async (): Promise<void> => {
    if (to && to !== from) await onPutIn(to, shipment.id);
    else if (from && !to) await onTakeOut(from, shipment.id);
  };
  return (
    <ConfirmDialog
      title={`Container for ${shipment.number}`}
      message="It takes that container's window and its later news."
      confirmLabel="Save"
      onConfirm={save}
      onClose={onClose}
    >
      <Loaded query={containers} empty={<Text>No container is open. Open one under Containers.</Text>}>
        {(all) => (
          <RadioList<string | null>
            label="Container"
            options={[...containerOptions(all), { value: null, label: "No container" }]}
            value={to}
            onChange={setTo}
          />
        )}
      </Loaded>
      <LoadMore query={containers} />
    </ConfirmDialog>
  );
}
