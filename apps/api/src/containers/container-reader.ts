import type { Page, PageQuery } from "@ips/shared/contracts/common";
import type { Container } from "@ips/shared/contracts/containers";
import { Injectable } from "@nestjs/common";
import { count, desc, eq, lt } from "drizzle-orm";
import { Database } from "../adapters/database/database";
import { idKey, readCursor, toPage } from "../common/paging";
import { Refusal } from "../common/refusal";
import { shipments } from "../shipments/shipments.tables";
import { rangeOf } from "../tracking/delivery-window";
import { amongIds, idsOf } from "../tracking/hold";
import { toNotice } from "../tracking/notices.service";
import { notices, progress } from "../tracking/tracking.tables";
import { type ContainerRow, containers } from "./containers.tables";

@Injectable()
export class ContainerReader {
  constructor(private readonly database: Database) {}

  async get(id: string): Promise<Container> {
    const [container] = await this.describe(
      await this.database.orm.select().from(containers).where(eq(containers.id, id)),
    );
    if (!container) throw Refusal.notFound("container");
    return container;
  }

  async list({ limit, cursor }: PageQuery): Promise<Page<Container>> {
    const [before] = readCursor(cursor, idKey) ?? [];
    const rows = await this.database.orm
      .select()
      .from(containers)
      .where(before ? lt(containers.id, before) : undefined)
      .orderBy(desc(containers.id))
      .limit(limit + 1);
    const page = toPage(rows, limit, ({ id }) => [id]);
    return { ...page, items: await this.describe(page.items) };
  }

  async describe(rows: ContainerRow[]): Promise<Container[]> {
    const { orm } = this.database;
    const counts = await orm
      .select({ id: shipments.containerId, status: progress.status, count: count() })
      .from(shipments)
      .innerJoin(progress, eq(progress.shipmentId, shipments.id))
      .where(amongIds(shipments.containerId, idsOf(rows)))
      .groupBy(shipments.containerId, progress.status);
    const news = await orm
      .select()
      .from(notices)
      .where(amongIds(notices.containerId, idsOf(rows)))
      .orderBy(desc(notices.id));
    return rows.map(({ windowFrom, windowTo, createdAt, ...container }) => ({
      ...container,
      window: rangeOf(windowFrom, windowTo),
      createdAt: createdAt.toISOString(),
      counts: Object.fromEntries(
        counts.filter(({ id }) => id === container.id).map((row) => [row.status, row.count]),
      ),
      notices: news.filter(({ containerId }) => containerId === container.id).map(toNotice),
    }));
  }
}
