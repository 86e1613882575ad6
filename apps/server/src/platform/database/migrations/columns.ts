import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';

type Constrain = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
type Column = [type: 'text' | 'bigint' | 'bytea', constrain?: Constrain];

const notNull: Constrain = (column) => column.notNull();

export const primaryKey: Column = ['text', (column) => column.primaryKey().notNull()];
export const text: Column = ['text', notNull];
export const integer: Column = ['bigint', notNull];
export const bytes: Column = ['bytea', notNull];
export const optionalText: Column = ['text'];
export const optionalInteger: Column = ['bigint'];

export const optionalLink = (table: string): Column => [
  'text',
  (column) => column.references(`${table}.id`),
];
export const link = (table: string): Column => [
  'text',
  (column) => column.notNull().references(`${table}.id`),
];
export const partOf = (table: string): Column => [
  'text',
  (column) => column.notNull().references(`${table}.id`).onDelete('cascade'),
];

export const inBuilding = { id: primaryKey, buildingId: link('buildings') };

export async function createTable(
  db: Kysely<unknown>,
  name: string,
  columns: Record<string, Column>,
  keyColumns?: string[],
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, [type, constrain]] of Object.entries(columns)) {
    table = table.addColumn(column, type, constrain);
  }
  if (keyColumns) table = table.addPrimaryKeyConstraint(`${name}_key`, keyColumns);
  await table.execute();
}

/** `where` is SQL. A query uses such an index only if it repeats that condition literally. */
export async function createIndex(
  db: Kysely<unknown>,
  table: string,
  columns: string[],
  { unique = false, where }: { unique?: boolean; where?: string } = {},
): Promise<void> {
  let index = db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  if (unique) index = index.unique();
  if (where) index = index.where(sql.raw<boolean>(where));
  await index.execute();
}
