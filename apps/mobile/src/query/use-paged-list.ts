import type { Page } from "@ips/shared/contracts/common";
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { keptOffline } from "./offline-cache";

export type PagedList<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  offline?: boolean;
  enabled?: boolean;
}

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] => pages.flatMap((page) => page.items);

/** A cursor-paged list whose `data` is every item loaded so far. */
export function usePagedList<Item>({
  fetchPage,
  offline,
  ...options
}: PagedListOptions<Item>): PagedList<Item> {
  return useInfiniteQuery({
    ...options,
    ...(offline && keptOffline),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
  });
}
