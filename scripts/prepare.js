// npm runs `prepare` after every install in a checkout, and also when it installs this package from
// a git URL. Only the second needs a build, and only then was npm started outside this folder.

import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { main, root } from './lib/run.js';
import { build } from './lib/targets.js';

const startedIn = realpathSync(process.env.INIT_CWD ?? root);
const startedOutside = !`${startedIn}${sep}`.startsWith(`${root}${sep}`);

await main(async () => {
  if (!startedOutside) return;
  // Otherwise npm links the command to a temporary clone, which it then deletes.
  if (process.env.npm_config_global === 'true' && process.env.npm_config_install_links !== 'true') {
    throw new Error('To install globally from git or a folder, add --install-links.');
  }
  await build();
});
