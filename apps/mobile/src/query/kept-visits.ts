import { skipToken, useQuery } from "@tanstack/react-query";
import { holdsWork, type Visit, visitId } from "../handover/visit";
import { queryClient } from "./client";
import { keptOffline } from "./offline-cache";

// Kept with the offline cache, so that a visit outlasts the app and signing out wipes it.
const queryKey = ["visits"];

const allKept = (): Visit[] => queryClient.getQueryData<Visit[]>(queryKey) ?? [];
const apartFrom = (visit: Visit): Visit[] => allKept().filter((kept) => visitId(kept) !== visitId(visit));

export function useKeptVisits(): Visit[] {
  return useQuery<Visit[]>({ queryKey, queryFn: skipToken, ...keptOffline }).data ?? [];
}

/** A visit with whatever was entered at that door before. */
export function withKeptWork(visit: Visit): Visit {
  return { ...visit, ...allKept().find((kept) => visitId(kept) === visitId(visit)), door: visit.door };
}

export function keepVisit(visit: Visit): void {
  queryClient.setQueryData(queryKey, [...apartFrom(visit), visit].filter(holdsWork));
}

export function forgetVisit(visit: Visit): void {
  queryClient.setQueryData(queryKey, apartFrom(visit));
}
