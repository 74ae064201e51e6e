import { randomUUID } from "node:crypto";
import { Injectable, type OnApplicationShutdown, type OnModuleInit } from "@nestjs/common";
import { eq, lt, notInArray, sql } from "drizzle-orm";
import { Database } from "../adapters/database/database";
import { describeError, log } from "../common/log";
import { one } from "../common/one";
import { Refusal } from "../common/refusal";
import { openStreams, streamHosts } from "./live.tables";

/** Names a holder who has just been refused a place. */
export const CROWDED_CHANNEL = "streams_crowded";

const RENEW_EVERY_MS = 10_000;
// The database's clock, which every process shares.
const LEASE_END = sql`now() + interval '30 seconds'`;

function warn(error: unknown): void {
  log.warn({ error: describeError(error) }, "stream counts not updated");
}

/** Counts each user's and each link's streams over all API processes. */
@Injectable()
export class StreamPlaces implements OnModuleInit, OnApplicationShutdown {
  private readonly hostId = randomUUID();
  private readonly add: (...values: unknown[]) => Promise<{ id: number }[]>;
  private readonly rank: (...values: unknown[]) => Promise<{ count: number }[]>;
  private freed: number[] = [];
  private tidying: Promise<void> = Promise.resolve();
  private timer?: NodeJS.Timeout;

  constructor(private readonly database: Database) {
    this.add = database.prepare(
      "add_stream",
      "insert into open_streams (holder_id, host_id) values ($1, $2) returning id",
    );
    this.rank = database.prepare(
      "rank_stream",
      `select count(*) from open_streams s join stream_hosts h on h.id = s.host_id
        where s.holder_id = $1 and s.id <= $2 and h.expires_at > now()`,
    );
  }

  async onModuleInit(): Promise<void> {
    await this.renew();
    this.timer = setInterval(() => this.later(() => this.renew()), RENEW_EVERY_MS);
  }

  async onApplicationShutdown(): Promise<void> {
    clearInterval(this.timer);
    await this.tidying;
    await this.database.orm.delete(streamHosts).where(eq(streamHosts.id, this.hostId)).catch(warn);
  }

  /** Gives a place to `free` later, or refuses with 429. */
  async take(holderId: string, limit: number): Promise<number> {
    const { id } = one(await this.add(holderId, this.hostId));
    try {
      if (one(await this.rank(holderId, id)).count <= limit) return id;
      await this.database.notify(CROWDED_CHANNEL, holderId);
      throw Refusal.tooOften(`At most ${limit} live streams can be open at once. Close one first.`);
    } catch (error) {
      this.free(id);
      throw error;
    }
  }

  /** Places freed together are deleted together. */
  free(place: number): void {
    if (this.freed.push(place) === 1) this.later(() => this.deleteFreed());
  }

  private later(work: () => Promise<void>): void {
    this.tidying = this.tidying.then(work).catch(warn);
  }

  private async deleteFreed(): Promise<void> {
    while (this.freed.length > 0) {
      const places = [...this.freed];
      const ours = sql`${openStreams.hostId} = ${this.hostId} and ${openStreams.id} = any(${sql.param(places)}::bigint[])`;
      await this.database.orm.delete(openStreams).where(ours);
      this.freed = this.freed.slice(places.length);
    }
  }

  private async renew(): Promise<void> {
    const { orm } = this.database;
    await orm
      .insert(streamHosts)
      .values({ id: this.hostId, expiresAt: LEASE_END })
      .onConflictDoUpdate({ target: streamHosts.id, set: { expiresAt: LEASE_END } });
    await orm.delete(streamHosts).where(lt(streamHosts.expiresAt, sql`now() - interval '1 hour'`));
    await orm
      .delete(openStreams)
      .where(notInArray(openStreams.hostId, orm.select({ id: streamHosts.id }).from(streamHosts)));
    await this.deleteFreed();
  }
}
