import { sql } from 'kysely';
import type { Db } from '../../platform/database';

export async function countFailures(db: Db, subject: string, now: number): Promise<number> {
  const row = await db
    .selectFrom('failedAttempts')
    .select('failures')
    .where('subject', '=', subject)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row?.failures ?? 0;
}

/** Returns the count so far. `expiresAt` applies only if this failure is the first of its window. */
export async function addFailure(
  db: Db,
  subject: string,
  now: number,
  expiresAt: number,
): Promise<number> {
  await db.deleteFrom('failedAttempts').where('expiresAt', '<=', now).execute();
  const { failures } = await db
    .insertInto('failedAttempts')
    .values({ subject, failures: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet({ failures: sql`"failedAttempts".failures + 1` }),
    )
    .returning('failures')
    .executeTakeFirstOrThrow();
  return failures;
}
