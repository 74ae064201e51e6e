import type { ReactElement } from "react";
import { useDeletions } from "../../src/query/deletions";
import { DeletionsView } from "../../src/ui/privacy/DeletionsView";

export default function DeletionsRoute(): ReactElement {
  return <DeletionsView {...useDeletions()} />;
}
