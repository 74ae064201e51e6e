import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { Observable } from "../rx";

/** The data of the queries whose keys start with `keyStart`, each time that it is fetched or patched. */
export function whenStored<Data>(client: QueryClient, keyStart: QueryKey): Observable<Data> {
  const wanted = JSON.stringify(keyStart);
  return new Observable((subscriber) =>
    client.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "success") return;
      const { queryKey, state } = event.query;
      if (JSON.stringify(queryKey.slice(0, keyStart.length)) === wanted) subscriber.next(state.data);
    }),
  );
}
