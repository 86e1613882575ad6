import type { Role } from '@foyer/domain';
import { prepared, type Db, type Row } from './database';
import { Refusal } from './errors';
import { sha256 } from './ids';

/** Whoever is making the call. Staff have no apartment or household. */
export interface Actor {
  id: string;
  sessionId: string;
  name: string;
  role: Role;
  isAdmin: boolean;
  apartmentId: string | null;
  householdId: string | null;
  building: Row<'buildings'>;
}

export interface Resident {
  id: string;
  apartmentId: string;
  householdId: string;
}

export function asResident({
  id,
  apartmentId,
  householdId,
}: Pick<Actor, keyof Resident>): Resident {
  if (!apartmentId || !householdId) throw new Refusal('forbidden');
  return { id, apartmentId, householdId };
}

const selectSession = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('buildings', 'buildings.id', 'users.buildingId')
    .selectAll('buildings')
    .select([
      'sessions.id as sessionId',
      'userId',
      'users.name as userName',
      'role',
      'isAdmin',
      'active',
      'apartmentId',
      'householdId',
    ])
    .where('tokenHash', '=', tokenHash),
);

/** Asks the database every time, so a deactivation in one process holds in all of them at once. */
export async function authenticate(db: Db, token: unknown): Promise<Actor> {
  const [session] =
    typeof token === 'string' ? await selectSession(db, { tokenHash: sha256(token) }) : [];
  if (!session) throw new Refusal('signed_out');

  const {
    sessionId,
    userId,
    userName,
    role,
    isAdmin,
    active,
    apartmentId,
    householdId,
    ...building
  } = session;
  if (!active) throw new Refusal('inactive');
  return {
    id: userId,
    sessionId,
    name: userName,
    role,
    isAdmin: Boolean(isAdmin),
    apartmentId,
    householdId,
    building,
  };
}
