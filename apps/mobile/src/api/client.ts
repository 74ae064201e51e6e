import type { SignedIn } from "@ips/shared/contracts/accounts";
import { RequestFailure, signedOut } from "./errors";
import type { SessionStore } from "./session-store";
import { timeoutMs } from "./timeouts";
import { type Exchange, exchange, readJson, type TransportOptions } from "./transport";

export interface HttpClientOptions extends TransportOptions {
  sessions: SessionStore;
  newKey: () => string;
}

export interface ReadOptions {
  /** Entries that are empty, null or undefined are left out. */
  query?: Record<string, string | number | boolean | null | undefined>;
  signal?: AbortSignal;
}

function withQuery(path: string, query: ReadOptions["query"] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null || value === "" ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
}

const isUnauthorised = (error: unknown): boolean =>
  error instanceof RequestFailure && error.status === 401 && error.code !== "not_the_api";

/** The app's one way to the API. It imports nothing of React Native, so it also runs in Node. */
export class HttpClient {
  private renewal: { rejected: string; done: Promise<void> } | null = null;
  /** The Idempotency-Key of each submission that has had no verdict yet. */
  private readonly unsettled = new Map<string, string>();

  constructor(private readonly options: HttpClientOptions) {
    options.sessions.subscribe(() => {
      if (!options.sessions.current) this.unsettled.clear();
    });
  }

  get<T>(path: string, { query, signal }: ReadOptions = {}): Promise<T> {
    return this.json({ method: "GET", path: withQuery(path, query), signal });
  }

  /** Sending the same body again after a lost reply reuses its key, so the server acts once. */
  async post<T>(path: string, body: object = {}): Promise<T> {
    const submission = path + JSON.stringify(body);
    const key = this.unsettled.get(submission) ?? this.options.newKey();
    this.unsettled.set(submission, key);
    try {
      const answer = await this.postWithKey<T>(path, body, key);
      this.unsettled.delete(submission);
      return answer;
    } catch (error) {
      if (error instanceof RequestFailure && !error.transient) this.unsettled.delete(submission);
      throw error;
    }
  }

  /** For a submission whose key its caller keeps, so that a retry is still one after the app restarts. */
  postWithKey<T>(path: string, body: object, key: string): Promise<T> {
    return this.json({ method: "POST", path, body, headers: { "Idempotency-Key": key } });
  }

  put<T>(path: string, body: object): Promise<T> {
    return this.json({ method: "PUT", path, body });
  }

  patch<T>(path: string, body: object): Promise<T> {
    return this.json({ method: "PATCH", path, body });
  }

  delete<T = void>(path: string): Promise<T> {
    return this.json({ method: "DELETE", path });
  }

  upload<T>(path: string, form: FormData): Promise<T> {
    return this.signedIn({ method: "POST", path, body: form, timeoutMs: timeoutMs.file, read: readJson<T> });
  }

  download(path: string, signal?: AbortSignal): Promise<{ bytes: Uint8Array<ArrayBuffer>; type: string }> {
    return this.signedIn({
      method: "GET",
      path,
      signal,
      timeoutMs: timeoutMs.file,
      read: async (response) => ({
        bytes: new Uint8Array(await response.arrayBuffer()),
        type: response.headers.get("Content-Type") ?? "application/octet-stream",
      }),
    });
  }

  /** Resolves once the headers have come. The body stays open until `signal` aborts. */
  openStream(path: string, signal: AbortSignal): Promise<Response> {
    const headers = { Accept: "text/event-stream" };
    const read = async (response: Response): Promise<Response> => response;
    return this.signedIn({ method: "GET", path, headers, signal, timeoutMs: timeoutMs.call, read });
  }

  /** For the calls that come before or after a session. */
  postAnonymously<T>(path: string, body: object): Promise<T> {
    return exchange(this.options, {
      method: "POST",
      path,
      body,
      timeoutMs: timeoutMs.call,
      read: readJson<T>,
    });
  }

  /** An access token newer than `rejected`. However many callers and tabs ask at once, one refresh is made. */
  async freshToken(rejected: string): Promise<string> {
    const { sessions } = this.options;
    const generation = sessions.generation;
    if (this.renewal?.rejected !== rejected) {
      const done = sessions.storage
        .exclusively(() => this.renew(rejected))
        .finally(() => {
          if (this.renewal?.done === done) this.renewal = null;
        });
      this.renewal = { rejected, done };
    }
    await this.renewal.done;
    return this.sessionOf(generation).accessToken;
  }

  private async renew(rejected: string): Promise<void> {
    const { sessions } = this.options;
    await sessions.load();
    const { current, generation } = sessions;
    if (current?.accessToken !== rejected) return;
    const { refreshToken } = current;
    const renewed = await this.postAnonymously<SignedIn>("/auth/refresh", { refreshToken }).catch(
      (error: unknown) => {
        if (isUnauthorised(error)) return null;
        throw error;
      },
    );
    if (generation === sessions.generation) await sessions.save(renewed);
  }

  private sessionOf(generation: number): SignedIn {
    const { sessions } = this.options;
    if (!sessions.current || generation !== sessions.generation) throw signedOut();
    return sessions.current;
  }

  private json<T>(request: Omit<Exchange<T>, "timeoutMs" | "read">): Promise<T> {
    return this.signedIn({ ...request, timeoutMs: timeoutMs.call, read: readJson<T> });
  }

  private async signedIn<T>(request: Exchange<T>): Promise<T> {
    const generation = this.options.sessions.generation;
    const send = (token: string): Promise<T> =>
      exchange(this.options, {
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${token}` },
      })
        // Whatever comes after a sign-out is dropped.
        .finally(() => this.sessionOf(generation));
    const { accessToken } = this.sessionOf(generation);
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isUnauthorised(error) || generation !== this.options.sessions.generation) throw error;
      return send(await this.freshToken(accessToken));
    }
  }
}
