import type { ServerResponse } from "node:http";

export function frame(event: string, json: string = "{}"): string {
  return `event: ${event}\ndata: ${json}\n\n`;
}

const HEARTBEAT = frame("heartbeat");

/** One client's server-sent events. A client that stops reading is cut off, and catches up when it returns. */
export class EventStream {
  private wasBehind = false;

  constructor(
    private readonly response: ServerResponse,
    private readonly mostUnsentBytes: number,
  ) {
    response
      .writeHead(200, { "Content-Type": "text/event-stream", "X-Accel-Buffering": "no" })
      .flushHeaders();
  }

  /** `frames` is ASCII, so its length is its size. */
  send(frames: string): void {
    const { socket, chunkedEncoding, writableEnded } = this.response;
    if (!socket || writableEnded) return;
    if (socket.writableLength > this.mostUnsentBytes) return this.cut();
    // One write with the chunk's framing in it: `response.write` makes four, which shows over 10,000 streams.
    socket.write(chunkedEncoding ? `${frames.length.toString(16)}\r\n${frames}\r\n` : frames, "latin1");
  }

  beat(): void {
    const behind = this.response.writableLength > 0;
    if (behind && this.wasBehind) return this.cut();
    this.wasBehind = behind;
    this.send(HEARTBEAT);
  }

  end(): void {
    if (this.response.writableLength > 0) this.cut();
    else this.response.end();
  }

  private cut(): void {
    this.response.destroy();
  }
}
