import { Client } from "pg";
import { log } from "../../common/log";
import type { ChannelHandlers } from "./store";
import { listenStatement, Subscriptions } from "./subscriptions";

export const LISTENER_NAME = "ips-listener";
const PING_EVERY_MS = 2000;
const ANSWER_WITHIN_MS = 4000;
const RETRY_AFTER_MS = 250;

/** The one connection that receives NOTIFY. It pings, because a cut link can stay silent, and it reconnects. */
export class ListenerConnection {
  private readonly subscriptions = new Subscriptions();
  private client?: Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(private readonly url: string) {}

  async open(): Promise<void> {
    const client = new Client({
      connectionString: this.url,
      application_name: LISTENER_NAME,
      connectionTimeoutMillis: ANSWER_WITHIN_MS,
      query_timeout: ANSWER_WITHIN_MS,
    });
    client.on("error", () => this.lose(client));
    client.on("notification", (notification) => this.subscriptions.deliver(notification));
    try {
      await client.connect();
      await client.query(this.subscriptions.channels.map(listenStatement).join(""));
    } catch (error) {
      client.connection.stream.destroy();
      throw error;
    }
    if (this.closed) return client.end();
    this.client = client;
    this.schedulePing(client);
  }

  async listen(channel: string, handlers: ChannelHandlers): Promise<void> {
    this.subscriptions.add(channel, handlers);
    if (this.client) await this.client.query(listenStatement(channel));
    else handlers.onLost?.();
  }

  async close(): Promise<void> {
    const { client } = this;
    this.closed = true;
    this.client = undefined;
    clearTimeout(this.timer);
    await client?.end();
  }

  private schedulePing(client: Client): void {
    if (client !== this.client) return;
    this.timer = setTimeout(() => {
      client.query("select 1").then(
        () => this.schedulePing(client),
        () => this.lose(client),
      );
    }, PING_EVERY_MS);
  }

  private lose(client: Client): void {
    if (client !== this.client) return;
    this.client = undefined;
    clearTimeout(this.timer);
    client.connection.stream.destroy();
    log.warn("lost the database listener");
    this.subscriptions.announce("onLost");
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    if (this.closed) return;
    this.timer = setTimeout(() => {
      this.open().then(
        () => this.restored(),
        () => this.scheduleRetry(),
      );
    }, RETRY_AFTER_MS);
  }

  private restored(): void {
    if (this.closed) return;
    log.info("restored the database listener");
    this.subscriptions.announce("onRestored");
  }
}
