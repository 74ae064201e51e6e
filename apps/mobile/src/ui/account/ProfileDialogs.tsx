import {
  type PasswordChange,
  passwordChangeSchema,
  type Profile,
  type ProfileDetails,
  profileDetailsSchema,
} from "@ips/shared/contracts/accounts";
import type { ReactElement } from "react";
import { Dialog } from "../Dialog";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { showToast } from "../toast";
import { DetailsFields } from "./DetailsFields";
import { passwordHint } from "./password-hint";

interface FormDialogProps<Values> {
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
}

export function DetailsDialog(props: FormDialogProps<ProfileDetails> & { profile: Profile }): ReactElement {
  const { name, phone, country, postcode, city, role } = props.profile;
  const form = useSchemaForm({
    schema: profileDetailsSchema,
    defaultValues: { name, phone: phone ?? "", country, postcode, city },
    onSubmit: async (details) => {
      await props.onSave(details);
      showToast("Details saved");
      props.onClose();
    },
  });
  return (
    <Dialog title="Edit details" onClose={props.onClose}>
      <DetailsFields form={form} withPlace={role === "customer"} />
      <SubmitButton form={form} label="Save details" />
    </Dialog>
  );
}

export function PasswordDialog({ onSave, onClose }: FormDialogProps<PasswordChange>): ReactElement {
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    onSubmit: async (change) => {
      await onSave(change);
      showToast("Password changed");
      onClose();
    },
  });
  return (
    <Dialog title="Change password" onClose={onClose}>
      <TextField form={form} name="currentPassword" label="Current password" kind="password" />
      <TextField
        form={form}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={passwordHint}
        last
      />
      <SubmitButton form={form} label="Save password" />
    </Dialog>
  );
}
