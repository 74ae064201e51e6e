import type { Dashboard } from "@ips/shared/contracts/office";
import Banknote from "lucide-react-native/icons/banknote";
import Check from "lucide-react-native/icons/check";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { Text } from "../Text";

const steps = [
  {
    key: "details",
    title: "Enter the office's details",
    detail: "Its name and how to pay go on every invoice.",
    icon: Settings,
    path: "/office/settings",
  },
  {
    key: "prices",
    title: "Set the prices",
    detail: "Only goods with a price can be booked.",
    icon: Banknote,
    path: "/office/prices",
  },
  {
    key: "routes",
    title: "Publish a route",
    detail: "Customers book its dates by their postcode.",
    icon: Route,
    path: "/office/routes",
  },
  {
    key: "agents",
    title: "Add an agent",
    detail: "Agents check the code at each door.",
    icon: Users,
    path: "/office/team",
  },
] as const;

interface SetUpListProps {
  done: Dashboard["setUp"];
  onGo: (path: string) => void;
}

export function SetUpList({ done, onGo }: SetUpListProps): ReactElement | null {
  const doneCount = steps.filter(({ key }) => done[key]).length;
  if (doneCount === steps.length) return null;
  return (
    <Card title="Set up your office">
      <Text tone="secondary">{`${doneCount} of ${steps.length} done`}</Text>
      {steps.map(({ key, title, detail, icon, path }) => (
        <ListRow
          key={key}
          title={title}
          detail={done[key] ? "Done" : detail}
          icon={done[key] ? Check : icon}
          onPress={() => onGo(path)}
        />
      ))}
    </Card>
  );
}
