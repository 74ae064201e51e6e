import { failureFrom, RequestFailure, timedOut, unreachable } from "./errors";

export interface TransportOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Told of each call that got no answer. */
  onSilence?: () => void;
}

export interface Exchange<T> {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal | undefined;
  /** Covers `read` too, so a reply that stalls halfway also times out. */
  timeoutMs: number;
  read: (response: Response) => Promise<T>;
}

export const readJson = async <T>(response: Response): Promise<T> =>
  response.status === 204 ? (undefined as T) : response.json();

/** One request and its reply. Every way of failing but the caller's own abort is a RequestFailure. */
export async function exchange<T>(transport: TransportOptions, request: Exchange<T>): Promise<T> {
  const { fetch, baseUrl, onSilence } = transport;
  const { method, body, signal } = request;
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs);
  signal?.addEventListener("abort", abort, { once: true });
  if (signal?.aborted) abort();
  const isJson = body !== undefined && !(body instanceof FormData);
  try {
    const response = await fetch(baseUrl + request.path, {
      method,
      headers: { ...(isJson && { "Content-Type": "application/json" }), ...request.headers },
      body: isJson ? JSON.stringify(body) : body,
      signal: controller.signal,
    });
    if (!response.ok) throw await failureFrom(response);
    return await request.read(response);
  } catch (error) {
    if (signal?.aborted) throw error;
    const answered = error instanceof RequestFailure;
    if (!answered || error.code === "not_the_api") onSilence?.();
    if (answered) throw error;
    throw controller.signal.aborted ? timedOut() : unreachable();
  } finally {
    clearTimeout(timer);
  }
}
