import type { Office } from "@ips/shared/contracts/office";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { officeApi } from "../api/office";
import { queryClient } from "./client";
import { keptOffline } from "./offline-cache";
import { useWrite } from "./use-write";

const officeKey = ["office"];

export function useOffice(): UseQueryResult<Office> {
  return useQuery({ queryKey: officeKey, queryFn: ({ signal }) => officeApi.read(signal), ...keptOffline });
}

export function useSaveOffice(): (office: Office) => Promise<Office> {
  return useWrite(officeApi.save, { onSuccess: (saved) => queryClient.setQueryData(officeKey, saved) })
    .mutateAsync;
}
