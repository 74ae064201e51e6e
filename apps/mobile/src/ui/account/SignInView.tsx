import { type SignIn, signInSchema } from "@ips/shared/contracts/accounts";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Screen } from "../Screen";
import { Welcome } from "./Welcome";

interface SignInViewProps {
  onSubmit: (credentials: SignIn) => Promise<void>;
  onSignUp: () => void;
  onForgot: () => void;
}

export function SignInView({ onSubmit, onSignUp, onForgot }: SignInViewProps): ReactElement {
  const form = useSchemaForm({ schema: signInSchema, defaultValues: { email: "", password: "" }, onSubmit });
  return (
    <Screen title="Sign in" width="form">
      <Welcome />
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField form={form} name="password" label="Password" kind="password" last />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Create an account" variant="secondary" onPress={onSignUp} />
      <Button label="Forgot your password?" variant="quiet" compact onPress={onForgot} />
    </Screen>
  );
}
