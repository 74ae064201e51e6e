import type { ShipmentUpdate } from "@ips/shared/contracts/shipments";
import type { Status } from "@ips/shared/stages";
import { type SQL, sql } from "drizzle-orm";
import { isoInstant } from "../common/sql-instant";
import { type StoredWindow, withWindow } from "../shipments/row-query";

// At about 90 bytes each, this many stay under NOTIFY's 8,000.
const SHIPMENTS_PER_MESSAGE = 80;

type Subject = [id: string, ownerId: string, version: number];
type Message = [StoredWindow & { status: Status; updatedAt: string; rowChanged: boolean }, Subject[]];

/** What some shipments have in common after a change, then what is each one's own. */
export type Announcement = [common: Omit<ShipmentUpdate, "id" | "version">, shipments: Subject[]];

/** A query for the `message`s that tell of the rows of `changed`. Made in the database, they save a round trip. */
export function announcementsOfChanged(rowChanged: boolean): SQL {
  return sql.raw(`
    select concat('[', json_build_object('status', status, 'updatedAt', ${isoInstant("updated_at")},
        'windowFrom', window_from, 'windowTo', window_to, 'promisedBy', promised_by, 'rowChanged', ${rowChanged}),
      ',[', string_agg(concat('["', shipment_id, '","', owner_id, '",', version, ']'), ','), ']]') as message
    from (select *, row_number() over () / ${SHIPMENTS_PER_MESSAGE} as part from changed) numbered
    group by part, status, updated_at, window_from, window_to, promised_by`);
}

export function readAnnouncement(message: string): Announcement {
  const [{ rowChanged, ...common }, shipments]: Message = JSON.parse(message);
  return [{ ...withWindow(common), rowChanged: rowChanged || undefined }, shipments];
}
