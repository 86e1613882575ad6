import { bundleServer } from './bundle.js';
import { exportPhoneBundles, exportWeb } from './expo.js';
import { ensureFresh } from './freshness.js';
import { ensureInstalled } from './install.js';
import { precompress } from './precompress.js';

/** @typedef {import('./freshness.js').Target} Target */

const appInputs = ['package-lock.json', 'packages', 'apps/mobile', 'scripts/lib/expo.js'];

/** @type {Record<string, Target>} */
const targets = {
  server: {
    title: 'Building the server',
    output: 'dist/cli.js',
    inputs: ['package-lock.json', 'packages', 'apps/server', 'scripts/lib/bundle.js'],
    make: bundleServer,
  },
  web: {
    title: 'Building the web app (a minute or two the first time)',
    output: 'dist/web',
    inputs: [...appInputs, 'scripts/lib/precompress.js'],
    async make(outputPath) {
      await exportWeb(outputPath);
      await precompress(outputPath);
    },
  },
  phone: {
    title: 'Building the iOS and Android bundles',
    output: 'dist/phone',
    inputs: appInputs,
    make: exportPhoneBundles,
  },
};

/**
 * Installs and builds whatever is missing or stale.
 * @param {string[]} [names] by default, what the `concierge` package holds
 */
export async function build(names = []) {
  await ensureInstalled();
  for (const name of names.length > 0 ? names : ['server', 'web']) {
    const target = targets[name];
    if (!target) throw new Error(`Build one of: ${Object.keys(targets).join(', ')}.`);
    await ensureFresh(target);
  }
}
