import { type SignUp, signUpSchema } from "@ips/shared/contracts/accounts";
import type { ReactElement } from "react";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Screen } from "../Screen";
import { DetailsFields } from "./DetailsFields";
import { passwordHint } from "./password-hint";

export function SignUpView({ onSubmit }: { onSubmit: (details: SignUp) => Promise<void> }): ReactElement {
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { name: "", phone: "", country: "GB", postcode: "", city: "", email: "", password: "" },
    onSubmit,
  });
  return (
    <Screen title="Create an account" back="/sign-in" width="form">
      <DetailsFields form={form} withPlace />
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField form={form} name="password" label="Password" kind="newPassword" hint={passwordHint} last />
      <SubmitButton form={form} label="Sign up" />
    </Screen>
  );
}
