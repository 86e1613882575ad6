import { foldForSearch, type Account, type Preferences, type User } from '@foyer/domain';
import type { Context } from '../../platform/context';
import { unlessDuplicate, type Row } from '../../platform/database';
import { refusalAt } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { rooms } from '../../platform/live';
import { presentBuilding, selectBuilding } from '../building';
import { deleteResetCodes } from './code-queries';
import {
  deleteSessionsOf,
  insertUser,
  selectUser,
  selectUserByEmail,
  updateUsers,
  type UserRow,
} from './user-queries';

type NewUser = Pick<
  Row<'users'>,
  | 'buildingId'
  | 'apartmentId'
  | 'householdId'
  | 'role'
  | 'isAdmin'
  | 'name'
  | 'email'
  | 'passwordHash'
>;

const everyAlert: Preferences = { requests: true, community: true, announcements: true };

const emailInUse = () => refusalAt('email', 'email_in_use');

export const nameColumns = (name: string): Pick<Row<'users'>, 'name' | 'searchText'> => ({
  name,
  searchText: foldForSearch(name),
});

const presentUser = (user: UserRow): User => ({
  id: user.id,
  buildingId: user.buildingId,
  apartmentId: user.apartmentId,
  unitLabel: user.unitLabel,
  settlementDate: user.settlementDate,
  role: user.role,
  isAdmin: Boolean(user.isAdmin),
  name: user.name,
  email: user.email,
  phone: user.phone,
  active: Boolean(user.active),
  prefs: JSON.parse(user.prefs),
  pushToken: user.pushToken,
});

export async function getAccount({ db, now }: Context, userId: string): Promise<Account> {
  const user = await selectUser(db, userId);
  return {
    user: presentUser(user),
    building: presentBuilding(await selectBuilding(db, user.buildingId), now()),
  };
}

export async function createUser({ db, now }: Context, user: NewUser): Promise<string> {
  const id = newId();
  await unlessDuplicate(
    insertUser(db, {
      ...user,
      ...nameColumns(user.name),
      id,
      phone: null,
      active: 1,
      prefs: JSON.stringify(everyAlert),
      pushToken: null,
      createdAt: now(),
    }),
    emailInUse,
  );
  return id;
}

export async function requireEmailFree({ db }: Context, email: string): Promise<void> {
  if ((await selectUserByEmail(db, email))?.active) throw emailInUse();
}

/** Their sessions stay, so that their next call is told why it is refused. */
export async function deactivateUsers({ db, live }: Context, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await updateUsers(db, ids, { active: 0, pushToken: null });
  await deleteResetCodes(db, ids);
  live.disconnect(ids.map(rooms.user));
}

export async function reactivateUser({ db }: Context, id: string): Promise<void> {
  await deleteSessionsOf(db, id);
  await unlessDuplicate(updateUsers(db, [id], { active: 1 }), emailInUse);
}
