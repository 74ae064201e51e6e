import type { ReactElement } from "react";
import { RoleLayout } from "../../src/navigation/guards";

export default function AgentLayout(): ReactElement {
  return <RoleLayout role="agent" />;
}
