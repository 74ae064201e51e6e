import type { BulkMove, BulkResult } from "@ips/shared/contracts/moves";
import type { Dashboard } from "@ips/shared/contracts/office";
import type { AttentionRow } from "@ips/shared/contracts/shipments";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { deskApi } from "../api/desk";
import { useRefreshOnChange } from "./live";
import { type PagedList, usePagedList } from "./use-paged-list";
import { useWrite } from "./use-write";

const dashboardKey = ["dashboard"];
const attentionKey = ["attention"];

/** Quotes, deletion requests and the passing of time change these queues without any event. */
const refetchInterval = 30_000;

export function useDashboard(): UseQueryResult<Dashboard> {
  useRefreshOnChange(dashboardKey);
  const dashboard = useQuery({
    queryKey: dashboardKey,
    queryFn: ({ signal }) => deskApi.dashboard(signal),
    refetchInterval,
  });
  const { refetch } = dashboard;
  // The dashboard stays mounted under the screens on which its queues are worked.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return dashboard;
}

export function useAttention(enabled: boolean): PagedList<AttentionRow> {
  useRefreshOnChange(attentionKey);
  return usePagedList({ queryKey: attentionKey, fetchPage: deskApi.attention, enabled });
}

export function useBulkMove(): (move: BulkMove) => Promise<BulkResult> {
  return useWrite(deskApi.moveMany).mutateAsync;
}
