import type { ReactElement } from "react";
import { RoleLayout } from "../../src/navigation/guards";

export default function CustomerLayout(): ReactElement {
  return <RoleLayout role="customer" />;
}
