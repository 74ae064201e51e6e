import { type QueryKey, skipToken, useQuery } from "@tanstack/react-query";
import { queryClient } from "./client";
import { keptOffline } from "./offline-cache";

export type Versions = Record<string, number>;

interface Versioned {
  id: string;
  version: number;
}

/** A version for each shipment, kept with the offline cache so that signing out wipes it. */
class Bookmarks {
  readonly queryKey: QueryKey;

  constructor(name: string) {
    this.queryKey = ["bookmarks", name];
    queryClient.setQueryDefaults(this.queryKey, { ...keptOffline, structuralSharing: false });
  }

  get(id: string): number | undefined {
    return this.all()[id];
  }

  advance({ id, version }: Versioned): void {
    if (version > (this.get(id) ?? 0))
      queryClient.setQueryData(this.queryKey, { ...this.all(), [id]: version });
  }

  /** A shipment's past is not news to a device that meets it for the first time. */
  startAt(shipments: readonly Versioned[]): void {
    const held = this.all();
    const unmet = shipments.flatMap(({ id, version }) => (id in held ? [] : [[id, version]]));
    if (unmet.length > 0) queryClient.setQueryData(this.queryKey, { ...held, ...Object.fromEntries(unmet) });
  }

  private all(): Versions {
    return queryClient.getQueryData<Versions>(this.queryKey) ?? {};
  }
}

export const lastSeen = new Bookmarks("seen");
export const lastNotified = new Bookmarks("notified");

export const useLastSeen = (): Versions =>
  useQuery<Versions>({ queryKey: lastSeen.queryKey, queryFn: skipToken }).data ?? {};
