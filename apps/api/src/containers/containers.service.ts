import type { ContainerInput, ContainerPatch } from "@ips/shared/contracts/containers";
import type { WindowInput } from "@ips/shared/contracts/timeline";
import { showDay } from "@ips/shared/date-wording";
import { ACTIVE_STATUSES, LOADABLE_STATUSES } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { v7 } from "uuid";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { requireNotPast } from "../tracking/dating";
import { idsOf, type Viewer } from "../tracking/hold";
import { recordChange } from "../tracking/record-change";
import { WindowKeeper } from "../tracking/window-keeper";
import { ContainerReader } from "./container-reader";
import { containers } from "./containers.tables";
import { holdContainer, holdContents } from "./hold-container";

@Injectable()
export class ContainersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reader: ContainerReader,
    private readonly windows: WindowKeeper,
  ) {}

  /** Gives the new container's id. */
  open(input: ContainerInput): Promise<string> {
    return this.database.transaction(async (tx) => {
      await this.requireNumberFree(tx, input.number);
      const id = v7();
      await tx.insert(containers).values({ id, ...input, createdAt: this.clock.now() });
      return id;
    });
  }

  edit(actor: Viewer, id: string, { reason, ...patch }: ContainerPatch): Promise<void> {
    return this.database.transaction(async (tx) => {
      const before = await holdContainer(tx, id);
      const {
        number = before.number,
        vessel = before.vessel,
        expectedArrival = before.expectedArrival,
      } = patch;
      const redated = expectedArrival !== before.expectedArrival;
      const renumbered = number !== before.number;
      if (!redated && !renumbered && vessel === before.vessel) return;
      if (redated && before.expectedArrival && !reason) {
        throw Refusal.invalid({
          reason: "Enter why the date has changed. Everyone in the container will read it.",
        });
      }
      if (renumbered) await this.requireNumberFree(tx, number);
      await tx.update(containers).set({ number, vessel, expectedArrival }).where(eq(containers.id, id));
      const contents = await holdContents(tx, id);
      const change = { actor, now: this.clock.now(), rowChanged: renumbered };
      // An expected arrival is news only to what has not arrived.
      const told = new Set(contents.filter(({ status }) => redated && LOADABLE_STATUSES.includes(status)));
      await recordChange(tx, { ...change, ids: idsOf(contents.filter((shipment) => !told.has(shipment))) });
      const text = reason ?? (expectedArrival && `Expected in Zimbabwe on ${showDay(expectedArrival)}`);
      await this.windows.record(
        tx,
        { ...change, ids: idsOf([...told]) },
        { kind: "estimate", text, fromContainer: true },
      );
    });
  }

  setWindow(actor: Viewer, id: string, { window, reason }: WindowInput): Promise<void> {
    const now = this.clock.now();
    if (window) requireNotPast(window.to, "window.to", now);
    return this.database.transaction(async (tx) => {
      await holdContainer(tx, id);
      await tx
        .update(containers)
        .set({ windowFrom: window?.from ?? null, windowTo: window?.to ?? null })
        .where(eq(containers.id, id));
      const ids = idsOf(await holdContents(tx, id));
      await this.windows.record(
        tx,
        { ids, actor, now },
        { kind: "estimate", text: reason, fromContainer: true },
      );
    });
  }

  /** A number comes free when everything that sailed under it is finished. */
  private async requireNumberFree(tx: Tx, number: string): Promise<void> {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${number}))`);
    const voyages = await this.reader.describe(
      await tx.select().from(containers).where(eq(containers.number, number)),
    );
    const open = voyages.some(
      ({ counts }) => Object.keys(counts).length === 0 || ACTIVE_STATUSES.some((status) => counts[status]),
    );
    if (open) throw Refusal.ruledOut("container_open", "number", `Container ${number} is already open.`);
  }
}
