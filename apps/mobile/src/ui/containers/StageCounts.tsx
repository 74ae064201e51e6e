import type { Container } from "@ips/shared/contracts/containers";
import { STATUS_NAMES, STATUSES } from "@ips/shared/stages";
import type { ReactElement } from "react";
import { Chip } from "../Chip";
import { Row } from "../Layout";
import { stageLooks } from "../tracking/stage-looks";

export function StageCounts({ counts }: Pick<Container, "counts">): ReactElement {
  const present = STATUSES.filter((status) => counts[status]);
  return (
    <Row wrap>
      {present.length === 0 && <Chip label="Empty" tone="secondary" />}
      {present.map((status) => (
        <Chip key={status} label={`${STATUS_NAMES[status]}: ${counts[status]}`} {...stageLooks[status]} />
      ))}
    </Row>
  );
}
