import { type ReactElement, useState } from "react";
import { useProfile } from "../../src/auth/sessions";
import { useTeam } from "../../src/query/team";
import { TeamView } from "../../src/ui/team/TeamView";

export default function TeamRoute(): ReactElement {
  const [search, setSearch] = useState("");
  return <TeamView {...useTeam(search)} ownId={useProfile().id} onSearch={setSearch} />;
}
