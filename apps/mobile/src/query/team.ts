import type { NewColleague, ResetCode, User } from "@ips/shared/contracts/accounts";
import { accountsApi } from "../api/accounts";
import { type PagedList, usePagedList } from "./use-paged-list";
import { useWrite } from "./use-write";

const usersKey = ["users"];

interface Team {
  users: PagedList<User>;
  onAdd: (colleague: NewColleague) => Promise<User>;
  onSetDisabled: (change: { id: string; disabled: boolean }) => Promise<User>;
  onIssueCode: (id: string) => Promise<ResetCode>;
}

/** With no search, the staff and agents; with one, customers too. */
export function useTeam(search: string): Team {
  return {
    users: usePagedList({
      queryKey: [...usersKey, search],
      fetchPage: (cursor, signal) => accountsApi.users(search, cursor, signal),
    }),
    onAdd: useWrite(accountsApi.addColleague, { refreshes: [usersKey] }).mutateAsync,
    onSetDisabled: useWrite(accountsApi.setDisabled, { refreshes: [usersKey] }).mutateAsync,
    onIssueCode: accountsApi.issueResetCode,
  };
}
