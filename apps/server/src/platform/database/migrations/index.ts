import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { OperatorError } from '../../errors';
import type { Tables } from '../tables';
import * as accounts from './001-accounts';
import * as catalogue from './002-catalogue';
import * as requests from './003-requests';
import * as community from './004-community';

// Listed by hand, because the server ships as one bundled file.
const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-catalogue': catalogue,
  '003-requests': requests,
  '004-community': community,
};

export const latestMigration = Object.keys(migrations).at(-1)!;

async function appliedMigrations(db: Kysely<Tables>): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

export const isInitialised = async (db: Kysely<Tables>): Promise<boolean> =>
  (await appliedMigrations(db)).length > 0;

/** Only ever goes forward. Returns the last migration that the database then has. */
export async function migrate(db: Kysely<Tables>, upTo = latestMigration): Promise<string> {
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !(name in migrations))) {
    throw new OperatorError(
      'This database was written by a newer version. Upgrade the server to use it.',
    );
  }
  if (applied.includes(upTo)) return applied.sort().at(-1)!;

  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateTo(upTo);
  if (error) throw error;
  return upTo;
}
