import type { Page } from '@foyer/domain';
import {
  byNumber,
  byText,
  descending,
  fetchPage,
  type Db,
  type Row,
} from '../../platform/database';

type AnnouncementRow = Row<'announcements'>;

const announcementsIn = (db: Db, buildingId: string) =>
  db.selectFrom('announcements').selectAll().where('buildingId', '=', buildingId);

export const selectAnnouncement = (
  db: Db,
  buildingId: string,
  id: string,
): Promise<AnnouncementRow | undefined> =>
  announcementsIn(db, buildingId).where('id', '=', id).executeTakeFirst();

export const selectAnnouncements = (
  db: Db,
  buildingId: string,
  cursor?: string,
): Promise<Page<AnnouncementRow>> =>
  fetchPage(
    announcementsIn(db, buildingId),
    descending(byNumber('pinned'), byNumber('publishedAt'), byText('id')),
    cursor,
  );

export async function insertAnnouncement(db: Db, announcement: AnnouncementRow): Promise<void> {
  await db.insertInto('announcements').values(announcement).execute();
}

export async function updatePinned(
  db: Db,
  id: string,
  pinned: AnnouncementRow['pinned'],
): Promise<void> {
  await db.updateTable('announcements').set({ pinned }).where('id', '=', id).execute();
}

export async function deleteAnnouncement(db: Db, id: string): Promise<void> {
  await db.deleteFrom('announcements').where('id', '=', id).execute();
}
