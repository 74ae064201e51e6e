import type { ReactElement } from "react";
import { goTo } from "../../../src/navigation/office-links";
import { useContainers, useOpenContainer } from "../../../src/query/containers";
import { ContainersView } from "../../../src/ui/containers/ContainersView";

export default function ContainersRoute(): ReactElement {
  return <ContainersView containers={useContainers()} onAdd={useOpenContainer()} onGo={goTo} />;
}
