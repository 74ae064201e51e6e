import { escapeIdentifier, type Notification } from "pg";
import { describeError, log } from "../../common/log";
import type { ChannelHandlers } from "./store";

export function listenStatement(channel: string): string {
  return `listen ${escapeIdentifier(channel)};`;
}

/** Who listens to which NOTIFY channel. */
export class Subscriptions {
  private readonly entries: { channel: string; handlers: ChannelHandlers }[] = [];

  get channels(): string[] {
    return this.entries.map((entry) => entry.channel);
  }

  add(channel: string, handlers: ChannelHandlers): void {
    this.entries.push({ channel, handlers });
  }

  deliver({ channel, payload = "" }: Notification): void {
    for (const entry of this.entries) {
      if (entry.channel === channel) contain(() => entry.handlers.onMessage(payload));
    }
  }

  announce(event: "onLost" | "onRestored"): void {
    for (const { handlers } of this.entries) contain(() => handlers[event]?.());
  }
}

// Handlers run inside the driver's parser, where a throw would end the process.
function contain(handler: () => void): void {
  try {
    handler();
  } catch (error) {
    log.error({ error: describeError(error) }, "a notification handler failed");
  }
}
