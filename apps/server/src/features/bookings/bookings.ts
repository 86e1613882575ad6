import {
  bookingInputFor,
  limits,
  MINUTE,
  type BookingInput,
  type RequestDetail,
  type RescheduleInput,
} from '@foyer/domain';
import type * as z from 'zod';
import { asResident, type Actor, type Resident } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { flag } from '../../platform/database';
import { invalid, parseInput, Refusal, refusalAt } from '../../platform/errors';
import type { BookableService } from '../catalogue';
import {
  applyMove,
  findRequest,
  getRequest,
  lockHousehold,
  openRequest,
  permitMove,
  type HeldTime,
  type RequestRow,
} from '../requests';
import { countUnconfirmed, insertBooking, selectActiveResident, selectOwnHold } from './queries';
import { lockService, requireFreeStart } from './slots';

type BookingRow = RequestRow & HeldTime & { serviceId: string };
type BookingFields = z.output<typeof BookingInput>;

function timeOf({ durationMin, schedule }: BookableService, start: number): HeldTime {
  const end = start + durationMin * MINUTE;
  return { start, end, heldUntil: end + schedule.bufferMin * MINUTE };
}

async function residentFor(
  { db }: Context,
  actor: Actor,
  userId: string | undefined,
): Promise<Resident> {
  if (actor.role === 'resident') {
    if (userId && userId !== actor.id)
      throw new Refusal('forbidden', { message: 'Only staff can book for someone else' });
    return asResident(actor);
  }
  if (!userId) throw invalid('userId', 'Choose the resident that this is for');
  const resident = await selectActiveResident(db, actor.building.id, userId);
  if (!resident)
    throw refusalAt('userId', 'not_found', 'That is not an active resident of this building');
  return asResident(resident);
}

async function requireNotHeld(
  { db }: Context,
  hold: { serviceId: string; start: number; userId: string },
): Promise<void> {
  const [own] = await selectOwnHold(db, hold);
  if (own) throw new Refusal('already_booked', { recordId: own.id });
}

async function requireRoomToWait({ db, now }: Context, householdId: string): Promise<void> {
  const [waiting] = await countUnconfirmed(db, { householdId, now: now() });
  if (waiting!.count >= limits.unconfirmedBookings) throw new Refusal('too_many_unconfirmed');
}

export async function createBooking(
  tx: Context,
  actor: Actor,
  id: string,
  input: BookingFields,
): Promise<void> {
  const resident = await residentFor(tx, actor, input.userId);
  await lockHousehold(tx, resident.householdId);
  const service = await lockService(tx, actor, input.serviceId);
  if (!service.active) throw new Refusal('service_archived');
  const { note, access = 'home', photos } = parseInput(bookingInputFor(service), input);

  const start = Date.parse(input.start);
  await requireNotHeld(tx, { serviceId: service.id, start, userId: resident.id });
  await requireFreeStart(tx, actor, service, start);
  if (actor.role === 'resident') await requireRoomToWait(tx, resident.householdId);

  await openRequest(tx, actor, {
    id,
    kind: 'booking',
    title: service.name,
    status: actor.role === 'staff' ? 'confirmed' : 'requested',
    serviceId: service.id,
    resident,
    text: note,
    photos,
    time: timeOf(service, start),
  });
  await insertBooking(tx.db, {
    requestId: id,
    note,
    access,
    asksAccess: flag(service.asksAccess),
    priceNote: service.priceNote,
    keptStart: null,
    keptCause: null,
  });
}

export async function findBooking(context: Context, actor: Actor, id: string): Promise<BookingRow> {
  const request = await findRequest(context, actor, id);
  if (request.kind !== 'booking') throw new Refusal('not_found');
  return request as BookingRow;
}

/** The booking takes the service's present length and buffer, since its new slot was listed by those. */
export const moveBooking = (
  context: Context,
  actor: Actor,
  id: string,
  action: 'reschedule' | 'offer',
  { from, version, reason, ...input }: RescheduleInput,
): Promise<RequestDetail> =>
  transact(context, async (tx) => {
    const booking = await findBooking(tx, actor, id);
    const { to } = await permitMove(
      tx,
      actor,
      booking,
      { start: Date.parse(from), version },
      (move) => move.action === action,
    );
    const start = Date.parse(input.start);
    if (start === booking.start)
      throw invalid('start', 'Pick a different time from the one it has');

    if (to === 'requested' && booking.status === 'confirmed') {
      await lockHousehold(tx, booking.householdId);
      await requireRoomToWait(tx, booking.householdId);
    }
    const service = await lockService(tx, actor, booking.serviceId);
    await requireNotHeld(tx, { serviceId: service.id, start, userId: booking.userId });
    await requireFreeStart(tx, actor, service, start, id);
    await applyMove(tx, actor, booking, { action, to, reason, time: timeOf(service, start) });
    return getRequest(tx, actor, id);
  });
