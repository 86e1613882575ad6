import { join } from 'node:path';
import { readJson, root } from './run.js';

// The bundled CommonJS packages expect these.
const commonJsGlobals = `
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/**
 * Bundles the `concierge` command. Only the root package's dependencies, which hold native code,
 * stay outside it, so they are all that an operator installs.
 * @param {string} outputPath
 */
export async function bundleServer(outputPath) {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/cli.ts'],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(readJson(join(root, 'package.json')).dependencies),
    banner: { js: commonJsGlobals },
    logLevel: 'warning',
  });
}
