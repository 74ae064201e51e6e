import type { Quote } from "@ips/shared/contracts/quotes";
import { http } from "./http";

export const quotesApi = {
  read: (id: string, signal: AbortSignal): Promise<Quote> =>
    http.get(`/quotes/${encodeURIComponent(id)}`, { signal }),
};
