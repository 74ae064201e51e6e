import type { Page } from "@ips/shared/contracts/common";
import type { Container, ContainerInput, ContainerPatch, Loading } from "@ips/shared/contracts/containers";
import type { LoadResult } from "@ips/shared/contracts/moves";
import type { Notice, NoticeInput, WindowInput } from "@ips/shared/contracts/timeline";
import { http } from "./http";

const path = (id: string): string => `/containers/${encodeURIComponent(id)}`;

export const containersApi = {
  page: (cursor: string | undefined, signal: AbortSignal): Promise<Page<Container>> =>
    http.get("/containers", { query: { cursor }, signal }),
  read: (id: string, signal: AbortSignal): Promise<Container> => http.get(path(id), { signal }),
  open: (container: ContainerInput): Promise<Container> => http.post("/containers", container),
  edit: (id: string, patch: ContainerPatch): Promise<Container> => http.patch(path(id), patch),
  setWindow: (id: string, body: WindowInput): Promise<Container> => http.put(`${path(id)}/window`, body),
  postNotice: (id: string, notice: NoticeInput): Promise<Notice> => http.post(`${path(id)}/notices`, notice),
  load: (id: string, loading: Loading): Promise<LoadResult> => http.post(`${path(id)}/shipments`, loading),
  takeOut: (id: string, shipmentId: string): Promise<Container> =>
    http.delete(`${path(id)}/shipments/${shipmentId}`),
};
