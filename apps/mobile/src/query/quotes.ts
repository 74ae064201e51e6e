import type { Quote } from "@ips/shared/contracts/quotes";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { quotesApi } from "../api/quotes";
import { keptOffline } from "./offline-cache";

export const quotesKey = ["quotes"];

/** Idle without an id. */
export function useQuote(id: string | undefined): UseQueryResult<Quote> {
  return useQuery({
    queryKey: [...quotesKey, "one", id],
    queryFn: id ? ({ signal }) => quotesApi.read(id, signal) : skipToken,
    ...keptOffline,
  });
}
