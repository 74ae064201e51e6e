import type { Container, ContainerInput } from "@ips/shared/contracts/containers";
import ContainerIcon from "lucide-react-native/icons/container";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import type { LoadableList } from "../Loaded";
import { ListRow } from "../ListRow";
import { ListScreen } from "../Screen";
import { describeVoyage } from "./container-facts";
import { ContainerDialog } from "./ContainerDialog";
import { StageCounts } from "./StageCounts";

interface ContainersViewProps {
  containers: LoadableList<Container>;
  onAdd: (container: ContainerInput) => Promise<Container>;
  onGo: (path: string) => void;
}

export function ContainersView({ containers, onAdd, onGo }: ContainersViewProps): ReactElement {
  const [adding, setAdding] = useState(false);
  const open = ({ id }: Container): void => onGo(`/office/containers/${id}`);
  const add = {
    label: "Open a container",
    icon: Plus,
    needsConnection: true,
    onPress: () => setAdding(true),
  };
  return (
    <ListScreen
      title="Containers"
      right={containers.data?.length ? <Button {...add} compact /> : null}
      query={containers}
      keyOf={({ id }) => id}
      renderItem={(container) => (
        <Card onPress={() => open(container)}>
          <ListRow icon={ContainerIcon} title={container.number} detail={describeVoyage(container)} />
          <StageCounts counts={container.counts} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={ContainerIcon}
          title="No containers yet"
          message="Load collected shipments into one, then move them and send them news all at once."
        >
          <Button {...add} />
        </EmptyState>
      }
    >
      {adding && (
        <ContainerDialog onSave={(input) => onAdd(input).then(open)} onClose={() => setAdding(false)} />
      )}
    </ListScreen>
  );
}
