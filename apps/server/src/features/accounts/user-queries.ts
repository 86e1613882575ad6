import type { Updateable } from 'kysely';
import type { Db, Row } from '../../platform/database';

export type UserRow = Row<'users'> &
  Pick<Row<'apartments'>, 'settlementDate'> & { unitLabel: string | null };

export const selectUser = (db: Db, id: string): Promise<UserRow> =>
  db
    .selectFrom('users')
    .leftJoin('apartments', 'apartments.id', 'users.apartmentId')
    .selectAll('users')
    .select(['unitLabel', 'settlementDate'])
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow();

/** The active account with this address, or else the newest inactive one. */
export const selectUserByEmail = (db: Db, email: string): Promise<Row<'users'> | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .orderBy('active', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();

export async function insertUser(db: Db, user: Row<'users'>): Promise<void> {
  await db.insertInto('users').values(user).execute();
}

export async function updateUsers(
  db: Db,
  ids: string[],
  changes: Updateable<Row<'users'>>,
): Promise<void> {
  await db.updateTable('users').set(changes).where('id', 'in', ids).execute();
}

export async function insertSession(db: Db, session: Row<'sessions'>): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export const deleteSessionsOf = (
  db: Db,
  userId: string,
  exceptId = '',
): Promise<{ id: string }[]> =>
  db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', exceptId)
    .returning('id')
    .execute();
