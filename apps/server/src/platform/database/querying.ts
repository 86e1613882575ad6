import { foldForSearch } from '@foyer/domain';
import { sql, type Compilable, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely';
import { isPostgres } from './dialects';
import type { Tables } from './tables';

type Db = Kysely<Tables>;
type Lockable =
  | 'buildings'
  | 'users'
  | 'apartments'
  | 'households'
  | 'categories'
  | 'services'
  | 'teams'
  | 'events';

/**
 * Makes other transactions that lock this row wait until this one ends. Lock the owner of a limit,
 * then check, then write. SQLite needs nothing: it runs one writing transaction at a time.
 */
export async function lockRow(db: Db, table: Lockable, id: string): Promise<void> {
  if (!isPostgres(db)) return;
  await db.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

/** Whether a column of folded text holds what someone typed. */
export function contains(column: string, typed: string): RawBuilder<boolean> {
  const literal = foldForSearch(typed).replace(/[!%_]/g, '!$&');
  return sql`${sql.ref(column)} like ${`%${literal}%`} escape '!'`;
}

class Placeholder {
  constructor(readonly name: string) {}
}
const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

/**
 * Builds a query's SQL once, for hot paths: building costs more than SQLite takes to run it.
 * `build` gets stand-ins for the values, so it may pass them to Kysely but not compute with them.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, values: Values) => Compilable<Result>,
): (db: Db, values: Values) => Promise<Result[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Result>>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) byDialect.set(adapter, (query = build(db, placeholders as Values).compile()));

    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}

/** `prepared` for inserting a whole row. It answers false if it skipped a duplicate. */
export function prepareInsert<Table extends keyof Tables>(
  table: Table,
  { skipDuplicate = false } = {},
): (db: Db, row: Tables[Table]) => Promise<boolean> {
  let columns: string[] = [];
  const run = prepared((db, values: Record<string, unknown>) => {
    const row = Object.fromEntries(columns.map((column) => [column, values[column]]));
    return db
      .insertInto(table)
      .values(row as never)
      .$if(skipDuplicate, (insert) => insert.onConflict((conflict) => conflict.doNothing()))
      .returning(sql`1`.as('inserted'));
  });
  return async (db, row) => {
    if (columns.length === 0) columns = Object.keys(row);
    return (await run(db, { ...row })).length > 0;
  };
}
