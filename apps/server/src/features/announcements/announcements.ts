import type { Announcement, AnnouncementInput, Page } from '@foyer/domain';
import { isoInstant, localTimeAt } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { flag, mapPage, type Row } from '../../platform/database';
import { found } from '../../platform/errors';
import { excerptOf, notify, retractNotices } from '../notifications';
import { discardPhoto, publishPhoto } from '../photos';
import {
  deleteAnnouncement,
  insertAnnouncement,
  selectAnnouncement,
  selectAnnouncements,
  updatePinned,
} from './queries';

const present = (row: Row<'announcements'>, { building }: Actor): Announcement => ({
  id: row.id,
  title: row.title,
  body: row.body,
  photoId: row.photoId,
  imageUrl: row.photoId && `/api/photos/${row.photoId}`,
  pinned: Boolean(row.pinned),
  publishedAt: isoInstant(row.publishedAt),
  publishedLocal: localTimeAt(building.timezone, row.publishedAt),
});

export const getAnnouncement = async (
  { db }: Context,
  actor: Actor,
  id: string,
): Promise<Announcement> =>
  present(found(await selectAnnouncement(db, actor.building.id, id)), actor);

export const listAnnouncements = async (
  { db }: Context,
  actor: Actor,
  cursor?: string,
): Promise<Page<Announcement>> =>
  mapPage(await selectAnnouncements(db, actor.building.id, cursor), (row) => present(row, actor));

export async function publishAnnouncement(
  tx: Context,
  actor: Actor,
  id: string,
  { title, body, photoId = null, pinned = false }: AnnouncementInput,
): Promise<void> {
  if (photoId) await publishPhoto(tx, actor, photoId, 'photoId');
  await insertAnnouncement(tx.db, {
    id,
    buildingId: actor.building.id,
    title,
    body,
    photoId,
    pinned: flag(pinned),
    publishedAt: tx.now(),
  });
  await notify(
    tx,
    actor.building,
    { everyone: 'resident' },
    {
      category: 'announcements',
      recordType: 'announcement',
      recordId: id,
      title,
      body: excerptOf(body),
    },
  );
}

export async function pinAnnouncement(
  context: Context,
  actor: Actor,
  id: string,
  pinned: boolean,
): Promise<Announcement> {
  const announcement = await getAnnouncement(context, actor, id);
  await updatePinned(context.db, id, flag(pinned));
  return { ...announcement, pinned };
}

export const withdrawAnnouncement = (context: Context, actor: Actor, id: string): Promise<void> =>
  transact(context, async (tx) => {
    const { photoId } = await getAnnouncement(tx, actor, id);
    await deleteAnnouncement(tx.db, id);
    await retractNotices(tx, id);
    if (photoId) await discardPhoto(tx, photoId);
  });
