import { type Action, isActive, type Status, whyNotMove } from "@ips/shared/stages";
import { Refusal } from "../common/refusal";
import type { Viewer } from "./hold";
import type { Change, NewEntry } from "./record-change";

export function requireMove(status: Status, to: Status, actor: Viewer, action: Action): void {
  const reason = whyNotMove(status, to, actor.role, action);
  if (reason) throw Refusal.conflict("wrong_stage", reason);
}

export function requireActive(status: Status): void {
  if (!isActive(status))
    throw Refusal.conflict("finished", "This shipment is finished, so it cannot change.");
}

/** What entering a stage sets, and its entry. A finished shipment has nothing left to expect. */
export function entering(
  status: Status,
  at: Date,
  text?: string | null,
): { set: Change["set"]; entry: NewEntry } {
  return {
    set: {
      status,
      stageAt: at,
      ...(!isActive(status) && { windowFrom: null, windowTo: null, lockedUntil: null }),
    },
    entry: { kind: "stage", status, at, text },
  };
}
