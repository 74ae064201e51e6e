import { STATUSES, type Status } from "@ips/shared/stages";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useMemo } from "react";

type Params = { q?: string; stage?: string; queue?: string };

export interface DeskFilter {
  q: string;
  status: Status | undefined;
  attention: boolean;
  onSearch: (q: string) => void;
  onStatus: (status: Status | undefined) => void;
  onAttention: (attention: boolean) => void;
}

/** The desk's search and filters. They live in the address, so that a reload or a link keeps them. */
export function useDeskFilter(): DeskFilter {
  const { q = "", stage, queue } = useLocalSearchParams<Params>();
  // The router's own setParams would write to whichever screen is in front when typing pauses.
  const screen = useNavigation<{ setParams: (params: Params) => void }>();
  const setters = useMemo(
    () => ({
      onSearch: (text: string): void => screen.setParams({ q: text || undefined }),
      onStatus: (status: Status | undefined): void => screen.setParams({ stage: status }),
      onAttention: (on: boolean): void => screen.setParams({ queue: on ? "attention" : undefined }),
    }),
    [screen],
  );
  return {
    q: String(q),
    status: STATUSES.find((status) => status === stage),
    attention: queue === "attention",
    ...setters,
  };
}
