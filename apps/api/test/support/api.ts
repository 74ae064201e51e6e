import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { afterAll, beforeAll } from "vitest";
import { AccountsService } from "../../src/accounts/accounts.service";
import { toProfile } from "../../src/accounts/profile";
import { Database } from "../../src/adapters/database/database";
import { AccessTokens } from "../../src/auth/access-tokens";
import { Sessions } from "../../src/auth/sessions";
import { readSettings } from "../../src/config/settings";
import { type RunningServer, startServer } from "../../src/server";
import { freshDatabase, memoryStore, onPostgres } from "./stores";
import { TestClock } from "./test-clock";

export const PASSWORD = "a sample password";

const ROOMY = { PORT: "0", LOG_LEVEL: "error", CALLS_PER_MINUTE: "1000000", SIGNUPS_PER_HOUR: "1000000" };

export function callsTo(api: { url: string }, token?: () => string) {
  const call = (method) => (path: string, body?: object | string) => {
    const request = supertest(api.url)[method](path);
    if (token) request.auth(token(), { type: "bearer" });
    return body === undefined ? request : request.send(body);
  };
  return {
    get: call("get"),
    post: call("post"),
    put: call("put"),
    patch: call("patch"),
    delete: call("delete"),
  };
}

export type TestUser = Awaited<ReturnType<TestApi["customer"]>>;

/** The real app on a loopback port, over a store of its own. */
export class TestApi {
  clock = new TestClock();
  anyone = callsTo(this);
  databaseUrl?: string;
  private store;
  private server?: RunningServer;
  private cleanUps: (() => Promise<unknown>)[] = [];

  constructor(
    private environment: Record<string, string> = {},
    private overrides = {},
  ) {}

  get url() {
    return this.server!.url;
  }

  get app() {
    return this.server!.app;
  }

  get database() {
    return this.app.get(Database);
  }

  async start() {
    if (onPostgres) {
      const { url, drop } = await freshDatabase();
      this.databaseUrl = url;
      this.cleanUps.push(drop);
    } else {
      this.store = await memoryStore();
      this.cleanUps.push(() => this.store.close());
    }
    return this.serve();
  }

  /** Another server on the same store and clock, as a second process would be. It stops with this one. */
  async another(environment: Record<string, string> = {}) {
    const other = new TestApi({ ...this.environment, ...environment }, this.overrides);
    Object.assign(other, { clock: this.clock, store: this.store, databaseUrl: this.databaseUrl });
    this.cleanUps.unshift(() => other.stop());
    return other.serve();
  }

  /** Loses everything held in memory. Users made earlier follow the server to its new port. */
  async restart() {
    await this.server!.stop();
    await this.serve();
  }

  async stop() {
    await this.server?.stop();
    this.server = undefined;
    for (const cleanUp of this.cleanUps.splice(0)) await cleanUp();
  }

  customer(details = {}) {
    return this.signedIn({ role: "customer", name: "Sample Sender", postcode: "LE1 5WW", ...details });
  }

  staff(details = {}) {
    return this.signedIn({ role: "staff", name: "Sample Staff", ...details });
  }

  agent(details = {}) {
    return this.signedIn({ role: "agent", name: "Sample Agent", ...details });
  }

  private async serve() {
    const settings = readSettings({ ...ROOMY, DATABASE_URL: this.databaseUrl, ...this.environment });
    this.server = await startServer(settings, { clock: this.clock, store: this.store, ...this.overrides });
    return this;
  }

  private async signedIn(details) {
    const account = { email: `${randomUUID()}@example.com`, phone: "+447400123456", password: PASSWORD };
    const user = await this.app.get(AccountsService).add({ ...account, ...details });
    const { refreshToken, accessToken } = await this.database.transaction((tx) =>
      this.app.get(Sessions).open(tx, user),
    );
    const actor = this.app.get(AccessTokens).read(accessToken)!;
    // Made for each call, so that moving the clock never signs a test out.
    const token = () => this.app.get(AccessTokens).issue(actor);
    return {
      ...toProfile(user),
      actor,
      refreshToken,
      token,
      ...callsTo(this, token),
      on: (other: TestApi) => callsTo(other, token),
    };
  }
}

/** One server for the enclosing file or describe block. */
export function useApi(environment?: Record<string, string>, overrides?: object) {
  const api = new TestApi(environment, overrides);
  beforeAll(() => api.start());
  afterAll(() => api.stop());
  return api;
}
