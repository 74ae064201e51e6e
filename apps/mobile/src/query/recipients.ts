import type { Recipient, RecipientInput } from "@ips/shared/contracts/recipients";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { recipientsApi } from "../api/recipients";
import { queryClient } from "./client";
import { keptOffline } from "./offline-cache";
import { useWrite } from "./use-write";

export const recipientsKey = ["recipients"];

interface SavedRecipients {
  recipients: UseQueryResult<Recipient[]>;
  /** With an id it edits that recipient, and without one it adds one. */
  onSave: (recipient: RecipientInput & { id?: string }) => Promise<Recipient>;
  onDelete: (id: string) => Promise<void>;
}

/** A booking picks a new recipient at once, before the list has reloaded. */
function listIfNew(saved: Recipient): void {
  queryClient.setQueryData<Recipient[]>(recipientsKey, (list = []) =>
    list.some(({ id }) => id === saved.id) ? list : [...list, saved],
  );
}

export function useRecipients(): SavedRecipients {
  const refreshes = [recipientsKey];
  return {
    recipients: useQuery({
      queryKey: recipientsKey,
      queryFn: async ({ signal }) => (await recipientsApi.list(signal)).items,
      ...keptOffline,
    }),
    onSave: useWrite(recipientsApi.save, { refreshes, onSuccess: listIfNew }).mutateAsync,
    onDelete: useWrite(recipientsApi.remove, { refreshes }).mutateAsync,
  };
}
