import { randomUUID } from "node:crypto";
import { Injectable, type OnModuleInit } from "@nestjs/common";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { Settings } from "../config/settings";

const CHANNEL = "calls_counted";
const MINUTE_MS = 60_000;
const BATCHES_PER_LIMIT = 20;

interface Tally {
  total: number;
  unshared: number;
  resetsAt: number;
}

/**
 * Enforces CALLS_PER_MINUTE from memory. A process tells the others each time a caller has used
 * another twentieth of the limit, so an ordinary caller costs no query at all.
 */
@Injectable()
export class CallRate implements OnModuleInit {
  private readonly tallies = new Map<string, Tally>();
  private readonly processId = randomUUID();
  private readonly batchSize: number;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {
    this.batchSize = Math.ceil(settings.callsPerMinute / BATCHES_PER_LIMIT);
  }

  onModuleInit(): Promise<void> {
    return this.database.listen(CHANNEL, {
      onMessage: (payload) => {
        const [sender, caller, calls]: [string, string, number] = JSON.parse(payload);
        if (sender !== this.processId) this.tallyOf(caller, this.clock.now().getTime()).total += calls;
      },
    });
  }

  count(caller: string): void {
    const now = this.clock.now().getTime();
    const tally = this.tallyOf(caller, now);
    const limit = this.settings.callsPerMinute;
    if (tally.total >= limit) {
      throw Refusal.tooOften(`Too many requests: the limit is ${limit} a minute.`, tally.resetsAt - now);
    }
    tally.total++;
    if (++tally.unshared < this.batchSize) return;
    // A batch lost in an outage only lets a few more calls through.
    this.database.notify(CHANNEL, JSON.stringify([this.processId, caller, tally.unshared])).catch(() => {});
    tally.unshared = 0;
  }

  private tallyOf(caller: string, now: number): Tally {
    const current = this.tallies.get(caller);
    if (current && current.resetsAt > now) return current;
    // The map is in order of expiry, so the stale entries are at its front.
    for (const [other, { resetsAt }] of this.tallies) {
      if (resetsAt > now) break;
      this.tallies.delete(other);
    }
    const fresh = { total: 0, unshared: 0, resetsAt: now + MINUTE_MS };
    this.tallies.set(caller, fresh);
    return fresh;
  }
}
