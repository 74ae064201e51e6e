import { counted } from "@ips/shared/goods";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactElement, useState } from "react";
import type { Unfinished } from "../../handover/handover-state";
import { describeVisit, type Visit, visitId } from "../../handover/visit";
import { Button } from "../Button";
import { Card } from "../Card";
import { ConfirmDialog } from "../ConfirmDialog";
import { Row } from "../Layout";
import { Text } from "../Text";

function describeProgress({ unanswered, entries }: Visit): string {
  const seals = (unanswered?.body.seals ?? entries.seals).length;
  const state = unanswered ? "Sent, with no answer yet" : "Not recorded yet";
  return seals > 0 ? `${state} · ${counted(seals, "seal")}` : state;
}

export function UnfinishedVisits({ visits, onResume, onRetry, onDiscard }: Unfinished): ReactElement {
  const [discarding, setDiscarding] = useState<Visit>();
  return (
    <>
      {visits.map((visit) => (
        <Card key={visitId(visit)} title={`Unfinished: ${visit.door.number}`} tone="notice">
          <Text variant="strong">{describeVisit(visit)}</Text>
          <Text>{describeProgress(visit)}</Text>
          <Row wrap>
            {visit.unanswered && (
              <Button label="Retry" icon={RotateCw} compact needsConnection onPress={() => onRetry(visit)} />
            )}
            <Button label="Open" variant="secondary" compact onPress={() => onResume(visit)} />
            <Button label="Discard" variant="quiet" compact onPress={() => setDiscarding(visit)} />
          </Row>
        </Card>
      ))}
      {discarding && (
        <ConfirmDialog
          title={`Discard ${discarding.door.number}?`}
          message="The code and seals entered here will be gone. Discard them if the office has recorded this handover, or it did not happen."
          confirmLabel="Discard the entries"
          danger
          needsConnection={false}
          onConfirm={() => onDiscard(discarding)}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </>
  );
}
