import { BuildingName, Email } from '@foyer/domain';
import * as z from 'zod';
import { addBuilding, issueRescueCode } from '../features/accounts';
import type { Config } from '../platform/config';
import type { Context } from '../platform/context';
import { openDatabase } from '../platform/database';
import { parseInput } from '../platform/errors';
import { noSockets } from '../platform/live';

const NewBuilding = z.object({ name: BuildingName, timezone: z.string(), adminEmail: Email });

async function withDatabase<Result>(
  config: Config,
  options: { mustExist: boolean },
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const { db } = await openDatabase(config, options);
  try {
    return await work({ db, now: Date.now, live: noSockets });
  } finally {
    await db.destroy();
  }
}

export async function buildingAdd(config: Config, options: unknown): Promise<void> {
  const building = parseInput(NewBuilding, options);
  const code = await withDatabase(config, { mustExist: false }, (context) =>
    addBuilding(context, building),
  );
  console.log(`Added ${building.name}. Give this invite code to ${building.adminEmail}:\n${code}`);
}

export async function resetCode(config: Config, address: string): Promise<void> {
  const { email } = parseInput(z.object({ email: Email }), { email: address });
  const code = await withDatabase(config, { mustExist: true }, (context) =>
    issueRescueCode(context, email),
  );
  console.log(`Give this one-time code to ${email}, to enter in place of an invite code:\n${code}`);
}
