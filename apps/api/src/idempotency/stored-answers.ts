import { Injectable } from "@nestjs/common";
import { and, eq, gt, like, or, sql } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { sqlState } from "../adapters/database/errors";
import { containing } from "../adapters/database/patterns";
import { Refusal } from "../common/refusal";
import { storedAnswers } from "./idempotency.tables";

const KEPT_MS = 24 * 3_600_000;
const TRANSACTION_ABORTED = "25P02";

export interface KeyedCall {
  userId: string;
  keyHash: string;
  requestHash: string;
}

type Outcome = { value: unknown } | Refusal;

function isWorthKeeping(outcome: Outcome): boolean {
  return !(outcome instanceof Refusal) || (outcome.status !== 423 && outcome.status !== 429);
}

function refusalOnly(error: unknown): Refusal {
  if (error instanceof Refusal && error.status < 500) return error;
  throw error;
}

@Injectable()
export class StoredAnswers {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Does the work once per key. The work and its stored answer are one transaction, so no crash
   * can keep one without the other. A refusal commits too: a wrong handover code must still count.
   */
  async once(call: KeyedCall, work: () => Promise<unknown>): Promise<unknown> {
    let outcome: Outcome | undefined;
    try {
      await this.database.transaction(async (tx) => {
        await tx.execute(
          sql`select pg_advisory_xact_lock(hashtextextended(${call.userId + call.keyHash}, 0))`,
        );
        outcome = await this.recall(tx, call);
        if (outcome) return;
        outcome = await work().then((value) => ({ value }), refusalOnly);
        if (isWorthKeeping(outcome)) await this.keep(tx, call, outcome);
      });
    } catch (error) {
      // A refusal that a broken constraint caused has saved nothing, and stands as it is.
      if (!(outcome instanceof Refusal && sqlState(error) === TRANSACTION_ABORTED)) throw error;
    }
    if (outcome instanceof Refusal) throw outcome;
    return outcome?.value;
  }

  /** For erasure: drops a user's own answers, and anyone's that hold one of the given ids or texts. */
  async forget(tx: Tx, userId: string, mentions: string[]): Promise<void> {
    const mentioned = [userId, ...mentions].map((text) => like(storedAnswers.body, containing(text)));
    await tx.delete(storedAnswers).where(or(eq(storedAnswers.userId, userId), ...mentioned));
  }

  private async recall(tx: Tx, { userId, keyHash, requestHash }: KeyedCall): Promise<Outcome | undefined> {
    const [stored] = await tx
      .select()
      .from(storedAnswers)
      .where(
        and(
          eq(storedAnswers.userId, userId),
          eq(storedAnswers.keyHash, keyHash),
          gt(storedAnswers.expiresAt, this.clock.now()),
        ),
      );
    if (!stored) return undefined;
    if (stored.requestHash !== requestHash) {
      return Refusal.conflict("key_reused", "This Idempotency-Key was already used for a different request.");
    }
    const body = stored.body === null ? undefined : JSON.parse(stored.body);
    return stored.refusalStatus
      ? new Refusal(stored.refusalStatus, body.code, body.message, body)
      : { value: body };
  }

  private async keep(tx: Tx, call: KeyedCall, outcome: Outcome): Promise<void> {
    const refused = outcome instanceof Refusal;
    const row = {
      ...call,
      refusalStatus: refused ? outcome.status : null,
      body: JSON.stringify(refused ? outcome.body : outcome.value) ?? null,
      expiresAt: new Date(this.clock.now().getTime() + KEPT_MS),
    };
    await tx
      .insert(storedAnswers)
      .values(row)
      .onConflictDoUpdate({ target: [storedAnswers.userId, storedAnswers.keyHash], set: row });
  }
}
