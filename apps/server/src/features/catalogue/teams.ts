import type { Team, TeamInput } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { uniqueName, unlessNameInUse } from '../../platform/database';
import { found } from '../../platform/errors';
import { insertTeam, selectTeams, updateTeam } from './queries';

export const listTeams = ({ db }: Context, { building }: Actor): Promise<Team[]> =>
  selectTeams(db, building.id);

export const getTeam = async (context: Context, actor: Actor, id: string): Promise<Team> =>
  found((await listTeams(context, actor)).find((team) => team.id === id));

export const createTeam = (
  { db }: Context,
  { building }: Actor,
  id: string,
  { name, capacity }: TeamInput,
): Promise<void> =>
  unlessNameInUse(insertTeam(db, { id, buildingId: building.id, ...uniqueName(name), capacity }));

export async function changeTeam(
  context: Context,
  actor: Actor,
  id: string,
  patch: Partial<TeamInput>,
): Promise<Team> {
  const team = { ...(await getTeam(context, actor, id)), ...patch };
  await unlessNameInUse(
    updateTeam(context.db, id, { ...uniqueName(team.name), capacity: team.capacity }),
  );
  return team;
}
