import type { Page } from '@foyer/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { invalid } from '../errors';

export const PAGE_SIZE = 30;

const keyTypes = { number: z.int(), text: z.string().refine((value) => !value.includes('\0')) };

export interface SortKey {
  expression: RawBuilder<unknown>;
  type: keyof typeof keyTypes;
}

export const byNumber = (column: string): SortKey => ({
  expression: sql.ref(column),
  type: 'number',
});
export const byText = (column: string): SortKey => ({ expression: sql.ref(column), type: 'text' });

/** The keys together must be unique, so that a cursor names one place in the list. */
export interface Ordering {
  direction: 'asc' | 'desc';
  keys: SortKey[];
}
export const ascending = (...keys: SortKey[]): Ordering => ({ direction: 'asc', keys });
export const descending = (...keys: SortKey[]): Ordering => ({ direction: 'desc', keys });

function readCursor(cursor: string, keys: SortKey[]): unknown[] {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return keys.map(({ type }, index) => keyTypes[type].parse(values[index]));
  } catch {
    throw invalid('cursor', 'Use the nextCursor of an earlier page of this list');
  }
}

/** One page by keyset, which costs the same however deep it lies. */
export async function fetchPage<Schema, From extends keyof Schema, Result>(
  query: SelectQueryBuilder<Schema, From, Result>,
  { direction, keys }: Ordering,
  cursor: string | undefined,
): Promise<Page<Result>> {
  const expressions = keys.map(({ expression }) => expression);
  const aliases = keys.map((_, index) => `sortKey${index}`);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    query = query.where(
      sql<boolean>`(${sql.join(expressions)}) ${beyond} (${sql.join(readCursor(cursor, keys))})`,
    );
  }
  for (const expression of expressions) query = query.orderBy(expression, direction);

  const rows = (await query
    .select(expressions.map((expression, index) => expression.as(aliases[index]!)))
    .limit(PAGE_SIZE + 1)
    .execute()) as (Result & Record<string, unknown>)[];

  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const position = last && JSON.stringify(aliases.map((alias) => last[alias]));
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: position ? Buffer.from(position).toString('base64url') : null,
  };
}

export const mapPage = <From, To>(page: Page<From>, present: (row: From) => To): Page<To> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});

/** A list that is always short, in the shape that every list has. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
