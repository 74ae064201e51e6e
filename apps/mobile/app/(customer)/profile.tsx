import type { ReactElement } from "react";
import { useOwnAccount } from "../../src/query/accounts";
import { useOffice } from "../../src/query/office";
import { ProfileView } from "../../src/ui/account/ProfileView";

export default function ProfileRoute(): ReactElement {
  return <ProfileView {...useOwnAccount()} officePhone={useOffice().data?.phone} />;
}
