import type { Account, PasswordChange, ProfilePatch } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { lockRow } from '../../platform/database';
import { invalid } from '../../platform/errors';
import { limitGuesses } from './attempts';
import { hashPassword, passwordMatches } from './passwords';
import { replacePassword } from './sessions';
import { selectUser, updateUsers } from './user-queries';
import { getAccount, nameColumns } from './users';

export const changeProfile = (
  context: Context,
  actor: Actor,
  patch: ProfilePatch,
): Promise<Account> =>
  transact(context, async (tx) => {
    await lockRow(tx.db, 'users', actor.id);
    const user = await selectUser(tx.db, actor.id);
    const { name, phone, pushToken } = { ...user, ...patch };
    await updateUsers(tx.db, [actor.id], {
      ...nameColumns(name),
      phone: phone || null,
      pushToken: pushToken || null,
      prefs: JSON.stringify({ ...JSON.parse(user.prefs), ...patch.prefs }),
    });
    return getAccount(tx, actor.id);
  });

export async function changePassword(
  context: Context,
  actor: Actor,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  await limitGuesses(context, 'password', [actor.id], async () => {
    const { passwordHash } = await selectUser(context.db, actor.id);
    if (!(await passwordMatches(passwordHash, currentPassword))) {
      throw invalid('currentPassword', "That isn't your current password");
    }
  });
  await replacePassword(context, actor.id, await hashPassword(password), actor.sessionId);
}
