import { backUp, restore } from '../platform/backup';
import type { Config } from '../platform/config';

export async function backUpTo(config: Config, file: string): Promise<void> {
  console.log(`Backed up ${await backUp(config, file)} rows to ${file}.`);
}

export async function restoreFrom(config: Config, file: string): Promise<void> {
  console.log(`Restored ${await restore(config, file)} rows from ${file}.`);
}
