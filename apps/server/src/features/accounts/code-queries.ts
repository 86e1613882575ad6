import type { Db, Row } from '../../platform/database';

export type CodeRow = Row<'invites'> & { buildingName: string; unitLabel: string | null };

export const selectByCode = (db: Db, code: string): Promise<CodeRow | undefined> =>
  db
    .selectFrom('invites')
    .innerJoin('buildings', 'buildings.id', 'invites.buildingId')
    .leftJoin('apartments', 'apartments.id', 'invites.apartmentId')
    .selectAll('invites')
    .select(['buildings.name as buildingName', 'unitLabel'])
    .where('code', '=', code)
    .executeTakeFirst();

export async function insertCode(db: Db, invite: Row<'invites'>): Promise<void> {
  await db.insertInto('invites').values(invite).execute();
}

/** False if someone else spent or revoked it first. */
export async function spendCode(db: Db, code: string, usedAt: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('invites')
    .set({ usedAt })
    .where('code', '=', code)
    .where('usedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function replaceCode(
  db: Db,
  id: string,
  fresh: Pick<Row<'invites'>, 'code' | 'expiresAt'>,
): Promise<void> {
  await db
    .updateTable('invites')
    .set(fresh)
    .where('id', '=', id)
    .where('usedAt', 'is', null)
    .execute();
}

export const selectUnusedInviteFor = (db: Db, email: string): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('invites')
    .select('id')
    .where('email', '=', email)
    .where('usedAt', 'is', null)
    .where('resetsUserId', 'is', null)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

export async function deleteResetCodes(db: Db, userIds: string[]): Promise<void> {
  await db
    .deleteFrom('invites')
    .where('resetsUserId', 'in', userIds)
    .where('usedAt', 'is', null)
    .execute();
}

export async function insertSetupToken(db: Db, tokenHash: string): Promise<void> {
  await db.insertInto('setupTokens').values({ tokenHash }).execute();
}

export const deleteSetupTokens = (db: Db): Promise<Row<'setupTokens'>[]> =>
  db.deleteFrom('setupTokens').returningAll().execute();
