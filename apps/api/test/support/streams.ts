import { get } from "node:http";
import { createParser } from "eventsource-parser";
import { onTestFinished, vi } from "vitest";

/** Opens server-sent events and collects them. It closes with the test. */
export function openStream(url: string, token?: string) {
  return new Promise<Awaited<ReturnType<typeof follow>>>((resolve, reject) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const request = get(url, { headers, agent: false }, (response) => resolve(follow(response))).on(
      "error",
      reject,
    );
    onTestFinished(() => void request.destroy());
  });
}

async function follow(response) {
  const stream = {
    response,
    status: response.statusCode,
    text: "",
    ended: false,
    events: [] as { event?: string; data }[],
    updates: () => stream.events.filter(({ event }) => event === "shipment-updated").map(({ data }) => data),
    until: (holds: () => unknown) => vi.waitUntil(holds, { timeout: 10_000, interval: 10 }),
  };
  const parser = createParser({
    onEvent: ({ event, data }) => stream.events.push({ event, data: JSON.parse(data) }),
  });
  response.setEncoding("utf8");
  response.on("data", (text) => {
    stream.text += text;
    if (stream.status === 200) parser.feed(text);
  });
  response.on("error", () => {}).on("close", () => (stream.ended = true));
  await stream.until(() => stream.ended || stream.events.length > 0);
  return stream;
}
