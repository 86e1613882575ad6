import { defineConfig, type TestUserConfig } from 'vitest/config';
import { postgresBinaries } from './test-support/postgres.ts';

const hasPostgres = postgresBinaries() !== null;
if (!hasPostgres) {
  const cause = "PostgreSQL's server programs were not found through pg_config";
  if (process.env.CI === 'true') throw new Error(`${cause}, and CI must not skip their tests.`);
  console.warn(`Skipped the PostgreSQL tests: ${cause}.`);
}

const postgresSetup = hasPostgres ? ['test-support/postgres-setup.ts'] : [];
const server = { include: ['apps/server/src/**/*.test.ts'] };

const projects: TestUserConfig[] = [
  { name: 'domain', include: ['packages/domain/**/*.test.ts'] },
  { name: 'sqlite', ...server },
  ...(hasPostgres ? [{ name: 'postgres', ...server, globalSetup: postgresSetup }] : []),
  {
    // The built command as real processes, killed, raced and fed bad input.
    name: 'survival',
    include: ['apps/server/survival/*.test.ts'],
    globalSetup: ['test-support/build-setup.ts', ...postgresSetup],
    testTimeout: 240_000,
  },
];

export default defineConfig({
  test: {
    projects: projects.map((project) => ({
      test: { testTimeout: 60_000, hookTimeout: 60_000, ...project },
    })),
  },
});
