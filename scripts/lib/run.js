import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';

export const root = join(import.meta.dirname, '..', '..');
export const appFolder = join(root, 'apps', 'mobile');

/** @typedef {import('node:child_process').SpawnOptions} SpawnOptions */

/**
 * Runs a program in the root folder, on this terminal, and rejects unless it succeeds.
 * @param {string[]} command
 * @param {SpawnOptions} [options]
 */
export async function run(command, options) {
  const [code, signal] = await once(launch(command, options), 'exit');
  if (code !== 0) {
    const shown = command.map((word) => basename(word)).join(' ');
    throw new Error(`\`${shown}\` ended with ${signal ?? `exit code ${code}`}.`);
  }
}

/**
 * @param {string[]} command
 * @param {SpawnOptions} [options]
 */
export const launch = ([program = '', ...args], options) =>
  spawn(program, args, { cwd: root, stdio: 'inherit', ...options });

/**
 * The command for an installed package's program. It goes through Node, so Windows needs no shell.
 * @param {string} packageName
 * @param {string} [program]
 */
export function tool(packageName, program = packageName) {
  const manifest = createRequire(join(appFolder, '_')).resolve(`${packageName}/package.json`);
  const { bin } = readJson(manifest);
  return [process.execPath, join(dirname(manifest), typeof bin === 'string' ? bin : bin[program])];
}

/** The npm that started this script. */
export const npm = process.env.npm_execpath
  ? [process.execPath, process.env.npm_execpath]
  : ['npm'];

/** @param {string} path */
export const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/**
 * Announces a piece of work and how long it took.
 * @param {string} title
 * @param {() => Promise<unknown>} work
 */
export async function step(title, work) {
  console.log(`\n▸ ${title}`);
  const began = performance.now();
  await work();
  console.log(`✓ Done in ${((performance.now() - began) / 1000).toFixed(1)} s`);
}

/**
 * Runs a script's body. The tools explain their own failures, so one line is added and no stack.
 * @param {() => Promise<unknown>} body
 */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    console.error(`✗ ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
