import {
  addDays,
  clockTime,
  liftGrid,
  liftPurposeLabels,
  liftSelectionProblem,
  limits,
  minutesOfDay,
  type LiftDay,
  type LiftInput,
} from '@foyer/domain';
import { instantAt, isoInstant, localTimeAt, type Span } from '@foyer/domain/scheduling';
import { asResident, type Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { lockRow, unlessDuplicate } from '../../platform/database';
import { Refusal, refusalAt } from '../../platform/errors';
import { lockHousehold, openRequest } from '../requests';
import { insertHolds, insertReservation, selectReservedSpans } from './queries';

type GridSlot = Span & { time: string; state: LiftDay['slots'][number]['state'] };

/** Judged by time and not by label, so reservations made on an older grid still count. */
async function gridOn(
  { db, now }: Context,
  { building }: Actor,
  date: string,
): Promise<GridSlot[]> {
  const zone = building.timezone;
  const reserved = await selectReservedSpans(db, building.id, date);

  return liftGrid(building).flatMap((time) => {
    const start = instantAt(zone, date, time);
    const end = instantAt(zone, date, clockTime(minutesOfDay(time) + building.liftSlotMinutes));
    const skippedByClockChange = localTimeAt(zone, start).time !== time;
    if (skippedByClockChange) return [];

    const taken = reserved.some((span) => span.start < end && start < span.end);
    return { time, start, end, state: start < now() ? 'past' : taken ? 'taken' : 'free' };
  });
}

export async function listLiftSlots(
  context: Context,
  actor: Actor,
  date: string,
): Promise<LiftDay> {
  const grid = await gridOn(context, actor, date);
  return {
    date,
    slots: grid.map(({ start, time, state }) => ({ start: isoInstant(start), time, state })),
  };
}

export async function reserveLift(
  tx: Context,
  actor: Actor,
  id: string,
  { date, slotStarts, purpose, itemNote }: Required<LiftInput>,
): Promise<void> {
  const { building } = actor;
  const problem = liftSelectionProblem(slotStarts, building);
  if (problem) throw refusalAt('slotStarts', 'lift_selection', problem);
  const today = localTimeAt(building.timezone, tx.now()).date;
  if (date > addDays(today, limits.liftHorizonDays)) throw new Refusal('slot_too_far');

  const resident = asResident(actor);
  await lockHousehold(tx, resident.householdId);
  await lockRow(tx.db, 'buildings', building.id);
  const slots = (await gridOn(tx, actor, date)).filter(({ time }) => slotStarts.includes(time));
  if (slots.length < slotStarts.length) throw new Refusal('slot_not_offered');
  if (slots.some(({ state }) => state === 'past')) throw new Refusal('slot_past');
  if (slots.some(({ state }) => state === 'taken')) throw new Refusal('slot_taken');

  const times = slots.map(({ time }) => time);
  const { end } = slots.at(-1)!;
  await openRequest(tx, actor, {
    id,
    kind: 'lift',
    title: `Lift · ${liftPurposeLabels[purpose]}`,
    status: 'requested',
    resident,
    text: itemNote,
    time: { start: slots[0]!.start, end, heldUntil: end },
  });
  await insertReservation(tx.db, {
    requestId: id,
    date,
    slotStarts: JSON.stringify(times),
    purpose,
    itemNote,
  });
  await unlessDuplicate(
    insertHolds(
      tx.db,
      times.map((slot) => ({ buildingId: building.id, date, slot, requestId: id })),
    ),
    () => new Refusal('slot_taken'),
  );
}
