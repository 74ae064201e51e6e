import { showDay } from "@ips/shared/date-wording";
import { describeGoods } from "@ips/shared/goods";
import type { ReactElement } from "react";
import { describeVisit, recipientOf, type Visit } from "../../handover/visit";
import { Card } from "../Card";
import { Column } from "../Layout";
import { whereabouts } from "../recipients/whereabouts";
import { Text } from "../Text";
import { CallButton } from "../CallButton";

/** Whose door it is, what changes hands there, and the seals that should be on it. */
export function DoorFacts({ visit }: { visit: Visit }): ReactElement {
  const { collection, seals } = visit.door;
  const recipient = recipientOf(visit);
  const person = recipient ?? collection;
  return (
    <Card title={describeVisit(visit)} tone="green">
      <Column gap="xs">
        <Text variant="control">{describeGoods(person?.items ?? [])}</Text>
        <Text>{recipient ? whereabouts(recipient) : `${collection?.address}, ${collection?.postcode}`}</Text>
        {collection?.date ? <Text>Booked for {showDay(collection.date)}</Text> : null}
      </Column>
      {seals.length > 0 && (
        <Column gap="xs">
          <Text>{recipient ? "Check the seals. This shipment has:" : "Seals already recorded:"}</Text>
          <Text variant="control" tabular>
            {seals.join(", ")}
          </Text>
        </Column>
      )}
      {person?.phone ? <CallButton label={`Phone ${person.phone}`} phone={person.phone} /> : null}
    </Card>
  );
}
