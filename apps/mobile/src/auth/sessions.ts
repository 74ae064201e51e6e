import type { Profile } from "@ips/shared/contracts/accounts";
import { useState, useSyncExternalStore } from "react";
import { SessionStore } from "../api/session-store";
import { sessionStorage } from "./session-storage";

export const sessions = new SessionStore(sessionStorage);

export const useProfileIfSignedIn = (): Profile | undefined =>
  useSyncExternalStore(sessions.subscribe, () => sessions.current?.profile);

/** For screens behind a role's layout, which shows them only to someone signed in. */
export function useProfile(): Profile {
  const profile = useProfileIfSignedIn();
  // A screen may draw once more between a sign-out and its removal.
  const [first] = useState(profile);
  const known = profile ?? first;
  if (!known) throw new Error("useProfile was called outside a signed-in layout");
  return known;
}

/** Runs `wipe` whenever a person's session ends, whether by their choice, a refusal or another tab. */
export function onSignOut(wipe: () => unknown): void {
  let userId = sessions.current?.profile.id;
  sessions.subscribe(() => {
    const previous = userId;
    userId = sessions.current?.profile.id;
    if (previous && previous !== userId) wipe();
  });
}
