import type { ReactElement } from "react";
import { RoleLayout } from "../../src/navigation/guards";
import { ShipmentStream } from "../../src/query/live";

export default function OfficeLayout(): ReactElement {
  return (
    <RoleLayout role="staff">
      <ShipmentStream />
    </RoleLayout>
  );
}
