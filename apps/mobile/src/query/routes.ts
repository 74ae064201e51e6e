import type { Route, RouteInput, RouteQuery } from "@ips/shared/contracts/routes";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { routesApi } from "../api/routes";
import { keptOffline } from "./offline-cache";
import { useWrite } from "./use-write";

export const routesKey = ["routes"];

/** Those that cover the place come first. An empty query means the user's own address; null waits for one. */
export function useRoutes(query: RouteQuery | null): UseQueryResult<Route[]> {
  const forOwnAddress = query !== null && Object.keys(query).length === 0;
  return useQuery({
    queryKey: [...routesKey, query],
    queryFn: query ? async ({ signal }) => (await routesApi.list(query, signal)).items : skipToken,
    ...(forOwnAddress && keptOffline),
  });
}

/** With an id it edits that route, and without one it adds a route. */
export function useSaveRoute(): (route: RouteInput & { id?: string }) => Promise<Route> {
  return useWrite(routesApi.save, { refreshes: [routesKey] }).mutateAsync;
}
