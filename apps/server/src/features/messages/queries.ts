import type { Page, Role } from '@foyer/domain';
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

export type MessageRow = Row<'messages'> & Pick<Row<'users'>, 'name' | 'role'>;

const unreadColumn = { staff: 'unreadByStaff', resident: 'unreadByHousehold' } as const;

const messages = (db: Db) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('messages')
    .select(['name', 'role']);

export const insertMessage = prepareInsert('messages');

export const selectMessage = prepared((db, { id }: { id: string }) =>
  messages(db).where('messages.id', '=', id),
);

export const selectThread = (
  db: Db,
  requestId: string,
  cursor?: string,
): Promise<Page<MessageRow>> =>
  fetchPage(
    messages(db).where('requestId', '=', requestId),
    descending(byNumber('at'), byText('messages.id')),
    cursor,
  );

export async function addUnread(db: Db, requestId: string, reader: Role): Promise<void> {
  const column = unreadColumn[reader];
  await db
    .updateTable('requests')
    .set(column, (eb) => eb(column, '+', 1))
    .where('id', '=', requestId)
    .execute();
}

export async function clearUnread(db: Db, requestId: string, reader: Role): Promise<void> {
  const column = unreadColumn[reader];
  await db
    .updateTable('requests')
    .set(column, 0)
    .where('id', '=', requestId)
    .where(column, '>', 0)
    .execute();
}
