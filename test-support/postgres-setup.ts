import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres.ts';

/** Gives this project's workers, and no other's, a PostgreSQL at `TEST_POSTGRES_URL`. */
export default async function setUpPostgres(project: TestProject): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: postgres.url };
  return postgres.remove;
}
