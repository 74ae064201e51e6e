import type { Shipment } from "@ips/shared/contracts/shipments";
import type { WindowInput } from "@ips/shared/contracts/timeline";
import { showRange } from "@ips/shared/date-wording";
import { isActive, LOADABLE_STATUSES } from "@ips/shared/stages";
import Container from "lucide-react-native/icons/container";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { describeVoyage } from "../containers/container-facts";
import { PlacingDialog, type Placing } from "../containers/PlacingDialog";
import { WindowButtons } from "../desk/WindowButtons";
import { DialogButton } from "../DialogButton";
import { Fact } from "../Fact";
import { Row } from "../Layout";
import { ListRow } from "../ListRow";

export interface VoyageCalls {
  placing: Placing;
  onSetWindow: (input: WindowInput) => Promise<unknown>;
  onGo: (path: string) => void;
}

export function VoyageCard({
  shipment,
  placing,
  onSetWindow,
  onGo,
}: VoyageCalls & { shipment: Shipment }): ReactElement | null {
  const { status, window, containerNumber } = shipment;
  const { containerId = null, ownWindow = null } = shipment.desk ?? {};
  if (!isActive(status) && !containerNumber) return null;
  return (
    <Card title="Container and window">
      {containerNumber ? (
        <ListRow
          icon={Container}
          title={containerNumber}
          detail={
            LOADABLE_STATUSES.includes(status) ? describeVoyage(shipment) : (shipment.vessel ?? undefined)
          }
          onPress={() => onGo(`/office/containers/${containerId}`)}
        />
      ) : (
        <Fact label="Container" value="Not in one" />
      )}
      {window && (
        <Fact
          label={ownWindow ? "Window, set for this shipment" : "Window"}
          value={showRange(window, "long")}
        />
      )}
      {isActive(status) && (
        <Row wrap>
          {LOADABLE_STATUSES.includes(status) && (
            <DialogButton label={containerId ? "Change container" : "Load"} icon={Container}>
              {(close) => (
                <PlacingDialog shipment={shipment} from={containerId} {...placing} onClose={close} />
              )}
            </DialogButton>
          )}
          <WindowButtons set={ownWindow} onSave={onSetWindow} />
        </Row>
      )}
    </Card>
  );
}
