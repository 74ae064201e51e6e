import { router } from "expo-router";
import type { ReactElement } from "react";
import { signIn } from "../../src/query/accounts";
import { SignInView } from "../../src/ui/account/SignInView";

export default function SignInRoute(): ReactElement {
  return (
    <SignInView
      onSubmit={signIn}
      onSignUp={() => router.push("/sign-up")}
      onForgot={() => router.push("/reset-password")}
    />
  );
}
