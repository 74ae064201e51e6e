import { AsyncLocalStorage } from "node:async_hooks";
import { type SQL, sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { PgDialect } from "drizzle-orm/pg-core";
import { type PoolClient, type QueryConfig, type QueryResult, types } from "pg";
import { pooled } from "./connections";
import type { ChannelHandlers, Store } from "./store";

interface Connection {
  query(config: QueryConfig, values?: unknown[]): Promise<QueryResult>;
}

/** Runs queries: `database.orm`, or an open transaction. */
export type Executor = Omit<NodePgDatabase, "transaction"> & { $client: Connection };

export type Tx = Executor & {
  /** Runs once the outermost transaction has committed, and never after a rollback. */
  afterCommit(effect: () => void): void;
};

interface OpenTransaction {
  client: PoolClient;
  tx: Tx;
  effects: (() => void)[];
  finished: boolean;
}

const casing = "snake_case";
const dialect = new PgDialect({ casing });

// A day has no time zone, so it stays a string. Counts fit a number.
types.setTypeParser(types.builtins.DATE, (day) => day);
types.setTypeParser(types.builtins.INT8, Number);

function ormOver(connection: Connection): Executor {
  return drizzle({ client: connection as PoolClient, casing });
}

export class Database {
  /** Inside `transaction`, its queries and the statements prepared from it join that transaction. */
  readonly orm: Executor = ormOver({ query: (config, values) => this.query(config, values) });

  private readonly context = new AsyncLocalStorage<OpenTransaction>();
  private openTransactions = 0;

  constructor(private readonly store: Store) {}

  /** Commits when `work` resolves and rolls back when it throws. Inside another, it is a savepoint. */
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const outer = this.current();
    return outer ? this.nest(outer, work) : pooled(this.store.pool, (client) => this.begin(client, work));
  }

  /** Raw SQL. Days and numerics are strings, instants are Dates, counts are numbers; columns keep their SQL names. */
  async rows<T>(query: SQL, executor: Executor = this.orm): Promise<T[]> {
    const { sql: text, params } = dialect.sqlToQuery(query);
    return (await executor.$client.query({ text }, params)).rows;
  }

  /** Like `rows`, for a hot query with `$1` parameters that each connection parses only once. */
  prepare<T>(name: string, text: string): (...values: unknown[]) => Promise<T[]> {
    return async (...values) => (await this.query({ name, text }, values)).rows;
  }

  /** Inside a transaction, the message goes out on commit. A payload holds under 8,000 bytes. */
  async notify(channel: string, payload: string): Promise<void> {
    await this.rows(sql`select pg_notify(${channel}, ${payload})`);
  }

  listen(channel: string, handlers: ChannelHandlers): Promise<void> {
    return this.store.listen(channel, handlers);
  }

  private current(): OpenTransaction | undefined {
    const open = this.context.getStore();
    return open?.finished ? undefined : open;
  }

  private query(config: QueryConfig, values?: unknown[]): Promise<QueryResult> {
    const open = this.current();
    if (open) return open.client.query(config, values);
    return pooled(this.store.pool, (client) => client.query(config, values));
  }

  private async begin<T>(client: PoolClient, work: (tx: Tx) => Promise<T>): Promise<T> {
    const effects: (() => void)[] = [];
    const tx = Object.assign(ormOver(client), { afterCommit: (effect: () => void) => effects.push(effect) });
    const open = { client, tx, effects, finished: false };
    let result: T;
    this.openTransactions++;
    try {
      await client.query("begin");
      result = await this.context.run(open, work, tx);
      open.finished = true;
      const { command } = await client.query("commit");
      if (command !== "COMMIT") throw new Error("A transaction went on after a failed statement");
    } catch (error) {
      open.finished = true;
      await client.query("rollback");
      throw error;
    } finally {
      // While enabled, AsyncLocalStorage slows every promise in the process.
      if (--this.openTransactions === 0) this.context.disable();
    }
    for (const effect of effects) effect();
    return result;
  }

  private async nest<T>({ client, tx, effects }: OpenTransaction, work: (tx: Tx) => Promise<T>): Promise<T> {
    const earlierEffects = effects.length;
    await client.query("savepoint nested");
    try {
      const result = await work(tx);
      await client.query("release savepoint nested");
      return result;
    } catch (error) {
      effects.length = earlierEffects;
      await client.query("rollback to savepoint nested; release savepoint nested");
      throw error;
    }
  }
}
