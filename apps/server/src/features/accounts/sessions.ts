import type { LoginInput, Session } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { newId, newToken, sha256 } from '../../platform/ids';
import { rooms } from '../../platform/live';
import { limitGuesses } from './attempts';
import { passwordMatches } from './passwords';
import {
  deleteSession,
  deleteSessionsOf,
  insertSession,
  selectUserByEmail,
  updateUsers,
} from './user-queries';
import { getAccount } from './users';

export async function startSession(context: Context, userId: string): Promise<Session> {
  const token = newToken();
  await insertSession(context.db, {
    id: newId(),
    tokenHash: sha256(token),
    userId,
    createdAt: context.now(),
  });
  return { token, ...(await getAccount(context, userId)) };
}

export async function signIn(
  context: Context,
  { email, password }: LoginInput,
  address: string,
): Promise<Session> {
  const user = await limitGuesses(context, 'password', [email, address], async () => {
    const candidate = await selectUserByEmail(context.db, email);
    const matches = await passwordMatches(candidate?.passwordHash, password);
    if (!candidate || !matches) throw new Refusal('wrong_credentials');
    return candidate;
  });
  if (!user.active) throw new Refusal('inactive');
  return startSession(context, user.id);
}

export const signOut = (context: Context, actor: Actor): Promise<void> =>
  transact(context, async ({ db, live }) => {
    await deleteSession(db, actor.sessionId);
    await updateUsers(db, [actor.id], { pushToken: null });
    live.disconnect([rooms.session(actor.sessionId)]);
  });

/** Ends every session that the old password began, but for the one named. */
export const replacePassword = (
  context: Context,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> =>
  transact(context, async ({ db, live }) => {
    await updateUsers(db, [userId], { passwordHash });
    const ended = await deleteSessionsOf(db, userId, keptSessionId);
    live.disconnect(ended.map(({ id }) => rooms.session(id)));
  });
