import type { Shipment, ShipmentQuery, ShipmentRow } from "@ips/shared/contracts/shipments";
import { LIMITS } from "@ips/shared/limits";
import type { Query, QueryClient, QueryKey, QueryObserverOptions } from "@tanstack/react-query";
import { auditTime, type Observable, share, Subject, throttleTime } from "../rx";
import { RequestFailure } from "../api/errors";
import type { ShipmentReads } from "../api/shipment-reads";
import type { StreamSignal } from "../realtime/stream";
import { VersionBook } from "../realtime/version-book";
import { refresherFor } from "./refresher";

export type ShipmentFilter = Pick<ShipmentQuery, "status" | "q" | "containerId">;

export interface ShipmentList {
  rows: ShipmentRow[];
  more: boolean;
}

type Keeping = Pick<QueryObserverOptions, "meta" | "gcTime">;

const listsKey = ["shipments", "list"];
export const detailsKey = ["shipments", "detail"];
export const shipmentKey = (id: string): QueryKey => [...detailsKey, id];

const burstMs = 50;
const reloadDelayMs = 200;
const retryMs = 5_000;

/** The stream says when to load. It will not say so twice, so a load that got no answer is tried again. */
const loadedByStream = {
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
  refetchInterval: ({ state: { error } }: { state: { error: unknown } }): number | false =>
    error instanceof RequestFailure && error.status !== 404 && retryMs,
};

/** Keeps every shipment list and detail in a query client equal to the server's. */
export class ShipmentCache {
  private readonly book = new VersionBook();
  /** Shipments with a new version that the queries have yet to show; true where a list may now lack it. */
  private readonly changed = new Map<string, boolean>();
  private readonly listsToReload = new Set<Query>();
  private readonly toShow = new Subject<void>();
  private readonly toReload = new Subject<void>();
  readonly refresh: (query: Query) => Promise<void>;
  /** Fires once for a burst of changes, and whenever some may have been missed. */
  readonly changes: Observable<void> = this.toReload.pipe(auditTime(reloadDelayMs), share());

  constructor(
    readonly client: QueryClient,
    private readonly reads: ShipmentReads,
    /** How long this person's shipments are kept. */
    private readonly keeping: () => Keeping = () => ({}),
  ) {
    this.refresh = refresherFor(client);
    // A lone event is shown at once; those that follow it closely are shown together.
    this.toShow.pipe(throttleTime(burstMs, undefined, { trailing: true })).subscribe(() => this.show());
    this.changes.subscribe(() => {
      for (const query of this.listsToReload) void this.refresh(query);
      this.listsToReload.clear();
    });
  }

  /** Options for a query of the newest `count` rows, or of them all. */
  list(filter: ShipmentFilter = {}, count?: number): QueryObserverOptions<ShipmentList> {
    return {
      ...loadedByStream,
      ...this.keeping(),
      queryKey: [...listsKey, filter, count ?? "all"],
      queryFn: () => this.loadRows(filter, count ?? Infinity),
      // Runs as data is stored, so that nothing can come between the comparison and the write.
      structuralSharing: (_before, list) => this.newestList(list as ShipmentList),
      staleTime: 0,
    };
  }

  detail(id: string): QueryObserverOptions<Shipment> {
    return {
      ...loadedByStream,
      ...this.keeping(),
      queryKey: shipmentKey(id),
      queryFn: async () => this.noteDetail(await this.reads.detail(id)),
      structuralSharing: (_before, shipment) => this.book.newestDetail(shipment as Shipment),
    };
  }

  take(signal: StreamSignal): void {
    if (signal.type === "update") {
      // Even when one list's reply told of this version first, another list may lack the row.
      this.book.noteEvent(signal.update);
      this.noteChange(signal.update.id);
    } else if (signal.type !== "down") {
      for (const query of this.queries(["shipments"])) void this.refresh(query);
      this.toReload.next();
    }
  }

  /** Stores the shipment that a write answered with. */
  keep(shipment: Shipment): void {
    const options = this.client.defaultQueryOptions(this.detail(shipment.id));
    this.client
      .getQueryCache()
      .build(this.client, options)
      .setData(this.noteDetail(shipment), { manual: true });
  }

  forget(): void {
    this.book.clear();
    this.changed.clear();
    this.listsToReload.clear();
  }

  private async loadRows(filter: ShipmentFilter, count: number): Promise<ShipmentList> {
    const rows: ShipmentRow[] = [];
    let cursor: string | undefined;
    do {
      const limit = Math.min(LIMITS.pageSize, count - rows.length);
      const page = await this.reads.page({ ...filter, limit, cursor });
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && rows.length < count);
    for (const row of rows) {
      if (this.book.noteRow(row) && !this.changed.has(row.id)) this.changed.set(row.id, false);
    }
    this.toShow.next();
    return { rows, more: cursor !== undefined };
  }

  private noteDetail(shipment: Shipment): Shipment {
    if (this.book.noteDetail(shipment)) this.noteChange(shipment.id);
    return shipment;
  }

  private noteChange(id: string): void {
    this.changed.set(id, true);
    this.toShow.next();
    this.toReload.next();
  }

  private newestList(list: ShipmentList): ShipmentList {
    return { ...list, rows: list.rows.map((row) => this.book.newestRow(row)) };
  }

  private queries(queryKey: QueryKey): Query[] {
    return this.client.getQueryCache().findAll({ queryKey });
  }

  private show(): void {
    const changed = new Map(this.changed);
    this.changed.clear();
    for (const query of this.queries(listsKey)) this.showInList(query, changed);
    for (const query of this.queries(detailsKey)) {
      if (changed.has(query.queryKey.at(-1) as string)) this.showInDetail(query);
    }
  }

  private showInList(query: Query, changed: Map<string, boolean>): void {
    const list = query.state.data as ShipmentList | undefined;
    const { status } = query.queryKey[listsKey.length] as ShipmentFilter;
    const rows = new Map(list?.rows.map((row) => [row.id, row]));
    // Lists run from the highest id down, so a lower one belongs to rows that have not been asked for.
    const lowestId = (list?.more && list.rows.at(-1)?.id) || "";
    let patch = false;
    let reload = false;
    for (const [id, mayBeMissing] of changed) {
      const row = rows.get(id);
      const belongs = !status || this.book.progress(id)?.status === status;
      patch ||= row !== undefined && row !== this.book.newestRow(row);
      reload ||= row ? !belongs || !this.book.hasWholeRow(id) : mayBeMissing && belongs && id > lowestId;
    }
    // Storing a patch clears a failure, and with it the retry that was due.
    if (reload || (patch && query.state.error)) {
      this.listsToReload.add(query);
      this.toReload.next();
    }
    if (list && patch) query.setData(this.newestList(list), { manual: true });
  }

  private showInDetail(query: Query): void {
    const held = query.state.data as Shipment | undefined;
    const id = query.queryKey.at(-1) as string;
    const newest = held && this.book.newestDetail(held);
    if (newest !== held) query.setData(newest, { manual: true, updatedAt: query.state.dataUpdatedAt });
    if (!this.book.hasNewestDetail(id)) void this.refresh(query);
  }
}
