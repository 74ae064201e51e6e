import type { Seal } from "@ips/shared/contracts/shipments";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { holdShipment, type Viewer } from "../tracking/hold";
import { recordChange } from "../tracking/record-change";
import { requireActive } from "../tracking/stage-change";
import { seals } from "./handover.tables";
import { recordSeals, toSeal } from "./seal-book";

/** Seals at the desk. A seal is never edited: a wrong one is voided, and stays on the record. */
@Injectable()
export class SealsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  record(actor: Viewer, shipmentId: string, code: string): Promise<Seal> {
    return this.database.transaction(async (tx) => {
      requireActive((await holdShipment(tx, shipmentId, actor)).status);
      const change = { ids: [shipmentId], actor, now: this.clock.now() };
      const seal = one(await recordSeals(tx, shipmentId, [code], "code", change));
      await recordChange(tx, change);
      return seal;
    });
  }

  void(actor: Viewer, shipmentId: string, sealId: string, voidNote: string): Promise<Seal> {
    return this.database.transaction(async (tx) => {
      requireActive((await holdShipment(tx, shipmentId, actor)).status);
      const thisSeal = and(eq(seals.id, sealId), eq(seals.shipmentId, shipmentId));
      const [seal] = await tx.select().from(seals).where(thisSeal);
      if (!seal) throw Refusal.notFound("seal");
      if (seal.voidedAt) throw Refusal.conflict("seal_voided", `Seal ${seal.code} is already void.`);
      const now = this.clock.now();
      await recordChange(tx, { ids: [shipmentId], actor, now });
      const voiding = { voidedAt: now, voidedBy: actor.id, voidNote };
      return toSeal(one(await tx.update(seals).set(voiding).where(thisSeal).returning()));
    });
  }
}
