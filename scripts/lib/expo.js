import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { appFolder, root, run, tool } from './run.js';

/** Expo needs no account and no network for anything that we ask of it. */
export const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const exportFlags = { ...offline, NODE_ENV: 'production' };

/**
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} env
 */
const expoExport = (args, env) =>
  run([...tool('expo'), 'export', ...args], { cwd: appFolder, env: { ...env, ...exportFlags } });

/**
 * The web app talks to the origin that served it, so no `EXPO_PUBLIC_` setting may reach it. Metro
 * caches code with those settings already inlined, in the temporary folder: this export has its own.
 * @param {string} outputPath
 */
export function exportWeb(outputPath) {
  const cache = join(root, 'node_modules', '.cache', 'web-export');
  mkdirSync(cache, { recursive: true });
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_'),
  );
  return expoExport(['--platform', 'web', '--output-dir', outputPath], {
    ...Object.fromEntries(inherited),
    EXPO_NO_DOTENV: '1',
    TMPDIR: cache,
    TEMP: cache,
  });
}

/** @param {string} outputPath */
export function exportPhoneBundles(outputPath) {
  // Hermes ships no compiler for Linux on Arm.
  const noBytecode = process.platform === 'linux' && process.arch.startsWith('arm');
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  return expoExport(
    [...platforms, '--output-dir', outputPath, ...(noBytecode ? ['--no-bytecode'] : [])],
    process.env,
  );
}
