import { type Context, createContext, use, useEffect } from "react";

type Report = ((unsaved: boolean) => void) | undefined;

/** The dialog around a form, which asks before it closes. */
export const ClosingGuard = createContext<Report>(undefined);

/** The navigation around a screen, which asks before it leads away. */
export const LeavingGuard = createContext<Report>(undefined);

export const DISCARD_QUESTION = "Discard your changes?";

export function useGuard(guard: Context<Report>, unsaved: boolean): void {
  const report = use(guard);
  useEffect(() => {
    if (!unsaved) return;
    report?.(true);
    return () => report?.(false);
  }, [report, unsaved]);
}
