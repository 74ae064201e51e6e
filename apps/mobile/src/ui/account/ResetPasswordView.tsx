import { type PasswordReset, passwordResetSchema } from "@ips/shared/contracts/accounts";
import type { ReactElement } from "react";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { passwordHint } from "./password-hint";

export function ResetPasswordView({
  onSubmit,
}: {
  onSubmit: (reset: PasswordReset) => Promise<void>;
}): ReactElement {
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email: "", code: "", newPassword: "" },
    onSubmit,
  });
  return (
    <Screen title="Reset password" back="/sign-in" width="form">
      <Text tone="secondary">Ask the office for a reset code, then choose a new password here.</Text>
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField form={form} name="code" label="Reset code" kind="code" autoComplete="one-time-code" />
      <TextField
        form={form}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={passwordHint}
        last
      />
      <SubmitButton form={form} label="Save and sign in" />
    </Screen>
  );
}
