import type { ReactElement } from "react";
import { RoleLayout } from "../../src/navigation/guards";

export default function OfficeLayout(): ReactElement {
  return <RoleLayout role="staff" />;
}
