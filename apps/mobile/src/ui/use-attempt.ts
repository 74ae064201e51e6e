import { useState } from "react";

interface Attempt {
  busy: boolean;
  /** Why the last one failed. */
  failure: string | undefined;
  attempt: (action: () => unknown) => Promise<void>;
}

/** Runs an action that has no form, and holds what to show while it runs and if it fails. */
export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const attempt = async (action: () => unknown): Promise<void> => {
    setBusy(true);
    setFailure(undefined);
    try {
      await action();
    } catch (error) {
      setFailure((error as Error).message);
    }
    setBusy(false);
  };
  return { busy, failure, attempt };
}
