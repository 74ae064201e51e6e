import type { Page } from "@ips/shared/contracts/common";
import type { Link, Shipment, ShipmentQuery, ShipmentRow } from "@ips/shared/contracts/shipments";
import { Injectable } from "@nestjs/common";
import { type SQL, sql } from "drizzle-orm";
import { MAX } from "uuid";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { idKey, readCursor, toPage } from "../common/paging";
import { Refusal } from "../common/refusal";
import { PublicAddress } from "../config/public-address";
import { linkUrl } from "../links/link-url";
import type { Viewer } from "../tracking/hold";
import { OWNER_DETAIL, STAFF_DETAIL } from "./detail-query";
import {
  EVERYONES_ROWS,
  OWNERS_ROWS,
  ROW_COLUMNS,
  ROW_TABLES,
  STAFF_ROW_COLUMNS,
  type Stored,
  withWindow,
} from "./row-query";
import { searchConditions } from "./search";

type Query<Row> = (...values: unknown[]) => Promise<Row[]>;
type OwnersShipment = Omit<Stored<Shipment>, "links"> & { links: (Omit<Link, "url"> & { token: string })[] };

/** Reads shipments as a viewer may see them: the owner's own with their codes, or any for staff, without. */
@Injectable()
export class ShipmentReader {
  private readonly ownersRows: Query<Stored<ShipmentRow>>;
  private readonly everyonesRows: Query<Stored<ShipmentRow>>;
  private readonly ownersDetail: Query<OwnersShipment>;
  private readonly staffDetail: Query<Stored<Shipment>>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly address: PublicAddress,
  ) {
    this.ownersRows = database.prepare("owners_rows", OWNERS_ROWS);
    this.everyonesRows = database.prepare("everyones_rows", EVERYONES_ROWS);
    this.ownersDetail = database.prepare("owners_detail", OWNER_DETAIL);
    this.staffDetail = database.prepare("staff_detail", STAFF_DETAIL);
  }

  /** The office's view, which holds no code. */
  async forOffice(id: string): Promise<Shipment> {
    return withWindow(found(await this.staffDetail(id, this.clock.now())));
  }

  async detail(id: string, viewer: Viewer): Promise<Shipment> {
    if (viewer.role === "staff") return this.forOffice(id);
    const { links, ...shipment } = found(await this.ownersDetail(id, this.clock.now(), viewer.id));
    return {
      ...withWindow(shipment),
      deliveryCode: shipment.recipients[0]?.deliveryCode,
      links: links.map(({ token, ...link }) => ({ ...link, url: linkUrl(this.address, token) })),
    };
  }

  async list(viewer: Viewer, query: ShipmentQuery): Promise<Page<ShipmentRow>> {
    const [before] = readCursor(query.cursor, idKey) ?? [MAX];
    const rows = await this.rowsBefore(before, viewer, query);
    return toPage(rows.map(withWindow), query.limit, ({ id }) => [id]);
  }

  private rowsBefore(before: string, viewer: Viewer, query: ShipmentQuery): Promise<Stored<ShipmentRow>[]> {
    const { status, q, containerId } = query;
    const staff = viewer.role === "staff";
    const count = query.limit + 1;
    if (!status && !q && !containerId) {
      return staff ? this.everyonesRows(before, count) : this.ownersRows(before, count, viewer.id);
    }
    const filters = [
      sql`s.id < ${before}`,
      ...(staff ? [] : [sql`s.owner_id = ${viewer.id}`]),
      ...(status ? [sql`p.status = ${status}`, sql`p.shipment_id < ${before}`] : []),
      ...(containerId ? [sql`s.container_id = ${containerId}`] : []),
    ];
    const newest = (condition: SQL): SQL => sql`(
      select s.id from ${sql.raw(status ? ROW_TABLES : "shipments s")}
      where ${sql.join([...filters, condition], sql` and `)} order by s.id desc limit ${count})`;
    const matches = sql.join((q ? searchConditions(q) : [sql`true`]).map(newest), sql` union all `);
    return this.database.rows(sql`
      select ${sql.raw(staff ? STAFF_ROW_COLUMNS : ROW_COLUMNS)} from ${sql.raw(ROW_TABLES)}
      where s.id = any(array(${matches})) order by s.id desc limit ${count}`);
  }
}

function found<Row>([row]: Row[]): Row {
  if (!row) throw Refusal.notFound("shipment");
  return row;
}
