import type { Status } from "@ips/shared/stages";
import { statusName } from "@ips/shared/wording/summary";
import type { ReactElement } from "react";
import { Chip } from "../Chip";
import { stageLooks } from "./stage-looks";

export function StageChip({
  status,
  depotOnly = false,
}: {
  status: Status;
  depotOnly?: boolean;
}): ReactElement {
  return <Chip label={statusName(status, depotOnly)} tone={stageLooks[status].tone} />;
}
