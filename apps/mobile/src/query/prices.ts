import type { PriceRule, PriceTable } from "@ips/shared/contracts/prices";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { pricesApi } from "../api/prices";
import { queryClient } from "./client";
import { useWrite } from "./use-write";

export const pricesKey = ["price-rules"];

export function usePriceRules(): UseQueryResult<PriceRule[]> {
  return useQuery({
    queryKey: pricesKey,
    queryFn: async ({ signal }) => (await pricesApi.list(signal)).items,
  });
}

export function useSavePrices(): (table: PriceTable) => Promise<unknown> {
  return useWrite(pricesApi.save, { onSuccess: ({ items }) => queryClient.setQueryData(pricesKey, items) })
    .mutateAsync;
}
