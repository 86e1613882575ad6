import type { Page, PeopleQuery } from '@foyer/domain';
import { sql } from 'kysely';
import {
  ascending,
  byText,
  contains,
  fetchPage,
  flag,
  type Db,
  type Row,
} from '../../platform/database';

export type PersonRow = Row<'users'> & { unitLabel: string | null; movedOutAt: number | null };

const peopleIn = (db: Db, buildingId: string) =>
  db
    .selectFrom('users')
    .leftJoin('apartments', 'apartments.id', 'users.apartmentId')
    .leftJoin('households', 'households.id', 'householdId')
    .selectAll('users')
    .select(['unitLabel', 'movedOutAt'])
    .where('users.buildingId', '=', buildingId);

export const selectPerson = (
  db: Db,
  buildingId: string,
  id: string,
): Promise<PersonRow | undefined> =>
  peopleIn(db, buildingId).where('users.id', '=', id).executeTakeFirst();

export function selectPeople(
  db: Db,
  buildingId: string,
  { q, role, state, cursor }: PeopleQuery,
): Promise<Page<PersonRow>> {
  let people = peopleIn(db, buildingId);
  if (role) people = people.where('role', '=', role);
  if (state) people = people.where('active', '=', flag(state === 'active'));
  if (q) {
    const matches = ['users.searchText', 'apartments.searchText', 'email'].map((column) =>
      contains(column, q),
    );
    people = people.where((eb) => eb.or(matches));
  }
  return fetchPage(people, ascending(byText('users.searchText'), byText('users.id')), cursor);
}

export async function countActiveAdmins(db: Db, buildingId: string): Promise<number> {
  const { count } = await db
    .selectFrom('users')
    .select(sql<number>`count(*)`.as('count'))
    .where('buildingId', '=', buildingId)
    .where('isAdmin', '=', 1)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow();
  return count;
}
