import type { Attendee, Page, SignupResult } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { mapPage } from '../../platform/database';
import { Refusal } from '../../platform/errors';
import {
  putSignupLast,
  selectAttendees,
  selectFutureEventsOf,
  updateSignups,
} from './event-queries';
import { findEvent, lockEvent, promoteWaitlist } from './events';

export const joinEvent = (context: Context, actor: Actor, eventId: string): Promise<SignupResult> =>
  transact(context, async (tx) => {
    const event = await lockEvent(tx, actor, eventId);
    if (event.myStatus === 'going' || event.myStatus === 'waitlist')
      return { status: event.myStatus };
    if (event.start <= tx.now()) throw new Refusal('signup_closed');

    const status = event.goingCount < event.capacity ? 'going' : 'waitlist';
    await putSignupLast(tx.db, { eventId, userId: actor.id, status, at: tx.now() });
    return { status };
  });

async function giveUpPlaces(
  tx: Context,
  actor: Actor,
  eventId: string,
  userIds: string[],
): Promise<void> {
  const { start } = await lockEvent(tx, actor, eventId);
  if (start <= tx.now()) throw new Refusal('signup_closed');
  await updateSignups(tx.db, eventId, userIds, 'cancelled');
  await promoteWaitlist(tx, actor, eventId);
}

export async function leaveEvent(
  context: Context,
  actor: Actor,
  eventId: string,
): Promise<SignupResult> {
  await transact(context, (tx) => giveUpPlaces(tx, actor, eventId, [actor.id]));
  return { status: 'cancelled' };
}

export async function freeEventPlaces(tx: Context, actor: Actor, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  for (const { id } of await selectFutureEventsOf(tx.db, userIds, tx.now()))
    await giveUpPlaces(tx, actor, id, userIds);
}

export async function listAttendees(
  context: Context,
  actor: Actor,
  eventId: string,
  cursor?: string,
): Promise<Page<Attendee>> {
  await findEvent(context, actor, eventId);
  return mapPage(
    await selectAttendees(context.db, eventId, cursor),
    ({ userId, name, unitLabel, status }) => ({ userId, name, unitLabel, status }),
  );
}
