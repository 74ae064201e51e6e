import type { Shipment, ShipmentRow, ShipmentUpdate } from "@ips/shared/contracts/shipments";

type Progress = Omit<ShipmentUpdate, "rowChanged">;

interface Known {
  /** From whichever event or reply had the highest version. */
  progress: Progress;
  /** A row from before this version lacks something that `progress` does not hold. */
  wholeFrom: number;
  row?: ShipmentRow;
  detail?: Shipment;
  /** `row` with `progress` laid over it, kept so that an unchanged row stays the same object. */
  shown?: ShipmentRow;
}

// `daysLater` is named so that its absence overwrites an older figure.
const progressOf = ({ id, status, version, updatedAt, window, daysLater }: Progress): Progress => ({
  id,
  status,
  version,
  updatedAt,
  window,
  daysLater,
});

/** The newest that is known of each shipment, in whatever order events and replies arrive. */
export class VersionBook {
  private readonly known = new Map<string, Known>();

  /** False for an event that is late or repeated. */
  noteEvent(update: ShipmentUpdate): boolean {
    const { id, version, rowChanged } = update;
    const before = this.known.get(id);
    if (before && before.progress.version >= version) return false;
    const unbrokenFrom = before?.progress.version === version - 1 ? before.wholeFrom : version - 1;
    const wholeFrom = rowChanged ? version : unbrokenFrom;
    this.known.set(id, { row: before?.row, detail: before?.detail, progress: progressOf(update), wholeFrom });
    return true;
  }

  /** True when no event or reply had yet told of this version. */
  noteRow(row: ShipmentRow): boolean {
    const [known, news] = this.noteReply(row);
    const older = known.row && known.row.version > row.version;
    if (!older && JSON.stringify(known.row) !== JSON.stringify(row)) {
      known.row = row;
      known.shown = undefined;
    }
    return news;
  }

  noteDetail(detail: Shipment): boolean {
    const [known, news] = this.noteReply(detail);
    if (!known.detail || known.detail.version <= detail.version) known.detail = detail;
    return news;
  }

  progress(id: string): Progress | undefined {
    return this.known.get(id)?.progress;
  }

  /** False when only a new reply can give the rest of the row. */
  hasWholeRow(id: string): boolean {
    const known = this.known.get(id);
    return known?.row !== undefined && known.row.version >= known.wholeFrom;
  }

  hasNewestDetail(id: string): boolean {
    const known = this.known.get(id);
    return known?.detail !== undefined && known.detail.version === known.progress.version;
  }

  /** A row that was saved on the device is in no book, and stands until something newer comes. */
  newestRow(row: ShipmentRow): ShipmentRow {
    const known = this.known.get(row.id);
    if (!known || (!known.row && known.progress.version < row.version)) return row;
    return (known.shown ??= { ...(known.row ?? row), ...known.progress });
  }

  /** A detail takes a newer stage and window at once, but keeps the version of its timeline. */
  newestDetail(shipment: Shipment): Shipment {
    const known = this.known.get(shipment.id);
    const detail = known?.detail ?? shipment;
    if (!known || known.progress.version <= detail.version) return detail;
    return { ...detail, ...known.progress, version: detail.version };
  }

  clear(): void {
    this.known.clear();
  }

  private noteReply(reply: ShipmentRow): [known: Known, news: boolean] {
    const news = this.noteEvent({ ...progressOf(reply), rowChanged: true });
    return [this.known.get(reply.id) as Known, news];
  }
}
