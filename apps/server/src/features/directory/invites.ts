import type { Invite, InviteInput, Page } from '@foyer/domain';
import { isoInstant, localTimeAt } from '@foyer/domain/scheduling';
import type * as z from 'zod';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { flag, mapPage } from '../../platform/database';
import { found, Refusal } from '../../platform/errors';
import { issueInvite, renewInvite } from '../accounts';
import { findOrAddUnit } from './apartments';
import { householdToJoin } from './households';
import {
  deleteUnusedInvites,
  selectInvite,
  selectUnusedInvites,
  type InviteRow,
} from './invite-queries';

const present = (row: InviteRow, { building }: Actor, now: number): Invite => ({
  id: row.id,
  code: row.code,
  email: row.email,
  role: row.role,
  isAdmin: Boolean(row.isAdmin),
  apartmentId: row.apartmentId,
  unitLabel: row.unitLabel,
  expiresAt: isoInstant(row.expiresAt),
  expiresLocal: localTimeAt(building.timezone, row.expiresAt),
  expired: row.expiresAt <= now,
});

export const getInvite = async ({ db, now }: Context, actor: Actor, id: string): Promise<Invite> =>
  present(found(await selectInvite(db, actor.building.id, id)), actor, now());

export const listInvites = async (
  { db, now }: Context,
  actor: Actor,
  cursor?: string,
): Promise<Page<Invite>> =>
  mapPage(await selectUnusedInvites(db, actor.building.id, cursor), (row) =>
    present(row, actor, now()),
  );

export async function createInvite(
  tx: Context,
  actor: Actor,
  id: string,
  input: z.output<typeof InviteInput>,
): Promise<void> {
  const { email, role, isAdmin, unitLabel, newHousehold } = input;
  const apartmentId =
    input.apartmentId ?? (unitLabel ? await findOrAddUnit(tx, actor, unitLabel) : null);
  const householdId = apartmentId && (await householdToJoin(tx, actor, apartmentId, newHousehold));
  await issueInvite(tx, id, {
    buildingId: actor.building.id,
    email,
    role,
    isAdmin: flag(isAdmin),
    apartmentId,
    householdId,
  });
}

async function requireUnused({ db }: Context, { building }: Actor, id: string): Promise<void> {
  const { usedAt } = found(await selectInvite(db, building.id, id));
  if (usedAt !== null) throw new Refusal('invite_used');
}

export async function reissueInvite(context: Context, actor: Actor, id: string): Promise<Invite> {
  await requireUnused(context, actor, id);
  await renewInvite(context, id);
  return getInvite(context, actor, id);
}

export async function revokeInvite(context: Context, actor: Actor, id: string): Promise<void> {
  await requireUnused(context, actor, id);
  await deleteUnusedInvites(context.db, { id });
}
