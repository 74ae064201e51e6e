import type { Pool } from "pg";

export interface ChannelHandlers {
  onMessage(payload: string): void;
  /** Messages may be missed from now until `onRestored`. */
  onLost?(): void;
  onRestored?(): void;
}

/** Where the data lives: a PostgreSQL server, or the embedded database. Both are reached through `pg`. */
export interface Store {
  readonly pool: Pool;
  /** Resolves once the channel is being listened to. */
  listen(channel: string, handlers: ChannelHandlers): Promise<void>;
  close(): Promise<void>;
}
