import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

interface RelayListeners {
  onError(error: unknown): void;
  /** The relay works again after an outage. Whatever other processes sent meanwhile is lost. */
  onGap(): void;
}

/** Passes socket events between the server processes that share a PostgreSQL database. */
export function relayThrough(
  pool: pg.Pool,
  { onError, onGap }: RelayListeners,
): ReturnType<typeof createAdapter> {
  let hasListened = false;

  // The adapter asks for a connection only to listen on it, and again whenever that one drops.
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // It never hands a dropped one back, so ten outages would empty the pool.
    client.once('end', () => client.release(true));
    // The first drain follows its LISTEN.
    if (hasListened) client.once('drain', onGap);
    hasListened = true;
    return client;
  }

  const watchedPool = { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
  return createAdapter(watchedPool, { errorHandler: onError });
}
