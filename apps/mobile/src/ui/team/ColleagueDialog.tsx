import { type NewColleague, newColleagueSchema } from "@ips/shared/contracts/accounts";
import type { ReactElement } from "react";
import { passwordHint } from "../account/password-hint";
import { Dialog } from "../Dialog";
import { ChoiceField, SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { showToast } from "../toast";
import { roleNames } from "./role-names";

const roles = [
  { value: "agent", label: roleNames.agent, hint: "Checks codes and records seals at the door." },
  { value: "staff", label: roleNames.staff, hint: "Runs the office, and can add and disable people." },
];

interface ColleagueDialogProps {
  onAdd: (colleague: NewColleague) => Promise<unknown>;
  onClose: () => void;
}

export function ColleagueDialog({ onAdd, onClose }: ColleagueDialogProps): ReactElement {
  const form = useSchemaForm({
    schema: newColleagueSchema,
    defaultValues: { role: "agent", name: "", phone: "", email: "", password: "" },
    onSubmit: async (colleague) => {
      await onAdd(colleague);
      showToast(`${colleague.name} can now sign in`);
      onClose();
    },
  });
  return (
    <Dialog title="Add a colleague" onClose={onClose}>
      <ChoiceField form={form} name="role" label="Role" options={roles} />
      <TextField form={form} name="name" label="Full name" kind="name" />
      <TextField
        form={form}
        name="phone"
        label="Phone"
        kind="phone"
        hint="Outside the UK, start with + and the code."
      />
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="off" />
      <TextField
        form={form}
        name="password"
        label="First password"
        kind="newPassword"
        hint={`${passwordHint} They can change it in Profile.`}
        last
      />
      <SubmitButton form={form} label="Add" />
    </Dialog>
  );
}
