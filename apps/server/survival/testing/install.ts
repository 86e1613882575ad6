import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { concierge, serve } from '../../../../test-support/concierge';
import { freshPostgres } from '../../src/testing/server';

export const hasPostgres = Boolean(process.env.TEST_POSTGRES_URL);
export const databases = hasPostgres ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** An empty install that lasts as long as the test, as do the servers that it starts. */
export async function newInstall(database = 'SQLite', clusterUrl = process.env.TEST_POSTGRES_URL) {
  const folder = mkdtempSync(join(tmpdir(), 'foyer-survival-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const settings = {
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: database === 'PostgreSQL' ? await freshPostgres(clusterUrl) : '',
  };

  return {
    folder,
    settings,
    run: (args, overrides = {}) => concierge(args, { ...settings, ...overrides }),
    async serve() {
      const server = await serve(settings);
      onTestFinished(() => server.stop('SIGKILL'));
      return server;
    },
  };
}
