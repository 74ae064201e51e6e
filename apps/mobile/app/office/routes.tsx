import type { ReactElement } from "react";
import { useRoutes, useSaveRoute } from "../../src/query/routes";
import { RoutesView } from "../../src/ui/routes/RoutesView";

export default function RoutesRoute(): ReactElement {
  return <RoutesView routes={useRoutes({ all: true })} onSave={useSaveRoute()} />;
}
