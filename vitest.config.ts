import { defineConfig } from 'vitest/config';
import { postgresBinaries } from './test-support/postgres.ts';

const hasPostgres = postgresBinaries() !== null;
if (!hasPostgres) {
  const cause = "PostgreSQL's server programs were not found through pg_config";
  if (process.env.CI === 'true') throw new Error(`${cause}, and CI must not skip their tests.`);
  console.warn(`Skipped the PostgreSQL tests: ${cause}.`);
}

const patience = { testTimeout: 60_000, hookTimeout: 60_000 };
const server = { ...patience, include: ['apps/server/src/**/*.test.ts'] };
const onPostgres = { ...server, name: 'postgres', globalSetup: 'test-support/postgres-setup.ts' };

export default defineConfig({
  test: {
    projects: [
      { test: { ...patience, name: 'domain', include: ['packages/domain/**/*.test.ts'] } },
      { test: { ...server, name: 'sqlite' } },
      ...(hasPostgres ? [{ test: onPostgres }] : []),
    ],
  },
});
