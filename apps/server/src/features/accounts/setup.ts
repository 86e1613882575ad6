import type { Session, SetupInput, SetupState } from '@foyer/domain';
import { transact, type Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { newId, newToken, sha256 } from '../../platform/ids';
import { anyBuildingExists, createBuilding } from '../building';
import { deleteSetupTokens, insertSetupToken } from './code-queries';
import { issueInvite } from './codes';
import { hashPassword } from './passwords';
import { startSession } from './sessions';
import { createUser } from './users';

const admin = { role: 'staff', isAdmin: 1, apartmentId: null, householdId: null } as const;

/** Null once there is a building. Each process issues its own, and the first used ends them all. */
export async function issueSetupToken({ db }: Context): Promise<string | null> {
  if (await anyBuildingExists(db)) return null;
  const token = newToken();
  await insertSetupToken(db, sha256(token));
  return token;
}

export async function getSetupState({ db }: Context): Promise<SetupState> {
  const needed = !(await anyBuildingExists(db));
  return { needed, timezones: needed ? [...Intl.supportedValuesOf('timeZone'), 'UTC'] : [] };
}

export const setUp = (
  context: Context,
  { token, buildingName, timezone, name, email, password }: SetupInput,
): Promise<Session> =>
  transact(context, async (tx) => {
    const issued = await deleteSetupTokens(tx.db);
    const genuine = issued.some(({ tokenHash }) => tokenHash === sha256(token));
    if (!genuine || (await anyBuildingExists(tx.db))) throw new Refusal('setup_closed');

    const { id: buildingId } = await createBuilding(tx, buildingName, timezone);
    const passwordHash = await hashPassword(password);
    return startSession(
      tx,
      await createUser(tx, { ...admin, buildingId, name, email, passwordHash }),
    );
  });

/** Returns the invite code of its first admin. */
export const addBuilding = (
  context: Context,
  { name, timezone, adminEmail }: { name: string; timezone: string; adminEmail: string },
): Promise<string> =>
  transact(context, async (tx) => {
    const { id: buildingId } = await createBuilding(tx, name, timezone);
    return issueInvite(tx, newId(), { ...admin, buildingId, email: adminEmail });
  });
