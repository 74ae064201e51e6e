import type { Container, ContainerInput, ContainerPatch, Loading } from "@ips/shared/contracts/containers";
import type { LoadResult } from "@ips/shared/contracts/moves";
import type { NoticeInput, WindowInput } from "@ips/shared/contracts/timeline";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { containersApi } from "../api/containers";
import { deskApi } from "../api/desk";
import { useRefreshOnChange } from "./live";
import { type PagedList, usePagedList } from "./use-paged-list";
import { useWrite, useWrites } from "./use-write";

const containersKey = ["containers"];
const listKey = [...containersKey, "list"];
const containersAndShipments = [containersKey, ["shipments"]];

export function useContainers(): PagedList<Container> {
  useRefreshOnChange(listKey);
  return usePagedList({ queryKey: listKey, fetchPage: containersApi.page });
}

export function useContainer(id: string): UseQueryResult<Container> {
  const queryKey = [...containersKey, "detail", id];
  useRefreshOnChange(queryKey);
  return useQuery({ queryKey, queryFn: ({ signal }) => containersApi.read(id, signal) });
}

export function useOpenContainer(): (container: ContainerInput) => Promise<Container> {
  return useWrite(containersApi.open, { refreshes: [listKey] }).mutateAsync;
}

export function useLoadContainer(id: string): (loading: Loading) => Promise<LoadResult> {
  const load = (loading: Loading): Promise<LoadResult> => containersApi.load(id, loading);
  return useWrite(load, { refreshes: containersAndShipments }).mutateAsync;
}

interface ContainerCalls {
  onEdit: (patch: ContainerPatch) => Promise<unknown>;
  onSetWindow: (input: WindowInput) => Promise<unknown>;
  onPostNotice: (notice: NoticeInput) => Promise<unknown>;
  onWithdrawNotice: (noticeId: string) => Promise<unknown>;
}

export function useContainerCalls(id: string): ContainerCalls {
  const write = useWrites([containersKey]);
  return {
    onEdit: (patch) => write(() => containersApi.edit(id, patch)),
    onSetWindow: (input) => write(() => containersApi.setWindow(id, input)),
    onPostNotice: (notice) => write(() => containersApi.postNotice(id, notice)),
    onWithdrawNotice: (noticeId) => write(() => deskApi.withdrawNotice(noticeId)),
  };
}

interface Placing {
  containers: PagedList<Container>;
  onPutIn: (containerId: string, shipmentId: string) => Promise<unknown>;
  onTakeOut: (containerId: string, shipmentId: string) => Promise<unknown>;
}

async function putIn(containerId: string, shipmentId: string): Promise<void> {
  const [refused] = (await containersApi.load(containerId, { shipmentIds: [shipmentId] })).skipped;
  if (refused) throw new Error(refused.reason);
}

/** Moving one shipment between containers. */
export function usePlacing(): Placing {
  const write = useWrites(containersAndShipments);
  return {
    containers: useContainers(),
    onPutIn: (containerId, shipmentId) => write(() => putIn(containerId, shipmentId)),
    onTakeOut: (containerId, shipmentId) => write(() => containersApi.takeOut(containerId, shipmentId)),
  };
}
