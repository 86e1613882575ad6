import type { Group, Member, Page } from '@foyer/domain';
import { sql } from 'kysely';
import type { Actor } from '../../platform/actor';
import { ascending, byText, fetchPage, type Db, type Row } from '../../platform/database';

export type GroupRow = Omit<Group, 'isMember'> & { ownMemberships: number };

const groupsFor = (db: Db, actor: Actor) =>
  db
    .selectFrom('groups')
    .select([
      'id',
      'name',
      'description',
      sql<number>`(select count(*) from "groupMembers" join users on users.id = "userId"
      where "groupId" = groups.id and active = 1)`.as('memberCount'),
      sql<number>`(select count(*) from "groupMembers"
      where "groupId" = groups.id and "userId" = ${actor.id})`.as('ownMemberships'),
    ])
    .where('buildingId', '=', actor.building.id);

export const selectGroup = (db: Db, actor: Actor, id: string): Promise<GroupRow | undefined> =>
  groupsFor(db, actor).where('id', '=', id).executeTakeFirst();

export const selectGroups = (db: Db, actor: Actor, cursor?: string): Promise<Page<GroupRow>> =>
  fetchPage(groupsFor(db, actor), ascending(byText('nameKey')), cursor);

export async function insertGroup(db: Db, group: Row<'groups'>): Promise<void> {
  await db.insertInto('groups').values(group).execute();
}

export async function updateGroup(
  db: Db,
  id: string,
  changes: Partial<Row<'groups'>>,
): Promise<void> {
  await db.updateTable('groups').set(changes).where('id', '=', id).execute();
}

export async function insertMember(db: Db, member: Row<'groupMembers'>): Promise<void> {
  await db
    .insertInto('groupMembers')
    .values(member)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteMember(db: Db, groupId: string, userId: string): Promise<void> {
  await db
    .deleteFrom('groupMembers')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
}

export const selectMembers = (db: Db, groupId: string, cursor?: string): Promise<Page<Member>> =>
  fetchPage(
    db
      .selectFrom('groupMembers')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('apartments', 'apartments.id', 'users.apartmentId')
      .select(['userId', 'name', 'unitLabel'])
      .where('groupId', '=', groupId)
      .where('active', '=', 1),
    ascending(byText('users.searchText'), byText('userId')),
    cursor,
  );
