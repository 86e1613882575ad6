import { ensureChromium } from './lib/chromium.js';
import { ensureInstalled } from './lib/install.js';
import { appFolder, main, npm, run, step, tool } from './lib/run.js';
import { build } from './lib/targets.js';

/** @param {string} script */
const npmRun = (script) => run([...npm, 'run', '--silent', script]);

await main(async () => {
  await ensureInstalled();
  await step('Checking the format', () => run([...tool('prettier'), '--check', '.']));
  await step('Linting', () => npmRun('lint'));
  await step('Checking types', () => npmRun('typecheck'));
  await step('Testing the domain and the server', () => run([...tool('vitest'), 'run']));
  await step('Testing the app as iOS and Android', () => run(tool('jest'), { cwd: appFolder }));
  await build();
  await ensureChromium();
  await step('Testing in the browser', () =>
    run([...tool('@playwright/test', 'playwright'), 'test']),
  );
});
