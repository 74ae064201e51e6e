import { Injectable, type OnModuleInit } from "@nestjs/common";
import { and, eq, gt, isNull } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { describeError, log } from "../common/log";
import { ACCESS_TOKEN_MS } from "./access-tokens";
import { sessions } from "./auth.tables";

const CHANNEL = "session_ended";
// Twice a token's life, to allow for processes whose clocks differ.
const REMEMBER_MS = 2 * ACCESS_TOKEN_MS;

/** Sessions that ended while their access tokens may still be valid. Held in memory, so a call needs no query. */
@Injectable()
export class EndedSessions implements OnModuleInit {
  private readonly forgetAt = new Map<string, number>();
  private readonly subscribers: ((sessionId: string) => void)[] = [];
  private complete = false;
  private losses = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.database.listen(CHANNEL, {
      onMessage: (sessionId) => this.remember(sessionId),
      onLost: () => {
        this.complete = false;
        this.losses++;
      },
      onRestored: () => {
        this.reload().catch((error) =>
          log.warn({ error: describeError(error) }, "ended sessions not reloaded"),
        );
      },
    });
    await this.reload();
  }

  /** Calls back once for each session that ends, whichever process ended it. */
  onSessionEnded(subscriber: (sessionId: string) => void): void {
    this.subscribers.push(subscriber);
  }

  /** Asks the database only while announcements may have been missed. */
  has(sessionId: string): boolean | Promise<boolean> {
    if (this.forgetAt.has(sessionId)) return true;
    return this.complete ? false : this.hasInStore(sessionId);
  }

  async announce(tx: Tx, sessionId: string): Promise<void> {
    await this.database.notify(CHANNEL, sessionId);
    // This process must refuse the very next call, which can arrive before the notification does.
    tx.afterCommit(() => this.remember(sessionId));
  }

  private async hasInStore(sessionId: string): Promise<boolean> {
    const open = and(eq(sessions.id, sessionId), isNull(sessions.endedAt));
    return (await this.database.orm.$count(sessions, open)) === 0;
  }

  private async reload(): Promise<void> {
    const lossesBefore = this.losses;
    const ended = await this.database.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(gt(sessions.endedAt, new Date(this.clock.now().getTime() - REMEMBER_MS)));
    for (const { id } of ended) this.remember(id);
    if (this.losses === lossesBefore) this.complete = true;
  }

  private remember(sessionId: string): void {
    if (this.forgetAt.has(sessionId)) return;
    const now = this.clock.now().getTime();
    for (const [oldId, time] of this.forgetAt) {
      if (time > now) break;
      this.forgetAt.delete(oldId);
    }
    this.forgetAt.set(sessionId, now + REMEMBER_MS);
    for (const subscriber of this.subscribers) subscriber(sessionId);
  }
}
