import type { ReactElement } from "react";
import { signUp } from "../../src/query/accounts";
import { SignUpView } from "../../src/ui/account/SignUpView";

export default function SignUpRoute(): ReactElement {
  return <SignUpView onSubmit={signUp} />;
}
