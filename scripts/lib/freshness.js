import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { root, step } from './run.js';

const notSource = /^(\..*|node_modules|dist|testing|expo-env\.d\.ts|.*\.test\.tsx?)$/;

/**
 * @param {string} path relative to the root
 * @returns {string[]}
 */
const sourceFiles = (path) =>
  statSync(join(root, path)).isDirectory()
    ? readdirSync(join(root, path))
        .filter((name) => !notSource.test(name))
        .sort()
        .flatMap((name) => sourceFiles(join(path, name)))
    : [path];

/** @param {string[]} inputs */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(sourceFiles)) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/**
 * @typedef {object} Target
 * @property {string} title
 * @property {string} output the file or folder that `make` writes, relative to the root
 * @property {string[]} inputs the files and folders whose contents decide the output
 * @property {(outputPath: string) => Promise<unknown>} make
 */

/** @param {Target} target */
export async function ensureFresh({ title, output, inputs, make }) {
  const outputPath = join(root, output);
  const stampPath = join(root, 'dist', '.stamps', basename(output));
  const stamp = fingerprint(inputs);
  const built = existsSync(outputPath) && existsSync(stampPath);
  if (built && readFileSync(stampPath, 'utf8') === stamp) return;

  rmSync(stampPath, { force: true });
  await step(title, () => make(outputPath));
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, stamp);
}
