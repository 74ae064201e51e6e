import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import type { Day } from "@ips/shared/days";
import { daysLaterThan } from "@ips/shared/windows";
import { isoInstant } from "../common/sql-instant";
import { rangeOf } from "../tracking/delivery-window";

/** A list row's columns, from `shipments s` and `progress p`. */
export const ROW_COLUMNS = `
  s.id, s.number, p.status, p.version, ${isoInstant("p.updated_at")} as "updatedAt",
  p.window_from as "windowFrom", p.window_to as "windowTo", p.promised_by as "promisedBy",
  s.collection_date as "collectionDate", to_json(s.destinations) as destinations, s.goods,
  s.recipient_count as "recipientCount", p.delivered_count as "deliveredCount", s.depot_only as "depotOnly",
  case when p.status = 'delivered' then ${isoInstant("p.stage_at")} end as "deliveredAt"`;

export const ROW_TABLES = "shipments s join progress p on p.shipment_id = s.id";

export const STAFF_ROW_COLUMNS = `${ROW_COLUMNS},
  (select name from users where id = s.owner_id) as "customerName",
  (select number from containers where id = s.container_id) as "containerNumber",
  s.collection_postcode as "collectionPostcode"`;

const newestBefore = (columns: string, condition: string): string =>
  `select ${columns} from ${ROW_TABLES} where s.id < $1${condition} order by s.id desc limit $2`;

/** Parameters: the id to start below, how many, the owner. */
export const OWNERS_ROWS = newestBefore(ROW_COLUMNS, " and s.owner_id = $3");

/** Parameters: the id to start below, how many. */
export const EVERYONES_ROWS = newestBefore(STAFF_ROW_COLUMNS, "");

export interface StoredWindow {
  windowFrom: Day | null;
  windowTo: Day | null;
  promisedBy: Day | null;
}

type ShownWindow = Pick<ShipmentRow, "window" | "daysLater">;

export type Stored<Row> = Omit<Row, keyof ShownWindow> & StoredWindow;

export function withWindow<Row extends StoredWindow>(
  stored: Row,
): Omit<Row, keyof StoredWindow> & ShownWindow {
  const { windowFrom, windowTo, promisedBy, ...row } = stored;
  return Object.assign(row, {
    window: rangeOf(windowFrom, windowTo),
    daysLater: daysLaterThan(promisedBy, windowTo),
  });
}
