import { sameRange } from "@ips/shared/days";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { containers } from "../containers/containers.tables";
import { OfficeService } from "../office/office.service";
import { shipments } from "../shipments/shipments.tables";
import { deliveryWindow, rangeOf } from "./delivery-window";
import { amongIds } from "./hold";
import { type Change, type NewEntry, recordChange } from "./record-change";
import { progress } from "./tracking.tables";

const FACTS = {
  windowFrom: progress.windowFrom,
  windowTo: progress.windowTo,
  ownWindowFrom: progress.ownWindowFrom,
  ownWindowTo: progress.ownWindowTo,
  containerWindowFrom: containers.windowFrom,
  containerWindowTo: containers.windowTo,
  arrivedOn: progress.arrivedOn,
  expectedArrival: containers.expectedArrival,
  collectedOn: progress.collectedOn,
  collectionDate: shipments.collectionDate,
};

/** Windows are stored and move only here, with an entry that says so. Time and new settings never move one. */
@Injectable()
export class WindowKeeper {
  constructor(private readonly office: OfficeService) {}

  /** Records a change that may move the window. Where it does not, an `estimate` entry is kept as a notice. */
  async record(tx: Tx, change: Omit<Change, "entries">, entry: NewEntry): Promise<void> {
    const office = await this.office.read(tx);
    const alike = await tx
      .select({ ...FACTS, ids: sql<string[]>`json_agg(${progress.shipmentId})` })
      .from(progress)
      .innerJoin(shipments, eq(shipments.id, progress.shipmentId))
      .leftJoin(containers, eq(containers.id, shipments.containerId))
      .where(amongIds(progress.shipmentId, change.ids))
      .groupBy(...Object.values(FACTS));
    for (const facts of alike) {
      const previousWindow = rangeOf(facts.windowFrom, facts.windowTo);
      const window = deliveryWindow({ ...facts, ...change.set }, office);
      await recordChange(tx, {
        ...change,
        ids: facts.ids,
        set: {
          ...change.set,
          windowFrom: window?.from ?? null,
          windowTo: window?.to ?? null,
          ...(change.set?.collectedOn && { promisedBy: window?.to }),
        },
        entries: [sameRange(previousWindow, window) ? unmoved(entry) : { ...entry, previousWindow, window }],
      });
    }
  }
}

function unmoved(entry: NewEntry): NewEntry {
  return entry.kind === "estimate" ? { ...entry, kind: "notice", topic: entry.topic ?? "info" } : entry;
}
