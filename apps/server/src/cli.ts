#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../package.json';
import { backUpTo, restoreFrom } from './commands/backup';
import { demo } from './commands/demo';
import { buildingAdd, resetCode } from './commands/operate';
import { serve } from './commands/serve';
import { readConfig, type Config } from './platform/config';
import { OperatorError, Refusal } from './platform/errors';

const webRoot = fileURLToPath(new URL('web', import.meta.url));
const config = (): Config => readConfig(process.env);

const program = new Command('concierge')
  .description('Runs Foyer, the concierge app for an apartment building.')
  .version(version)
  .addHelpText(
    'after',
    '\nSettings: PORT, HOST, DATA_DIR, DATABASE_URL, TRUST_PROXY, RATE_LIMIT_PER_MIN',
  );

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(config(), webRoot));

program
  .command('demo')
  .description('serve a sample building, from a data folder of its own')
  .action(() => demo(config(), webRoot));

program
  .command('building')
  .description('manage buildings')
  .command('add')
  .description("add a building, and print its admin's invite code")
  .requiredOption('--name <name>', "the building's name")
  .requiredOption('--timezone <zone>', 'a time zone like Australia/Sydney')
  .requiredOption('--admin-email <email>', "the first admin's e-mail address")
  .action((options) => buildingAdd(config(), options));

program
  .command('reset-code')
  .description('print a one-time reset code, or a fresh code for an unredeemed invite')
  .argument('<email>')
  .action((email) => resetCode(config(), email));

program
  .command('backup')
  .description('write everything, photos included, to one new file; safe while serving')
  .argument('<file>')
  .action((file) => backUpTo(config(), file));

program
  .command('restore')
  .description('fill an empty database, of either kind, from a backup')
  .argument('<file>')
  .action((file) => restoreFrom(config(), file));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
