import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import pg from 'pg';
import { buildApp, type App } from '../app';
import { issueSetupToken } from '../features/accounts';
import type { Context } from '../platform/context';
import { openDatabase } from '../platform/database';
import { clientFor, type Client } from './client';

type Instant = string | number;

export interface TestServerOptions {
  /** The clock stands still at this instant. Without it, it runs with the real one until it is set. */
  now?: Instant;
  webRoot?: string;
  /** A database to share with another server. By default each has a fresh one. */
  databaseUrl?: string;
  rateLimitPerMin?: number;
}

export interface TestServer {
  url: string;
  databaseUrl?: string;
  clock: { now(): number; set(instant: Instant): void; advance(ms: number): void };
  /** Null if the database already had a building. */
  setupToken: string | null;
  /** Calls the API with no session. */
  anonymous: Client;
  context: Context;
  logs: string[];
  /** The same port and data. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

async function asSuperuser(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh PostgreSQL database where the test run has a server for it, and otherwise nothing. */
export async function freshPostgres(
  superuserUrl = process.env.TEST_POSTGRES_URL,
): Promise<string | undefined> {
  if (!superuserUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asSuperuser(superuserUrl, `create database ${name}`);
  return Object.assign(new URL(superuserUrl), { pathname: name }).href;
}

export const dropPostgres = (databaseUrl: string): Promise<void> =>
  asSuperuser(
    process.env.TEST_POSTGRES_URL!,
    `drop database ${new URL(databaseUrl).pathname.slice(1)} with (force)`,
  );

function settableClock(start?: Instant): TestServer['clock'] {
  let fixed = start === undefined ? undefined : new Date(start).getTime();
  const now = (): number => fixed ?? Date.now();
  return {
    now,
    set: (instant) => void (fixed = new Date(instant).getTime()),
    advance: (ms) => void (fixed = now() + ms),
  };
}

export async function startTestServer({
  now,
  webRoot,
  rateLimitPerMin = 100_000,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = options.databaseUrl ?? (await freshPostgres());
  const database = await openDatabase({ databaseUrl });
  const clock = settableClock(now);
  const logs: string[] = [];

  async function listen(port: number): Promise<App> {
    const app = await buildApp({
      database,
      now: clock.now,
      webRoot,
      rateLimitPerMin,
      verifyReplies: true,
      log: { write: (line) => logs.push(line) },
    });
    await app.http.listen({ host: '127.0.0.1', port });
    return app;
  }
  async function stop({ http }: App): Promise<void> {
    const dropping = setInterval(() => http.server.closeAllConnections(), 20);
    await http.close();
    clearInterval(dropping);
  }

  let app = await listen(0);
  const { port } = app.http.server.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    databaseUrl,
    clock,
    logs,
    setupToken: await issueSetupToken(app.context),
    anonymous: clientFor(url),
    get context() {
      return app.context;
    },
    async restart() {
      await stop(app);
      app = await listen(port);
    },
    async close() {
      await stop(app);
      await database.db.destroy();
      if (databaseUrl && !options.databaseUrl) await dropPostgres(databaseUrl);
    },
  };
}
