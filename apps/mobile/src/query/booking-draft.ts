import { useState } from "react";
import type { Draft } from "../booking/draft";
import { queryClient } from "./client";
import { keptOffline } from "./offline-cache";

const draftsKey = ["booking-draft"];
queryClient.setQueryDefaults(draftsKey, keptOffline);

export interface KeptDraft {
  draft: Draft;
  /** It was begun on an earlier visit. */
  resumed: boolean;
  onChange: (change: Partial<Draft>) => void;
  onDiscard: () => void;
}

/**
 * What has been typed is kept with the offline cache, so that leaving the screen loses nothing and signing out
 * wipes it. `linked` outranks what was kept, which outranks `defaults`.
 */
export function useKeptDraft(name: string, defaults: Draft, linked: Partial<Draft>): KeptDraft {
  const queryKey = [...draftsKey, name];
  const [{ typed, resumed }, setState] = useState(() => {
    const kept = queryClient.getQueryData<Partial<Draft>>(queryKey);
    return { typed: { ...kept, ...linked }, resumed: kept !== undefined };
  });
  return {
    draft: { ...defaults, ...typed },
    resumed,
    onChange: (change) => {
      queryClient.setQueryData(queryKey, { ...typed, ...change });
      setState({ typed: { ...typed, ...change }, resumed });
    },
    onDiscard: () => {
      queryClient.removeQueries({ queryKey });
      setState({ typed: linked, resumed: false });
    },
  };
}
