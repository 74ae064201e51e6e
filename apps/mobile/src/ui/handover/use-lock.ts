import { useSyncExternalStore } from "react";

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

/** The minutes that a lock still has to run, counting down to 0. */
export function useMinutesLocked(lockedUntil: string | null): number {
  return useSyncExternalStore(everySecond, () =>
    lockedUntil ? Math.max(0, Math.ceil((Date.parse(lockedUntil) - Date.now()) / 60_000)) : 0,
  );
}
