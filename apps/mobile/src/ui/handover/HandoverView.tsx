import { counted } from "@ips/shared/goods";
import { STATUS_NAMES } from "@ips/shared/stages";
import PackageCheck from "lucide-react-native/icons/package-check";
import PackageX from "lucide-react-native/icons/package-x";
import type { ReactElement } from "react";
import type { HandoverState } from "../../handover/handover-state";
import { describeVisit, type Visit, visitId } from "../../handover/visit";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";
import { DoorForm } from "./DoorForm";
import { FindShipment } from "./FindShipment";
import { UnfinishedVisits } from "./UnfinishedVisits";

interface HandoverViewProps extends HandoverState {
  prefill: string | undefined;
  inOffice: boolean;
  officePhone: string | undefined;
}

function describeRecord(visit: Visit): string {
  const seals = visit.unanswered?.body.seals?.length;
  return `${describeVisit(visit)} is recorded${seals ? `, with ${counted(seals, "seal")}` : ""}.`;
}

export default function HandoverView(props: HandoverViewProps): ReactElement {
  const { finding, atDoor, unfinished, prefill, inOffice } = props;
  const officePhone = inOffice ? undefined : (props.officePhone ?? "");
  if (!atDoor) {
    return <FindShipment key={prefill} {...finding} {...{ prefill, officePhone, unfinished }} />;
  }
  const { visit, phase, onLeave } = atDoor;
  const { id, number, due, status } = visit.door;
  const elsewhere = unfinished.visits.filter(
    (kept) => kept.door.id === id && visitId(kept) !== visitId(visit),
  );
  const others = phase !== "sending" && <UnfinishedVisits {...unfinished} visits={elsewhere} />;
  if (due && phase !== "done") {
    return (
      <DoorForm {...atDoor} mayDateBack={inOffice} officePhone={officePhone}>
        {others}
      </DoorForm>
    );
  }
  return (
    <Screen
      title={number}
      width="form"
      back={onLeave}
      footer={<Button label="Next handover" onPress={onLeave} />}
    >
      {due ? (
        <EmptyState
          icon={PackageCheck}
          title={due === "collection" ? "Collected" : "Delivered"}
          message={describeRecord(visit)}
        />
      ) : (
        <EmptyState
          icon={PackageX}
          tone="notice"
          title="No handover is due"
          message={`This shipment is at "${STATUS_NAMES[status]}". Goods are collected once the booking is confirmed, and delivered once they are out for delivery.`}
        />
      )}
      {others}
    </Screen>
  );
}
