import type { Seal } from "@ips/shared/contracts/shipments";
import { bareCode } from "@ips/shared/typed-text";
import { v7 } from "uuid";
import type { Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import type { Change } from "../tracking/record-change";
import { seals } from "./handover.tables";

export function toSeal({ id, code, recordedAt, voidedAt, voidNote }: typeof seals.$inferSelect): Seal {
  return {
    id,
    code,
    recordedAt: recordedAt.toISOString(),
    voidedAt: voidedAt?.toISOString() ?? null,
    voidNote,
  };
}

/** Records every code or, if one is taken, refuses and names it against `field`. */
export async function recordSeals(
  tx: Tx,
  shipmentId: string,
  codes: readonly string[],
  field: string,
  { actor, now }: Pick<Change, "actor" | "now">,
): Promise<Seal[]> {
  if (codes.length === 0) return [];
  const wanted = [...new Map(codes.map((code) => [bareCode(code), code]))].map(([bare, code]) => ({
    id: v7(),
    shipmentId,
    code,
    bareCode: bare,
    recordedBy: actor.id,
    recordedAt: now,
  }));
  const recorded = await tx.insert(seals).values(wanted).onConflictDoNothing().returning();
  const taken = wanted.find((seal) => !recorded.some(({ id }) => id === seal.id));
  if (taken)
    throw Refusal.ruledOut(
      "seal_used",
      field,
      `Seal ${taken.code} is already recorded. Check the code on the seal.`,
    );
  return recorded.map(toSeal);
}
