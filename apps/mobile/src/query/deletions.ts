import type { DeletionRequest, User } from "@ips/shared/contracts/accounts";
import { deletionsApi } from "../api/deletions";
import { queryClient } from "./client";
import { useRefreshOnChange } from "./live";
import { type PagedList, usePagedList } from "./use-paged-list";
import { useWrite } from "./use-write";

const queryKey = ["deletion-requests"];

export function useDeletions(): {
  requests: PagedList<DeletionRequest>;
  onComplete: (userId: string) => Promise<User>;
} {
  useRefreshOnChange(queryKey);
  return {
    requests: usePagedList({ queryKey, fetchPage: deletionsApi.list }),
    onComplete: useWrite(deletionsApi.complete, {
      refreshes: [queryKey],
      // Any list on this device may still show the person.
      onSuccess: () => void queryClient.invalidateQueries(),
    }).mutateAsync,
  };
}
