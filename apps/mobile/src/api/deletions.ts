import type { DeletionRequest, User } from "@ips/shared/contracts/accounts";
import type { Page } from "@ips/shared/contracts/common";
import { http } from "./http";

export const deletionsApi = {
  list: (cursor: string | undefined, signal: AbortSignal): Promise<Page<DeletionRequest>> =>
    http.get("/deletion-requests", { query: { cursor }, signal }),
  complete: (userId: string): Promise<User> => http.post(`/users/${userId}/erase`),
};
