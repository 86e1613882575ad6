import type { Db } from './database';
import type { Live } from './live';

export type Clock = () => number;

/** All that a feature may touch beyond its arguments. */
export interface Context {
  db: Db;
  now: Clock;
  live: Live;
}

/**
 * Runs `work` in a transaction, or in the one already open. What it tells sockets is held back
 * until the commit, so nobody hears of a change that they can't yet read or that never happened.
 */
export async function transact<Result>(
  context: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return work(context);

  const afterCommit: (() => void)[] = [];
  const live: Live = {
    emit: (...event) => void afterCommit.push(() => context.live.emit(...event)),
    disconnect: (rooms) => void afterCommit.push(() => context.live.disconnect(rooms)),
  };
  const result = await context.db
    .transaction()
    .execute((db) => work({ db, now: context.now, live }));
  for (const send of afterCommit) send();
  return result;
}
