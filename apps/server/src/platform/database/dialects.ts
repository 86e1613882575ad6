// Everything that differs between SQLite and PostgreSQL.
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  PostgresAdapter,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type Kysely,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import pg from 'pg';

const CACHED_STATEMENTS = 1000;
const CONNECT_TIMEOUT_MS = 10_000;

/** Takes the write lock at once, so a transaction waits for another process and never fails midway. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Builds rows from arrays here, which is quicker than the driver building them in native code. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown): object => {
    const row: Record<string, unknown> = { ...blank };
    for (let index = 0; index < names.length; index++)
      row[names[index]!] = (values as unknown[])[index];
    return row;
  };
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    get inTransaction() {
      return file.inTransaction;
    },
    close: () => file.close(),
    prepare(source) {
      let statement = statements.get(source);
      if (!statement) {
        if (statements.size >= CACHED_STATEMENTS) statements.clear();
        statements.set(source, (statement = withQuickRows(file.prepare(source))));
      }
      return statement;
    },
  };
}

export function sqliteDialect(path: string): Dialect {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  // The default for WAL can lose acknowledged writes in a power cut.
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  const config = { database: reusingStatements(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new AtomicMigrationsAdapter(),
  });
}

export function postgresPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });

  // Unheard, a dropped connection ends the process. The query that needed it fails on its own.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

export const isPostgres = <Schema>(db: Kysely<Schema>): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** Reads the database as it was at one moment. Unlike a transaction here, it blocks no writer. */
export const inSnapshot = <Schema, Result>(
  db: Kysely<Schema>,
  read: (snapshot: Kysely<Schema>) => Promise<Result>,
): Promise<Result> =>
  db.connection().execute(async (connection) => {
    const begin = isPostgres(db) ? 'begin isolation level repeatable read' : 'begin deferred';
    await connection.executeQuery(CompiledQuery.raw(begin));
    try {
      return await read(connection);
    } finally {
      await connection.executeQuery(CompiledQuery.raw('rollback'));
    }
  });

const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

export const isUniqueViolation = (error: unknown): boolean =>
  /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(codeOf(error));

/** Whether the database is down, restarting or busy, so that the same call may succeed shortly. */
export const isUnavailable = (error: unknown): boolean =>
  /^(08...|57P0.|53300|40P01|SQLITE_BUSY|ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT)$/.test(
    codeOf(error),
  ) ||
  // The pg driver gives these no code.
  (error instanceof Error &&
    /Connection terminated|connection error|trying to connect/.test(error.message));
