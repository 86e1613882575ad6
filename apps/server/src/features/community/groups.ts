import type { Group, GroupInput, Member, Page } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { mapPage, uniqueName, unlessNameInUse } from '../../platform/database';
import { found } from '../../platform/errors';
import {
  deleteMember,
  insertGroup,
  insertMember,
  selectGroup,
  selectGroups,
  selectMembers,
  updateGroup,
  type GroupRow,
} from './group-queries';

const present = ({ id, name, description, memberCount, ownMemberships }: GroupRow): Group => ({
  id,
  name,
  description,
  memberCount,
  isMember: ownMemberships > 0,
});

export const getGroup = async ({ db }: Context, actor: Actor, id: string): Promise<Group> =>
  present(found(await selectGroup(db, actor, id)));

export const listGroups = async (
  { db }: Context,
  actor: Actor,
  cursor?: string,
): Promise<Page<Group>> => mapPage(await selectGroups(db, actor, cursor), present);

export const createGroup = (
  { db }: Context,
  { building }: Actor,
  id: string,
  { name, description }: GroupInput,
): Promise<void> =>
  unlessNameInUse(
    insertGroup(db, { id, buildingId: building.id, ...uniqueName(name), description }),
  );

export async function changeGroup(
  context: Context,
  actor: Actor,
  id: string,
  patch: Partial<GroupInput>,
): Promise<Group> {
  const group = { ...(await getGroup(context, actor, id)), ...patch };
  await unlessNameInUse(
    updateGroup(context.db, id, { ...uniqueName(group.name), description: group.description }),
  );
  return group;
}

export async function joinGroup(context: Context, actor: Actor, id: string): Promise<Group> {
  await getGroup(context, actor, id);
  await insertMember(context.db, { groupId: id, userId: actor.id, joinedAt: context.now() });
  return getGroup(context, actor, id);
}

export async function leaveGroup(context: Context, actor: Actor, id: string): Promise<Group> {
  await deleteMember(context.db, id, actor.id);
  return getGroup(context, actor, id);
}

export async function listMembers(
  context: Context,
  actor: Actor,
  id: string,
  cursor?: string,
): Promise<Page<Member>> {
  await getGroup(context, actor, id);
  return mapPage(await selectMembers(context.db, id, cursor), ({ userId, name, unitLabel }) => ({
    userId,
    name,
    unitLabel,
  }));
}
