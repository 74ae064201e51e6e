import { Injectable } from "@nestjs/common";
import { inArray, sql } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import { digest } from "../common/digest";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { throttles } from "./auth.tables";

export interface Allowance {
  /** Who or what is counted. Stored as a hash. */
  key: string;
  limit: number;
  windowMs: number;
  /** Why the call is refused. The wait is added to it. */
  message: string;
}

/** Exact counts, in the database, so that they hold across processes and restarts. */
@Injectable()
export class Throttle {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Counts one attempt, and refuses with 429 past the limit. Call it before the work, so a burst cannot slip by. */
  async spend({ key, limit, windowMs, message }: Allowance): Promise<void> {
    const now = this.clock.now();
    const lapsed = sql`${throttles.resetsAt} <= ${now}`;
    const { count, resetsAt } = one(
      await this.database.orm
        .insert(throttles)
        .values({ keyHash: digest(key), count: 1, resetsAt: new Date(now.getTime() + windowMs) })
        .onConflictDoUpdate({
          target: throttles.keyHash,
          set: {
            count: sql`case when ${lapsed} then 1 else ${throttles.count} + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${throttles.resetsAt} end`,
          },
        })
        .returning(),
    );
    if (count > limit) throw Refusal.tooOften(message, resetsAt.getTime() - now.getTime());
  }

  async clear(...keys: string[]): Promise<void> {
    await this.database.orm.delete(throttles).where(inArray(throttles.keyHash, keys.map(digest)));
  }
}
