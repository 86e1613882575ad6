import { main } from './lib/run.js';
import { build } from './lib/targets.js';

await main(() => build(process.argv.slice(2)));
