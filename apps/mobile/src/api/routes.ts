import type { Page } from "@ips/shared/contracts/common";
import type { Route, RouteInput, RouteQuery } from "@ips/shared/contracts/routes";
import { http } from "./http";

export const routesApi = {
  list: (query: RouteQuery, signal: AbortSignal): Promise<Page<Route>> =>
    http.get("/routes", { query, signal }),
  save: ({ id, ...route }: RouteInput & { id?: string }): Promise<Route> =>
    id ? http.patch(`/routes/${id}`, route) : http.post("/routes", route),
};
