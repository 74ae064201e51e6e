import type { Loading } from "@ips/shared/contracts/containers";
import type { LoadResult, Skipped } from "@ips/shared/contracts/moves";
import { LOADABLE_STATUSES, STATUS_NAMES, type Status, UNCOLLECTED_STATUSES } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { shipments } from "../shipments/shipments.tables";
import { amongIds, type Held, holdShipment, idsOf, type Viewer } from "../tracking/hold";
import { holdChosen } from "../tracking/selection";
import { WindowKeeper } from "../tracking/window-keeper";
import { containers } from "./containers.tables";
import { holdContainer } from "./hold-container";
import { findPasted } from "./pasted-list";

function whyNotLoadable(status: Status): string | null {
  if (LOADABLE_STATUSES.includes(status)) return null;
  return UNCOLLECTED_STATUSES.includes(status)
    ? "It has not been collected."
    : `It is at "${STATUS_NAMES[status]}".`;
}

/** Putting shipments into a container, and taking them out. */
@Injectable()
export class LoadingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly windows: WindowKeeper,
  ) {}

  load(actor: Viewer, id: string, loading: Loading): Promise<LoadResult> {
    return this.database.transaction(async (tx) => {
      const container = await holdContainer(tx, id);
      const pasted = loading.pasted ? await findPasted(tx, loading.pasted) : undefined;
      const { held, unknown } = await holdChosen(
        tx,
        pasted ? { shipmentIds: [...pasted.rowOf.keys()] } : loading,
      );
      const homes = await this.containersOf(tx, idsOf(held));
      const whyNot = (shipment: Held): string | null => {
        const home = homes.get(shipment.id);
        if (home?.id === id) return "It is already in this container.";
        return (
          whyNotLoadable(shipment.status) ??
          (home && !loading.shipmentIds ? `It is in container ${home.number}.` : null)
        );
      };
      const added: LoadResult["added"] = [];
      const skipped: Skipped[] = [...unknown, ...(pasted?.unread ?? [])];
      for (const shipment of held) {
        const reason = whyNot(shipment);
        const chosen = { id: shipment.id, number: shipment.number };
        if (reason) skipped.push({ ...chosen, reason, row: pasted?.rowOf.get(shipment.id) });
        else added.push(chosen);
      }
      await this.place(tx, actor, idsOf(added), id, `Loaded into container ${container.number}`);
      return { added, skipped: skipped.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)) };
    });
  }

  takeOut(actor: Viewer, id: string, shipmentId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const container = await holdContainer(tx, id);
      const { status } = await holdShipment(tx, shipmentId, actor);
      const homes = await this.containersOf(tx, [shipmentId]);
      if (homes.get(shipmentId)?.id !== id) throw Refusal.notFound("shipment in this container");
      const reason = whyNotLoadable(status);
      if (reason) throw Refusal.conflict("wrong_stage", `${reason} It stays on this container's record.`);
      await this.place(tx, actor, [shipmentId], null, `Taken out of container ${container.number}`);
    });
  }

  private async containersOf(tx: Tx, ids: string[]): Promise<Map<string, { id: string; number: string }>> {
    const rows = await tx
      .select({ shipmentId: shipments.id, id: containers.id, number: containers.number })
      .from(shipments)
      .innerJoin(containers, eq(containers.id, shipments.containerId))
      .where(amongIds(shipments.id, ids));
    return new Map(rows.map((row) => [row.shipmentId, row]));
  }

  private async place(
    tx: Tx,
    actor: Viewer,
    ids: string[],
    containerId: string | null,
    text: string,
  ): Promise<void> {
    await tx.update(shipments).set({ containerId }).where(amongIds(shipments.id, ids));
    await this.windows.record(
      tx,
      { ids, actor, now: this.clock.now(), rowChanged: true },
      { kind: "estimate", topic: "container", text, fromContainer: true },
    );
  }
}
