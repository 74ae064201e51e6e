import type { Office } from "@ips/shared/contracts/office";
import type { Recipient, RecipientInput } from "@ips/shared/contracts/recipients";
import { LIMITS } from "@ips/shared/limits";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { withLine } from "../../booking/draft";
import { Button } from "../Button";
import { Checkbox } from "../form/Checkbox";
import { Column } from "../Layout";
import { type Loadable, Loaded } from "../Loaded";
import { RecipientDialog } from "../recipients/RecipientDialog";
import { whereabouts } from "../recipients/whereabouts";
import { Text } from "../Text";
import { LineShares } from "./LineShares";
import type { StepProps } from "./step-props";

export interface RecipientChoices {
  recipients: Loadable<Recipient[]>;
  office: Loadable<Office>;
  onAddRecipient: (recipient: RecipientInput) => Promise<Recipient>;
}

export function RecipientsStep(props: StepProps & RecipientChoices): ReactElement {
  const { draft, facts, recipients, office, onChange, onAddRecipient } = props;
  const [adding, setAdding] = useState(false);
  const ids = facts.chosen.map(({ id }) => id);
  const full = ids.length >= LIMITS.recipientsPerShipment;
  const pick = (id: string, picked: boolean): void =>
    onChange({ recipientIds: picked ? [...ids, id] : ids.filter((each) => each !== id) });
  return (
    <>
      <Loaded
        query={recipients}
        empty={
          <Text tone="secondary">Add the person who receives your goods. They are saved for next time.</Text>
        }
      >
        {(saved) => (
          <Column gap="xs">
            <Text tone="secondary">
              {full ? `A shipment goes to at most ${ids.length} recipients.` : "Pick one or more."}
            </Text>
            {saved.map((recipient) => (
              <Checkbox
                key={recipient.id}
                label={recipient.name}
                hint={whereabouts(recipient)}
                value={ids.includes(recipient.id)}
                disabled={full && !ids.includes(recipient.id)}
                onChange={(picked) => pick(recipient.id, picked)}
              />
            ))}
          </Column>
        )}
      </Loaded>
      <Button
        label="Add a recipient"
        icon={UserPlus}
        variant="secondary"
        disabled={full}
        onPress={() => setAdding(true)}
      />
      {ids.length > 1 && (
        <>
          <Text variant="heading">Who gets what?</Text>
          {draft.lines.map((line, index) => (
            <LineShares
              key={index}
              line={line}
              chosen={facts.chosen}
              onChange={(shares) => onChange(withLine(draft, index, { shares }))}
            />
          ))}
        </>
      )}
      {adding && (
        <RecipientDialog
          office={office}
          onSave={async (input) => pick((await onAddRecipient(input)).id, true)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
