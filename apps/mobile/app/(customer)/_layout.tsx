import type { ReactElement } from "react";
import { RoleLayout } from "../../src/navigation/guards";
import { ShipmentStream } from "../../src/query/live";

export default function CustomerLayout(): ReactElement {
  return (
    <RoleLayout role="customer">
      <ShipmentStream />
    </RoleLayout>
  );
}
