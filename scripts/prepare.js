// npm runs `prepare` after every install in a checkout, and also when it installs this package from
// a git URL. Only the second needs a build, and only then was npm started outside this folder.

import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { main, root } from './lib/run.js';
import { build } from './lib/targets.js';

const startedIn = realpathSync(process.env.INIT_CWD ?? root);
if (!`${startedIn}${sep}`.startsWith(`${root}${sep}`)) await main(build);
