import { useCallback, useState } from "react";

export interface IdSet {
  ids: ReadonlySet<string>;
  /** Keeps its identity, so that a tick redraws one row. */
  toggle: (id: string) => void;
  setAll: (ids: readonly string[], included: boolean) => void;
}

export function useIdSet(): IdSet {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback((id: string): void => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  const setAll = (changed: readonly string[], included: boolean): void => {
    const after = new Set(ids);
    for (const id of changed) after[included ? "add" : "delete"](id);
    setIds(after);
  };
  return { ids, toggle, setAll };
}
