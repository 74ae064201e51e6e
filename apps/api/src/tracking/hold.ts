import type { Status } from "@ips/shared/stages";
import { type AnyColumn, and, eq, type SQL, sql } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import type { Actor } from "../auth/access";
import { Refusal } from "../common/refusal";
import { shipments } from "../shipments/shipments.tables";
import { progress, type ProgressRow } from "./tracking.tables";

export type Viewer = Pick<Actor, "id" | "role">;

export interface Held {
  id: string;
  number: string;
  status: Status;
  stageAt: Date;
}

/** One array parameter, where `inArray` would send thousands. The subquery keeps the planner from weighing each id. */
export function amongIds(column: AnyColumn, ids: readonly string[]): SQL {
  return sql`${column} = any((select ${sql.param(ids)}::uuid[])::uuid[])`;
}

/** Locks a shipment until `tx` ends. Read its other tables only afterwards. Somebody else's is a 404. */
export async function holdShipment(tx: Tx, id: string, viewer: Viewer): Promise<ProgressRow> {
  const owned = viewer.role === "customer" ? eq(progress.ownerId, viewer.id) : undefined;
  const [row] = await tx
    .select()
    .from(progress)
    .where(and(eq(progress.shipmentId, id), owned))
    .for("no key update");
  if (!row) throw Refusal.notFound("shipment");
  return row;
}

/** Locks many, always in the same order, so that two bulk changes cannot deadlock. */
export async function holdShipments(tx: Tx, where: SQL | undefined): Promise<Held[]> {
  const { rows } = await tx.execute<{ id: string; number: string; status: Status; stageMs: number }>(sql`
    select ${shipments.id}, ${shipments.number}, ${progress.status},
      date_part('epoch', ${progress.stageAt}) * 1000 as "stageMs"
    from ${progress} join ${shipments} on ${shipments.id} = ${progress.shipmentId}
    where ${where}
    order by ${progress.shipmentId}
    for no key update of ${progress}`);
  return rows.map(({ id, number, status, stageMs }) => ({
    id,
    number,
    status,
    stageAt: new Date(Math.round(stageMs)),
  }));
}

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
