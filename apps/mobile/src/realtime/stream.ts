import type { ShipmentUpdate } from "@ips/shared/contracts/shipments";
import type { EventSourceMessage } from "eventsource-parser";
import {
  catchError,
  connect,
  defer,
  distinctUntilChanged,
  EMPTY,
  endWith,
  interval,
  map,
  merge,
  mergeMap,
  type Observable,
  repeat,
  switchMap,
  tap,
  timeout,
  timer,
} from "../rx";
import { type OpenStream, serverEvents } from "./connection";

/** After `ready` and at each `poll`, changes may have been missed. */
export type StreamSignal = { type: "ready" | "down" | "poll" } | { type: "update"; update: ShipmentUpdate };

export interface StreamOptions {
  open: OpenStream;
  random: () => number;
}

const readyWithinMs = 10_000;
/** Two of the server's heartbeats, and a margin. */
const longestSilenceMs = 35_000;
const pollEveryMs = 30_000;
/** However long an outage was, every client is back within ten seconds of its end. */
const pauseMs = { least: 200, firstSpread: 1_000, widestSpread: 6_000 };

function toSignals({ event, data }: EventSourceMessage): StreamSignal[] {
  if (event === "ready") return [{ type: "ready" }];
  return event === "shipment-updated" ? [{ type: "update", update: JSON.parse(data) }] : [];
}

function oneConnection(open: OpenStream): Observable<StreamSignal> {
  return serverEvents(open).pipe(
    timeout({ first: readyWithinMs, each: longestSilenceMs }),
    mergeMap(toSignals),
    catchError(() => EMPTY),
    endWith<StreamSignal, StreamSignal[]>({ type: "down" }),
  );
}

/** The pause is random, so that a restarted server is not met by all its clients at once. */
function reconnecting({ open, random }: StreamOptions): Observable<StreamSignal> {
  return defer(() => {
    let failures = 0;
    const pause = (): number =>
      pauseMs.least + random() * Math.min(pauseMs.widestSpread, pauseMs.firstSpread * 2 ** failures++);
    return oneConnection(open).pipe(
      tap(({ type }) => {
        if (type === "ready") failures = 0;
      }),
      repeat({ delay: () => timer(pause()) }),
    );
  });
}

function pollsWhileDown(signals: Observable<StreamSignal>): Observable<StreamSignal> {
  return signals.pipe(
    map(({ type }) => type === "down"),
    distinctUntilChanged(),
    switchMap((down) => (down ? interval(pollEveryMs) : EMPTY)),
    map(() => ({ type: "poll" })),
  );
}

/** The shipment stream. It never ends or fails: it reconnects, and asks for polls meanwhile. */
export function followShipments(options: StreamOptions): Observable<StreamSignal> {
  return reconnecting(options).pipe(connect((signals) => merge(signals, pollsWhileDown(signals))));
}
