import type { InboxPage, Notification, Preferences } from '@foyer/domain';
import { isoInstant, localTimeAt } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { mapPage, type Row } from '../../platform/database';
import { found } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { rooms } from '../../platform/live';
import {
  countUnread,
  deleteAbout,
  insertNotification,
  selectInbox,
  selectOwn,
  selectRecipients,
  updateReadAt,
  type Audience,
} from './queries';

type Notice = Pick<Row<'notifications'>, 'category' | 'title' | 'body' | 'recordType' | 'recordId'>;

const present = (row: Row<'notifications'>, zone: string): Notification => ({
  id: row.id,
  category: row.category,
  title: row.title,
  body: row.body,
  recordType: row.recordType,
  recordId: row.recordId,
  readAt: row.readAt === null ? null : isoInstant(row.readAt),
  at: isoInstant(row.at),
  atLocal: localTimeAt(zone, row.at),
});

/** Everything reaches the Inbox. A person's preferences decide only whether it is pushed. */
export async function notify(
  { db, now, live }: Context,
  building: Row<'buildings'>,
  audience: Audience,
  notice: Notice,
): Promise<void> {
  for (const user of await selectRecipients(db, building.id, audience)) {
    const row = { ...notice, id: newId(), userId: user.id, readAt: null, at: now() };
    await insertNotification(db, row);
    const push =
      user.pushToken !== null && (JSON.parse(user.prefs) as Preferences)[notice.category];
    live.emit([rooms.user(user.id)], 'notification:new', {
      ...present(row, building.timezone),
      push,
    });
  }
}

export async function listInbox(
  { db }: Context,
  actor: Actor,
  cursor?: string,
): Promise<InboxPage> {
  const page = await selectInbox(db, actor.id, cursor);
  const [unread] = await countUnread(db, { userId: actor.id });
  return {
    ...mapPage(page, (row) => present(row, actor.building.timezone)),
    unreadCount: unread!.count,
  };
}

export async function markRead({ db, now }: Context, actor: Actor, id: string): Promise<void> {
  found(await selectOwn(db, actor.id, id));
  await updateReadAt(db, { userId: actor.id, id }, now());
}

export const markAllRead = ({ db, now }: Context, actor: Actor): Promise<void> =>
  updateReadAt(db, { userId: actor.id }, now());

export const markReadAbout = (
  { db, now }: Context,
  actor: Actor,
  recordId: string,
): Promise<void> => updateReadAt(db, { userId: actor.id, recordId }, now());

export const retractNotices = ({ db }: Context, recordId: string): Promise<void> =>
  deleteAbout(db, recordId);
