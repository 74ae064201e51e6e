import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button";
import { Callout } from "./Callout";
import { EmptyState, ErrorState } from "./EmptyState";
import { useIsOffline } from "./Offline";
import { SkeletonCards } from "./Skeleton";

/** The part of a query's result that a view needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: { message: string } | null;
  refetch: () => unknown;
  dataUpdatedAt?: number;
}

export interface LoadableList<Item> extends Loadable<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

/** Data that needs no loading. */
export const atHand = <Data,>(data: Data): Loadable<Data> => ({ data, error: null, refetch: () => data });

interface LoadedProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  /** Shown in place of the children when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data that is at hand is always shown, even when its reload has failed. */
export function Loaded<Data>({ query, skeleton, empty, children }: LoadedProps<Data>): ReactNode {
  const offline = useIsOffline();
  const { data, error, refetch } = query;
  if (data !== undefined) {
    return (
      <>
        {error && !offline && (
          <Callout title="This may be out of date" message={error.message}>
            <Button label="Retry" variant="secondary" compact onPress={refetch} />
          </Callout>
        )}
        {empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}
      </>
    );
  }
  if (offline) {
    const message = "It will load when you are back online.";
    return <EmptyState icon={WifiOff} tone="secondary" title="Not saved on this device" message={message} />;
  }
  return error ? <ErrorState message={error.message} onRetry={refetch} /> : (skeleton ?? <SkeletonCards />);
}

export function LoadMore({ query }: { query: LoadableList<unknown> }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      variant="secondary"
      needsConnection
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage?.()}
    />
  );
}
