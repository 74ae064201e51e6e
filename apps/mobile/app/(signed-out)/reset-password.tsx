import type { ReactElement } from "react";
import { resetPassword } from "../../src/query/accounts";
import { ResetPasswordView } from "../../src/ui/account/ResetPasswordView";

export default function ResetPasswordRoute(): ReactElement {
  return <ResetPasswordView onSubmit={resetPassword} />;
}
