import type { Page } from '@foyer/domain';
import { sql } from 'kysely';
import { ascending, byText, contains, fetchPage, type Db, type Row } from '../../platform/database';

export type ApartmentRow = Row<'apartments'> & { openInvites: number };

const apartmentsIn = (db: Db, buildingId: string, now: number) =>
  db
    .selectFrom('apartments')
    .selectAll()
    .select(
      sql<number>`(select count(*) from invites where "apartmentId" = apartments.id
      and "usedAt" is null and "resetsUserId" is null and "expiresAt" > ${now})`.as('openInvites'),
    )
    .where('buildingId', '=', buildingId);

export const selectApartment = (
  db: Db,
  buildingId: string,
  id: string,
  now: number,
): Promise<ApartmentRow | undefined> =>
  apartmentsIn(db, buildingId, now).where('id', '=', id).executeTakeFirst();

export const selectByUnitKey = (
  db: Db,
  buildingId: string,
  unitKey: string,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('apartments')
    .select('id')
    .where('buildingId', '=', buildingId)
    .where('unitKey', '=', unitKey)
    .executeTakeFirst();

export const selectApartments = (
  db: Db,
  buildingId: string,
  { q, cursor }: { q?: string; cursor?: string },
  now: number,
): Promise<Page<ApartmentRow>> =>
  fetchPage(
    apartmentsIn(db, buildingId, now).$if(Boolean(q), (query) =>
      query.where(sql<boolean>`(${contains('apartments.searchText', q!)} or exists (
      select 1 from users
      where "apartmentId" = apartments.id and active = 1 and ${contains('users.searchText', q!)}))`),
    ),
    ascending(byText('unitKey')),
    cursor,
  );

export const selectResidents = async (
  db: Db,
  apartmentIds: string[],
): Promise<Pick<Row<'users'>, 'id' | 'name' | 'apartmentId'>[]> =>
  apartmentIds.length === 0
    ? []
    : db
        .selectFrom('users')
        .select(['id', 'name', 'apartmentId'])
        .where('apartmentId', 'in', apartmentIds)
        .where('active', '=', 1)
        .orderBy('id')
        .execute();

export async function insertApartment(db: Db, apartment: Row<'apartments'>): Promise<void> {
  await db.insertInto('apartments').values(apartment).execute();
}

export async function updateApartment(
  db: Db,
  id: string,
  changes: Partial<Row<'apartments'>>,
): Promise<void> {
  await db.updateTable('apartments').set(changes).where('id', '=', id).execute();
}

export const selectHousehold = (db: Db, apartmentId: string): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('households')
    .select('id')
    .where('apartmentId', '=', apartmentId)
    .where('movedOutAt', 'is', null)
    .executeTakeFirst();

export async function insertHousehold(db: Db, id: string, apartmentId: string): Promise<void> {
  await db.insertInto('households').values({ id, apartmentId, movedOutAt: null }).execute();
}

export async function endHousehold(db: Db, id: string, movedOutAt: number): Promise<void> {
  await db.updateTable('households').set({ movedOutAt }).where('id', '=', id).execute();
}

export const selectMembersOf = (db: Db, householdId: string): Promise<{ id: string }[]> =>
  db.selectFrom('users').select('id').where('householdId', '=', householdId).execute();
