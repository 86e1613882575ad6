import type { Page } from '@foyer/domain';
import { sql } from 'kysely';
import {
  byNumber,
  byText,
  descending,
  fetchPage,
  prepared,
  prepareInsert,
  type Db,
  type Row,
} from '../../platform/database';

export type Audience =
  { everyone: 'staff' | 'resident' } | { householdId: string } | { userId: string };
type Recipient = Pick<Row<'users'>, 'id' | 'prefs' | 'pushToken'>;

const UNREAD_COUNT_CAP = 999;

const recipients = (db: Db) =>
  db.selectFrom('users').select(['id', 'prefs', 'pushToken']).where('active', '=', 1);

const selectByRole = prepared(
  (db, { buildingId, role }: Pick<Row<'users'>, 'buildingId' | 'role'>) =>
    recipients(db).where('buildingId', '=', buildingId).where('role', '=', role),
);

export function selectRecipients(
  db: Db,
  buildingId: string,
  audience: Audience,
): Promise<Recipient[]> {
  if ('everyone' in audience) return selectByRole(db, { buildingId, role: audience.everyone });
  if ('userId' in audience) return recipients(db).where('id', '=', audience.userId).execute();
  return recipients(db).where('householdId', '=', audience.householdId).execute();
}

export const insertNotification = prepareInsert('notifications');

export const selectInbox = (
  db: Db,
  userId: string,
  cursor?: string,
): Promise<Page<Row<'notifications'>>> =>
  fetchPage(
    db.selectFrom('notifications').selectAll().where('userId', '=', userId),
    descending(byNumber('at'), byText('id')),
    cursor,
  );

/** Capped, so that an Inbox which is never read costs no more as it grows. */
export const countUnread = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom(
      db
        .selectFrom('notifications')
        .select('userId')
        .where('userId', '=', userId)
        .where('readAt', 'is', null)
        .limit(UNREAD_COUNT_CAP)
        .as('unread'),
    )
    .select(sql<number>`count(*)`.as('count')),
);

export const selectOwn = (
  db: Db,
  userId: string,
  id: string,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('notifications')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();

export async function updateReadAt(
  db: Db,
  matching: { userId: string; id?: string; recordId?: string },
  readAt: number,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ readAt })
    .where((eb) => eb.and(matching))
    .where('readAt', 'is', null)
    .execute();
}

export async function deleteAbout(db: Db, recordId: string): Promise<void> {
  await db.deleteFrom('notifications').where('recordId', '=', recordId).execute();
}
