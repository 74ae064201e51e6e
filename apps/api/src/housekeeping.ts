import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { lte } from "drizzle-orm";
import { passwordResets } from "./accounts/accounts.tables";
import { Clock } from "./adapters/clock/clock";
import { Database } from "./adapters/database/database";
import { sessions, throttles } from "./auth/auth.tables";
import { describeError, log } from "./common/log";
import { files } from "./files/files.tables";
import { storedAnswers } from "./idempotency/idempotency.tables";

const EVERY_MS = 10 * 60_000;

/** Frees the space of rows that have run out, and of uploads that were never attached to anything. */
@Injectable()
export class Housekeeping implements OnModuleInit, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.timer = setInterval(() => {
      this.sweep().catch((error) => log.warn({ error: describeError(error) }, "housekeeping failed"));
    }, EVERY_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async sweep(): Promise<void> {
    const now = this.clock.now();
    for (const table of [sessions, passwordResets, storedAnswers, files]) {
      await this.database.orm.delete(table).where(lte(table.expiresAt, now));
    }
    await this.database.orm.delete(throttles).where(lte(throttles.resetsAt, now));
  }
}
