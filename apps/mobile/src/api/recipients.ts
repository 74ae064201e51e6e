import type { Page } from "@ips/shared/contracts/common";
import type { Recipient, RecipientInput } from "@ips/shared/contracts/recipients";
import { http } from "./http";

export const recipientsApi = {
  list: (signal: AbortSignal): Promise<Page<Recipient>> => http.get("/recipients", { signal }),
  save: ({ id, ...recipient }: RecipientInput & { id?: string }): Promise<Recipient> =>
    id ? http.patch(`/recipients/${id}`, recipient) : http.post("/recipients", recipient),
  remove: (id: string): Promise<void> => http.delete(`/recipients/${id}`),
};
