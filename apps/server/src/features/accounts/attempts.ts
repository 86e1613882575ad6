import { MINUTE } from '@foyer/domain';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { sha256 } from '../../platform/ids';
import { addFailure, countFailures } from './attempt-queries';

const WINDOW = 15 * MINUTE;
const allowedFailures = { password: 10, code: 20 };

/** Runs a check of a secret, unless too many from this source have failed lately. */
export async function limitGuesses<Result>(
  { db, now }: Context,
  secret: keyof typeof allowedFailures,
  source: string[],
  check: () => Promise<Result>,
): Promise<Result> {
  const subject = sha256(JSON.stringify([secret, ...source]));
  const refuseIfSpent = (failures: number): void => {
    if (failures >= allowedFailures[secret]) throw new Refusal('rate_limited');
  };

  refuseIfSpent(await countFailures(db, subject, now()));
  // Either outcome asks again, so that guesses sent all at once learn nothing past the limit.
  const result = await check().catch(async (error: unknown) => {
    if (error instanceof Refusal)
      refuseIfSpent((await addFailure(db, subject, now(), now() + WINDOW)) - 1);
    throw error;
  });
  refuseIfSpent(await countFailures(db, subject, now()));
  return result;
}
