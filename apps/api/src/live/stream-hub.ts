import type { ServerResponse } from "node:http";
import { LIMITS } from "@ips/shared/limits";
import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { Clock } from "../adapters/clock/clock";
import { Database } from "../adapters/database/database";
import type { Actor } from "../auth/access";
import { EndedSessions } from "../auth/ended-sessions";
import { Refusal } from "../common/refusal";
import { SHIPMENT_CHANNEL } from "./announce";
import { type Announcement, readAnnouncement } from "./announcement";
import { Audience } from "./audience";
import { EventStream, frame } from "./event-stream";
import { CROWDED_CHANNEL, StreamPlaces } from "./stream-places";

const TICK_MS = 1000;
const TICKS_BETWEEN_BEATS = 15;
const MOST_UNSENT_BYTES = 512 * 1024;
// Staff hear of every shipment, and the largest move is about 2 MB of events.
const MOST_UNSENT_BYTES_FOR_STAFF = 4 * 1024 * 1024;
const MAY_BE_DEAD_AFTER_MS = 60_000;
const STAFF = "staff";

interface Seat {
  audience: Audience<EventStream>;
  key: string;
  holderId: string;
  limit: number;
  sessionId?: string;
  openedAt: number;
  endsAt: number;
}

/** This process's open streams, fed by the announcements that every process makes. */
@Injectable()
export class StreamHub implements OnModuleInit, OnModuleDestroy {
  private readonly seats = new Map<EventStream, Seat>();
  /** By owner, and all staff under one key. */
  private readonly users = new Audience<EventStream>();
  /** By shipment. */
  private readonly pages = new Audience<EventStream>();
  private listening = false;
  private timer?: NodeJS.Timeout;
  private ticks = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly endedSessions: EndedSessions,
    private readonly places: StreamPlaces,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.database.listen(SHIPMENT_CHANNEL, {
      onMessage: (message) => this.deliver(readAnnouncement(message)),
      // Events may be missed from here on, and a client that reconnects loads its list again.
      onLost: () => this.stopListening(),
      onRestored: () => (this.listening = this.timer !== undefined),
    });
    this.listening = true;
    await this.database.listen(CROWDED_CHANNEL, { onMessage: (holderId) => this.endOldStreamsOf(holderId) });
    this.endedSessions.onSessionEnded((ended) => this.endWhere(({ sessionId }) => sessionId === ended));
    this.timer = setInterval(() => this.tick(), TICK_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
    this.timer = undefined;
    this.stopListening();
  }

  async openForUser(response: ServerResponse, { id, role, sessionId, expiresAt }: Actor): Promise<void> {
    const key = role === "staff" ? STAFF : id;
    const seat = {
      audience: this.users,
      key,
      holderId: id,
      limit: LIMITS.streamsPerUser,
      sessionId,
      openedAt: this.clock.now().getTime(),
      endsAt: expiresAt.getTime(),
    };
    const stream = await this.open(response, seat);
    stream?.send(frame("ready"));
    // The session may have ended while its place was being taken.
    if (await Promise.resolve(this.endedSessions.has(sessionId)).catch(() => true)) stream?.end();
  }

  /** A recipient's page is told once that something changed, and its stream ends: the link may be gone. */
  openForPage(
    response: ServerResponse,
    linkId: string,
    shipmentId: string,
  ): Promise<EventStream | undefined> {
    const seat = {
      audience: this.pages,
      key: shipmentId,
      holderId: linkId,
      limit: LIMITS.streamsPerLink,
      openedAt: this.clock.now().getTime(),
      endsAt: Infinity,
    };
    return this.open(response, seat);
  }

  private async open(response: ServerResponse, seat: Seat): Promise<EventStream | undefined> {
    const place = await this.places.take(seat.holderId, seat.limit);
    if (!this.listening || response.closed) {
      this.places.free(place);
      if (response.closed) return undefined;
      throw Refusal.unavailable();
    }
    const stream = new EventStream(
      response,
      seat.key === STAFF ? MOST_UNSENT_BYTES_FOR_STAFF : MOST_UNSENT_BYTES,
    );
    this.seats.set(stream, seat);
    seat.audience.join(seat.key, stream);
    response.on("close", () => {
      this.seats.delete(stream);
      seat.audience.leave(seat.key, stream);
      this.places.free(place);
    });
    return stream;
  }

  private deliver([common, shipments]: Announcement): void {
    const rest = JSON.stringify(common).slice(1);
    const staff = this.users.of(STAFF);
    let forStaff = "";
    for (const [id, ownerId, version] of shipments) {
      const event = frame("shipment-updated", `{"id":"${id}","version":${version},${rest}`);
      for (const stream of this.users.of(ownerId)) stream.send(event);
      if (staff.length > 0) forStaff += event;
      for (const stream of this.pages.of(id)) {
        stream.send(frame("changed"));
        stream.end();
      }
    }
    for (const stream of staff) stream.send(forStaff);
  }

  /** Each tick beats a share of the streams, so that no moment writes to them all. */
  private tick(): void {
    const now = this.clock.now().getTime();
    const turn = this.ticks++ % TICKS_BETWEEN_BEATS;
    for (const [stream, { endsAt, holderId }] of this.seats) {
      if (endsAt <= now) stream.end();
      else if (Number.parseInt(holderId.slice(-2), 16) % TICKS_BETWEEN_BEATS === turn) stream.beat();
    }
  }

  /** A phone that changes network leaves a stream that looks open for many minutes. The living ones come back. */
  private endOldStreamsOf(crowded: string): void {
    const oldBefore = this.clock.now().getTime() - MAY_BE_DEAD_AFTER_MS;
    this.endWhere(({ holderId, openedAt }) => holderId === crowded && openedAt < oldBefore);
  }

  private stopListening(): void {
    this.listening = false;
    this.endWhere(() => true);
  }

  private endWhere(chosen: (seat: Seat) => boolean): void {
    for (const [stream, seat] of this.seats) if (chosen(seat)) stream.end();
  }
}
