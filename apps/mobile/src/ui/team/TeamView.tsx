import type { NewColleague, User } from "@ips/shared/contracts/accounts";
import Search from "lucide-react-native/icons/search";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { SearchBox } from "../form/SearchBox";
import type { LoadableList } from "../Loaded";
import { ListScreen } from "../Screen";
import { ColleagueDialog } from "./ColleagueDialog";
import { type PersonActions, PersonCard } from "./PersonCard";

interface TeamViewProps extends PersonActions {
  users: LoadableList<User>;
  ownId: string;
  onSearch: (text: string) => void;
  onAdd: (colleague: NewColleague) => Promise<unknown>;
}

export function TeamView({ users, ownId, onSearch, onAdd, ...actions }: TeamViewProps): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <ListScreen
      title="Team"
      right={<Button label="Add a colleague" icon={UserPlus} compact onPress={() => setAdding(true)} />}
      header={
        <SearchBox
          label="Find anyone, customers too"
          placeholder="Name, phone or email"
          onSearch={onSearch}
        />
      }
      query={users}
      keyOf={(user) => user.id}
      renderItem={(user) => <PersonCard user={user} own={user.id === ownId} {...actions} />}
      empty={
        <EmptyState icon={Search} title="Nobody matches" message="Try part of the name, phone or email." />
      }
    >
      {adding && <ColleagueDialog onAdd={onAdd} onClose={() => setAdding(false)} />}
    </ListScreen>
  );
}
