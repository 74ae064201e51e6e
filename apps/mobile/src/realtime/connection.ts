import { createParser, type EventSourceMessage } from "eventsource-parser";
import { Observable } from "../rx";

export type OpenStream = (signal: AbortSignal) => Promise<Response>;

async function readEvents(response: Response, onEvent: (event: EventSourceMessage) => void): Promise<void> {
  if (!response.body) return;
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent });
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** The events of one connection, which is open for as long as the subscription is. */
export function serverEvents(open: OpenStream): Observable<EventSourceMessage> {
  return new Observable((subscriber) => {
    const controller = new AbortController();
    open(controller.signal)
      .then((response) => readEvents(response, (event) => subscriber.next(event)))
      .then(
        () => subscriber.complete(),
        (error: unknown) => subscriber.error(error),
      );
    return () => controller.abort();
  });
}
