import type { Office } from "@ips/shared/contracts/office";
import type { Recipient, RecipientInput } from "@ips/shared/contracts/recipients";
import House from "lucide-react-native/icons/house";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import Warehouse from "lucide-react-native/icons/warehouse";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { ConfirmDialog } from "../ConfirmDialog";
import { EmptyState } from "../EmptyState";
import { Row } from "../Layout";
import { ListRow } from "../ListRow";
import type { Loadable } from "../Loaded";
import { ListScreen } from "../Screen";
import { showToast } from "../toast";
import { RecipientDialog } from "./RecipientDialog";
import { whereabouts } from "./whereabouts";

interface RecipientsViewProps {
  recipients: Loadable<Recipient[]>;
  office: Loadable<Office>;
  onSave: (recipient: RecipientInput & { id?: string }) => Promise<unknown>;
  onDelete: (id: string) => Promise<unknown>;
}

export function RecipientsView({ recipients, office, onSave, onDelete }: RecipientsViewProps): ReactElement {
  const [editing, setEditing] = useState<{ recipient?: Recipient }>();
  const [deleting, setDeleting] = useState<Recipient>();
  const save = async (input: RecipientInput): Promise<void> => {
    await onSave({ ...input, id: editing?.recipient?.id });
    showToast("Recipient saved");
  };
  const add = { icon: UserPlus, onPress: () => setEditing({}) };
  return (
    <ListScreen
      title="Recipients"
      right={
        recipients.data?.length ? <Button {...add} label="Add" aria-label="Add a recipient" compact /> : null
      }
      query={recipients}
      keyOf={({ id }) => id}
      renderItem={(recipient) => (
        <Card aria-label={recipient.name}>
          <ListRow
            icon={recipient.depotPickup ? Warehouse : House}
            title={recipient.name}
            detail={`${whereabouts(recipient)}\n${recipient.phone}`}
          />
          <Row wrap>
            <Button
              label="Edit"
              aria-label={`Edit ${recipient.name}`}
              icon={Pencil}
              variant="secondary"
              compact
              onPress={() => setEditing({ recipient })}
            />
            <Button
              label="Delete"
              aria-label={`Delete ${recipient.name}`}
              icon={Trash}
              variant="quiet"
              compact
              onPress={() => setDeleting(recipient)}
            />
          </Row>
        </Card>
      )}
      empty={
        <EmptyState
          icon={Users}
          title="No recipients yet"
          message="Save the people you send to in Zimbabwe, and pick them when you book."
        >
          <Button {...add} label="Add a recipient" />
        </EmptyState>
      }
    >
      {editing && (
        <RecipientDialog {...editing} office={office} onSave={save} onClose={() => setEditing(undefined)} />
      )}
      {deleting && (
        <ConfirmDialog
          title={`Delete ${deleting.name}?`}
          message="Your earlier shipments keep their details."
          confirmLabel="Delete"
          danger
          onConfirm={() => onDelete(deleting.id)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </ListScreen>
  );
}
