import type { Page } from '@foyer/domain';
import {
  byNumber,
  byText,
  descending,
  fetchPage,
  type Db,
  type Row,
} from '../../platform/database';

export type InviteRow = Row<'invites'> & { unitLabel: string | null };

const invitesIn = (db: Db, buildingId: string) =>
  db
    .selectFrom('invites')
    .leftJoin('apartments', 'apartments.id', 'apartmentId')
    .selectAll('invites')
    .select('unitLabel')
    .where('invites.buildingId', '=', buildingId)
    .where('resetsUserId', 'is', null);

export const selectInvite = (
  db: Db,
  buildingId: string,
  id: string,
): Promise<InviteRow | undefined> =>
  invitesIn(db, buildingId).where('invites.id', '=', id).executeTakeFirst();

export const selectUnusedInvites = (
  db: Db,
  buildingId: string,
  cursor?: string,
): Promise<Page<InviteRow>> =>
  fetchPage(
    invitesIn(db, buildingId).where('usedAt', 'is', null),
    descending(byNumber('createdAt'), byText('invites.id')),
    cursor,
  );

export async function deleteUnusedInvites(
  db: Db,
  matching: { id: string } | { householdId: string },
): Promise<void> {
  await db
    .deleteFrom('invites')
    .where((eb) => eb.and(matching))
    .where('usedAt', 'is', null)
    .execute();
}
