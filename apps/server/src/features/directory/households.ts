import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { lockRow } from '../../platform/database';
import { refusalAt } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { deactivateUsers } from '../accounts';
import { freeEventPlaces } from '../community';
import { cancelFutureRequests } from '../requests';
import {
  endHousehold,
  insertHousehold,
  selectHousehold,
  selectMembersOf,
} from './apartment-queries';
import { getApartment } from './apartments';
import { deleteUnusedInvites } from './invite-queries';

/** Staff keep the history, and nobody who moves in later can see it. */
export const moveOut = (context: Context, actor: Actor, apartmentId: string): Promise<void> =>
  transact(context, async (tx) => {
    await lockRow(tx.db, 'apartments', apartmentId);
    await getApartment(tx, actor, apartmentId);
    const household = await selectHousehold(tx.db, apartmentId);
    if (!household) return;

    await endHousehold(tx.db, household.id, tx.now());
    const memberIds = (await selectMembersOf(tx.db, household.id)).map(({ id }) => id);
    await deactivateUsers(tx, memberIds);
    await deleteUnusedInvites(tx.db, { householdId: household.id });
    await cancelFutureRequests(tx, actor, household.id, 'The household moved out');
    await freeEventPlaces(tx, actor, memberIds);
  });

/** Guessing wrong would show one tenant another's records, so an occupied apartment has no default. */
export async function householdToJoin(
  tx: Context,
  actor: Actor,
  apartmentId: string,
  newHousehold: boolean | undefined,
): Promise<string> {
  await lockRow(tx.db, 'apartments', apartmentId);
  const { residents, openInvites } = await getApartment(tx, actor, apartmentId);
  const occupied = residents.length > 0 || openInvites > 0;
  if (occupied && newHousehold === undefined) throw refusalAt('newHousehold', 'household_unclear');
  if (occupied && !newHousehold) return (await selectHousehold(tx.db, apartmentId))!.id;

  await moveOut(tx, actor, apartmentId);
  const id = newId();
  await insertHousehold(tx.db, id, apartmentId);
  return id;
}
