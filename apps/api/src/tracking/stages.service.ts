import type { BulkMove, BulkResult, Chosen, Skipped, StageMove } from "@ips/shared/contracts/moves";
import { officeDay } from "@ips/shared/days";
import { type Status, whyNotMove } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { holdContainer } from "../containers/hold-container";
import { requireRecipients } from "../shipments/shipment-recipients";
import { shipments } from "../shipments/shipments.tables";
import { BEFORE_PREVIOUS_STAGE, latest, readPastInstant } from "./dating";
import { dispatch, findArrivals, findGoing, type Going, type Whom } from "./dispatch";
import { amongIds, type Held, idsOf, type Viewer } from "./hold";
import { recordChange } from "./record-change";
import { holdChosen } from "./selection";
import { entering } from "./stage-change";
import { WindowKeeper } from "./window-keeper";

type AskedMove = Pick<BulkMove, "to" | "at" | "note" | "preview"> & Whom;

function whyNotDispatch(shipment: Held, going: Map<string, Going>, { city }: Whom): string | null {
  if (going.has(shipment.id)) return null;
  return city ? `Nobody on it is waiting to go out in ${city}.` : 'It is already at "Out for delivery".';
}

/** The moves that staff make without a code, one shipment at a time or many. */
@Injectable()
export class StagesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly windows: WindowKeeper,
  ) {}

  moveOne(actor: Viewer, id: string, move: StageMove): Promise<void> {
    if (move.recipientIds && move.to !== "out_for_delivery") {
      throw Refusal.invalid({ recipientIds: "Recipients are chosen only when they go out for delivery." });
    }
    return this.database.transaction(async (tx) => {
      const { held } = await holdChosen(tx, { shipmentIds: [id] });
      if (held.length === 0) throw Refusal.notFound("shipment");
      if (move.recipientIds) await requireRecipients(tx, id, move.recipientIds);
      const [refused] = (await this.move(tx, actor, held, move)).skipped;
      if (!refused) return;
      const fields = refused.reason === BEFORE_PREVIOUS_STAGE ? { at: refused.reason } : undefined;
      throw Refusal.conflict("wrong_stage", refused.reason, { fields });
    });
  }

  moveMany(actor: Viewer, move: BulkMove): Promise<BulkResult> {
    if (move.city && move.to !== "out_for_delivery") {
      throw Refusal.invalid({ city: "A city is chosen only when recipients go out for delivery." });
    }
    return this.database.transaction(async (tx) => {
      if (move.containerId) await holdContainer(tx, move.containerId);
      const { held, unknown } = await holdChosen(tx, move);
      const { moved, skipped } = await this.move(tx, actor, held, move);
      const result = { moved, skipped: [...skipped, ...unknown] };
      return move.preview ? this.withCities(tx, held, result) : result;
    });
  }

  private async move(tx: Tx, actor: Viewer, held: Held[], move: AskedMove): Promise<BulkResult> {
    const now = this.clock.now();
    const dated = readPastInstant(move.at, now);
    const going = move.to === "out_for_delivery" ? await findGoing(tx, held, move) : undefined;
    const arrivals = going && dated ? await findArrivals(tx, held) : undefined;
    const whyNot = (shipment: Held): string | null => {
      // The other recipients of a shipment that is already out may follow.
      const from: Status = going && shipment.status === move.to ? "arrived_zimbabwe" : shipment.status;
      return (
        whyNotMove(from, move.to, actor.role, "stage") ??
        (going && whyNotDispatch(shipment, going, move)) ??
        (dated && dated < (arrivals?.get(shipment.id) ?? shipment.stageAt) ? BEFORE_PREVIOUS_STAGE : null)
      );
    };
    const moving: Held[] = [];
    const skipped: Skipped[] = [];
    for (const shipment of held) {
      const reason = whyNot(shipment);
      if (reason) skipped.push({ id: shipment.id, number: shipment.number, reason });
      else moving.push(shipment);
    }
    if (!move.preview && moving.length > 0) {
      const at =
        dated ??
        latest(
          now,
          moving.map(({ stageAt }) => stageAt),
        );
      const { set, entry } = entering(move.to, at, move.note);
      const change = { ids: idsOf(moving), actor, now };
      if (going) await dispatch(tx, moving, going, { actor, now, at, note: move.note });
      else if (move.to !== "arrived_zimbabwe") await recordChange(tx, { ...change, set, entries: [entry] });
      else await this.windows.record(tx, { ...change, set: { ...set, arrivedOn: officeDay(at) } }, entry);
    }
    return { moved: moving.map(({ id, number }) => ({ id, number })), skipped };
  }

  private async withCities(tx: Tx, held: Held[], { moved, skipped }: BulkResult): Promise<BulkResult> {
    const rows = await tx
      .select({ id: shipments.id, cities: shipments.destinations })
      .from(shipments)
      .where(amongIds(shipments.id, idsOf(held)));
    const cities = new Map<string | null, string[]>(rows.map((row) => [row.id, row.cities]));
    const named = <Row extends Chosen | Skipped>(row: Row): Row => ({ ...row, cities: cities.get(row.id) });
    return { moved: moved.map(named), skipped: skipped.map(named) };
  }
}
