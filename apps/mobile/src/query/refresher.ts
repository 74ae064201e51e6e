import type { Query, QueryClient } from "@tanstack/react-query";

/**
 * Reloads a query with a request that starts after the call. One already on its way may have been
 * answered before the change, and cancelling it would starve a slow connection, so it is waited for.
 */
export function refresherFor(client: QueryClient): (query: Query) => Promise<void> {
  const waiting = new Set<Query>();
  return async (query) => {
    if (waiting.has(query)) return;
    if (query.state.fetchStatus !== "idle") {
      waiting.add(query);
      await query.promise?.catch(() => undefined);
      waiting.delete(query);
    }
    query.invalidate();
    if (query.isActive())
      await client.refetchQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
  };
}
