import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import { OperatorError } from '../errors';
import { postgresPool, sqliteDialect } from './dialects';
import { isInitialised, migrate } from './migrations';
import type { Tables } from './tables';

export { isUnavailable } from './dialects';
export * from './paging';
export * from './uniqueness';
export { contains, lockRow, prepared, prepareInsert } from './querying';
export { flag, type Row, type Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** Set on PostgreSQL, through which several server processes share their sockets' events. */
  pool?: pg.Pool;
}

/** PostgreSQL if there is a URL, else SQLite in the folder, else SQLite in memory. */
export interface DatabaseLocation {
  databaseUrl?: string;
  dataDir?: string;
}

export const sqlitePath = (dataDir: string): string => join(dataDir, 'foyer.sqlite');

function connect({ databaseUrl, dataDir }: DatabaseLocation): Database {
  if (databaseUrl) {
    const pool = postgresPool(databaseUrl);
    return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
  }
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return { db: new Kysely({ dialect: sqliteDialect(dataDir ? sqlitePath(dataDir) : ':memory:') }) };
}

/** Connects and brings the schema up to date. With `mustExist`, it never creates a database. */
export async function openDatabase(
  location: DatabaseLocation,
  { mustExist = false, upTo }: { mustExist?: boolean; upTo?: string } = {},
): Promise<Database> {
  const { databaseUrl, dataDir } = location;
  const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
  const missing = new OperatorError(`There is no database ${place}.`);
  if (mustExist && !databaseUrl && dataDir && !existsSync(sqlitePath(dataDir))) throw missing;

  let database: Database | undefined;
  try {
    database = connect(location);
    if (mustExist && !(await isInitialised(database.db))) throw missing;
    await migrate(database.db, upTo);
    return database;
  } catch (error) {
    await database?.db.destroy();
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Can't open the database ${place}: ${message || code}`);
  }
}
