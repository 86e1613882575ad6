// Invites and reset codes: issued alike, and redeemed through the same screen.
import { DAY, limits, type CodePreview, type RedeemInput, type Session } from '@foyer/domain';
import { transact, type Context } from '../../platform/context';
import { lockRow, type Row } from '../../platform/database';
import { OperatorError, Refusal } from '../../platform/errors';
import { newId, readableCode } from '../../platform/ids';
import { limitGuesses } from './attempts';
import {
  deleteResetCodes,
  insertCode,
  replaceCode,
  selectByCode,
  selectUnusedInviteFor,
  spendCode,
  type CodeRow,
} from './code-queries';
import { hashPassword } from './passwords';
import { replacePassword, startSession } from './sessions';
import { selectUserByEmail } from './user-queries';
import { createUser, requireEmailFree } from './users';

const CODE_LENGTH = 8;
const INVITE_LIFE = limits.inviteDays * DAY;
const RESET_LIFE = DAY;

type Invitee = Pick<
  Row<'invites'>,
  'buildingId' | 'email' | 'role' | 'isAdmin' | 'apartmentId' | 'householdId'
>;

const inviteeOf = ({
  buildingId,
  email,
  role,
  isAdmin,
  apartmentId,
  householdId,
}: Invitee): Invitee => ({ buildingId, email, role, isAdmin, apartmentId, householdId });

async function issueCode(
  { db, now }: Context,
  id: string,
  invitee: Invitee,
  resetsUserId: string | null,
): Promise<string> {
  const code = readableCode(CODE_LENGTH);
  const expiresAt = now() + (resetsUserId ? RESET_LIFE : INVITE_LIFE);
  await insertCode(db, {
    ...inviteeOf(invitee),
    id,
    code,
    resetsUserId,
    createdAt: now(),
    expiresAt,
    usedAt: null,
  });
  return code;
}

export async function issueInvite(context: Context, id: string, invitee: Invitee): Promise<string> {
  await requireEmailFree(context, invitee.email);
  return issueCode(context, id, invitee, null);
}

export async function renewInvite({ db, now }: Context, id: string): Promise<string> {
  const code = readableCode(CODE_LENGTH);
  await replaceCode(db, id, { code, expiresAt: now() + INVITE_LIFE });
  return code;
}

export const issueResetCode = (context: Context, user: Invitee & { id: string }): Promise<string> =>
  transact(context, async (tx) => {
    await deleteResetCodes(tx.db, [user.id]);
    return issueCode(tx, newId(), user, user.id);
  });

/** For an operator: a way back in for this address, whether or not it has an account yet. */
export async function issueRescueCode(context: Context, email: string): Promise<string> {
  const user = await selectUserByEmail(context.db, email);
  if (user?.active) return issueResetCode(context, user);
  const invite = await selectUnusedInviteFor(context.db, email);
  if (!invite)
    throw new OperatorError(`No active account or unused invite has the address ${email}.`);
  return renewInvite(context, invite.id);
}

const findUsable = (context: Context, code: string, address: string): Promise<CodeRow> =>
  limitGuesses(context, 'code', [address], async () => {
    const invite = await selectByCode(context.db, code);
    if (!invite) throw new Refusal('invite_unknown');
    if (invite.usedAt !== null) throw new Refusal('invite_used');
    if (invite.expiresAt <= context.now()) throw new Refusal('invite_expired');
    return invite;
  });

export async function previewCode(
  context: Context,
  code: string,
  address: string,
): Promise<CodePreview> {
  const { resetsUserId, email, buildingName, unitLabel } = await findUsable(context, code, address);
  return { kind: resetsUserId ? 'reset' : 'invite', email, buildingName, unitLabel };
}

export async function redeemCode(
  context: Context,
  { code, password, name }: RedeemInput,
  address: string,
): Promise<Session> {
  const invite = await findUsable(context, code, address);
  const passwordHash = await hashPassword(password);

  return transact(context, async (tx) => {
    // Waits for a move-out, which then has either revoked the code or will see the new account.
    if (invite.householdId) await lockRow(tx.db, 'households', invite.householdId);
    if (!(await spendCode(tx.db, code, tx.now()))) throw new Refusal('invite_used');

    if (invite.resetsUserId) {
      await replacePassword(tx, invite.resetsUserId, passwordHash);
      return startSession(tx, invite.resetsUserId);
    }
    const mailbox = invite.email.split('@')[0]!.slice(0, limits.nameLength);
    return startSession(
      tx,
      await createUser(tx, { ...inviteeOf(invite), name: name ?? mailbox, passwordHash }),
    );
  });
}
