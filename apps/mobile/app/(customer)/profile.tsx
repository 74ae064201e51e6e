import type { ReactElement } from "react";
import { useOwnAccount } from "../../src/query/accounts";
import { ProfileView } from "../../src/ui/account/ProfileView";

export default function ProfileRoute(): ReactElement {
  return <ProfileView {...useOwnAccount()} />;
}
