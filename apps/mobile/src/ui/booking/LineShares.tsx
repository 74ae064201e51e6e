import type { Recipient } from "@ips/shared/contracts/recipients";
import { describeGoods } from "@ips/shared/goods";
import type { ReactElement } from "react";
import { type DraftLine, shareOf, unassigned } from "../../booking/draft";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { RadioList } from "../form/Choice";
import { Quantity } from "../form/Quantity";
import { Row } from "../Layout";
import { Text } from "../Text";

interface LineSharesProps {
  line: DraftLine;
  chosen: Recipient[];
  onChange: (shares: DraftLine["shares"]) => void;
}

/** Divides one line of goods between the recipients. */
export function LineShares({ line, chosen, onChange }: LineSharesProps): ReactElement {
  const goods = describeGoods([line]);
  const left = unassigned(line, chosen);
  const standing = left > 0 ? `${left} to assign` : `${-left} too many`;
  return (
    <Card aria-label={goods}>
      <Row spread wrap>
        <Text variant="strong">{line.description ? `${goods} · ${line.description}` : goods}</Text>
        {left === 0 ? <Chip label="Assigned" /> : <Chip label={standing} tone="notice" />}
      </Row>
      {line.quantity === 1 ? (
        <RadioList
          label={`Who gets ${goods}`}
          options={chosen.map(({ id, name }) => ({ value: id, label: name }))}
          value={left === 0 ? chosen.find(({ id }) => line.shares[id])?.id : undefined}
          onChange={(id) => onChange({ [id]: 1 })}
        />
      ) : (
        chosen.map((recipient) => {
          const share = shareOf(line, recipient, chosen);
          return (
            <Row key={recipient.id} spread>
              <Text>{recipient.name}</Text>
              <Quantity
                label={recipient.name}
                value={share}
                max={share + left}
                onChange={(count) => onChange({ ...line.shares, [recipient.id]: count })}
              />
            </Row>
          );
        })
      )}
    </Card>
  );
}
