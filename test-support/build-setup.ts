import { build } from '../scripts/lib/targets.js';

export default (): Promise<void> => build(['server']);
