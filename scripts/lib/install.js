import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { npm, readJson, root, run, step } from './run.js';

/** @typedef {Record<string, { version?: string, optional?: boolean }>} LockedPackages */

// npm writes its record of node_modules last, so an interrupted install counts as none.
function matchesLockFile() {
  const record = join(root, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;

  /** @type {LockedPackages} */
  const installed = readJson(record).packages;
  /** @type {LockedPackages} */
  const wanted = readJson(join(root, 'package-lock.json')).packages;
  return Object.entries(wanted).every(([path, { version, optional }]) =>
    path in installed ? installed[path]?.version === version : optional || path === '',
  );
}

export async function ensureInstalled() {
  if (matchesLockFile()) return;
  // The flags overrule settings inherited from NODE_ENV, or from a global install of this package.
  const flags = ['--include=dev', '--global=false', '--no-audit', '--no-fund', '--loglevel=error'];
  await step('Installing dependencies (a few minutes where SQLite has to be compiled)', () =>
    run([...npm, 'ci', ...flags]),
  );
}
