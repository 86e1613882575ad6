import { formatLocalTime, type CommunityEvent, type EventInput, type Page } from '@foyer/domain';
import { instantAt, isoInstant, localTimeAt } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { flag, lockRow, mapPage, type Row } from '../../platform/database';
import { found, invalid, refusalAt } from '../../platform/errors';
import { notify, type Audience } from '../notifications';
import {
  insertEvent,
  selectEvent,
  selectEvents,
  selectLongestWaiting,
  updateEvent,
  updateSignups,
  type EventRow,
} from './event-queries';

type EventFields = Required<EventInput>;

const present = (row: EventRow, { building }: Actor): CommunityEvent => ({
  id: row.id,
  title: row.title,
  description: row.description,
  start: isoInstant(row.start),
  end: isoInstant(row.end),
  startLocal: localTimeAt(building.timezone, row.start),
  endLocal: localTimeAt(building.timezone, row.end),
  venue: row.venue,
  capacity: row.capacity,
  exclusive: Boolean(row.exclusive),
  goingCount: row.goingCount,
  waitlistCount: row.waitlistCount,
  myStatus: row.myStatus,
});

function toColumns(
  { title, description, venue, capacity, exclusive, ...times }: EventFields,
  { building }: Actor,
): Omit<Row<'events'>, 'id' | 'buildingId'> {
  const instant = (moment: EventFields['start']): number =>
    typeof moment === 'string'
      ? Date.parse(moment)
      : instantAt(building.timezone, moment.date, moment.time);
  const start = instant(times.start);
  const end = instant(times.end);
  if (end <= start) throw invalid('end', 'The end must be after the start');
  return { title, description, venue, capacity, exclusive: flag(exclusive), start, end };
}

const tellAbout = (
  context: Context,
  { building }: Actor,
  event: Row<'events'>,
  audience: Audience,
  headline: string,
): Promise<void> =>
  notify(context, building, audience, {
    category: 'community',
    recordType: 'event',
    recordId: event.id,
    title: `${headline}: ${event.title}`,
    body: `${formatLocalTime(localTimeAt(building.timezone, event.start))} · ${event.venue}`,
  });

export const findEvent = async ({ db }: Context, actor: Actor, id: string): Promise<EventRow> =>
  found(await selectEvent(db, actor, id));

/** Its counts stay true until the transaction ends. */
export async function lockEvent(tx: Context, actor: Actor, id: string): Promise<EventRow> {
  await lockRow(tx.db, 'events', id);
  return findEvent(tx, actor, id);
}

export const getEvent = async (
  context: Context,
  actor: Actor,
  id: string,
): Promise<CommunityEvent> => present(await findEvent(context, actor, id), actor);

export const listEvents = async (
  { db, now }: Context,
  actor: Actor,
  cursor?: string,
): Promise<Page<CommunityEvent>> =>
  mapPage(await selectEvents(db, actor, now(), cursor), (row) => present(row, actor));

export async function createEvent(
  tx: Context,
  actor: Actor,
  id: string,
  fields: EventFields,
): Promise<void> {
  const event = { id, buildingId: actor.building.id, ...toColumns(fields, actor) };
  if (event.start <= tx.now()) throw invalid('start', 'The start has already passed');
  await insertEvent(tx.db, event);
  await tellAbout(tx, actor, event, { everyone: 'resident' }, 'New event');
}

/** Call it with the event locked. */
export async function promoteWaitlist(tx: Context, actor: Actor, id: string): Promise<void> {
  const event = await findEvent(tx, actor, id);
  if (event.start <= tx.now()) return;
  for (const { userId } of await selectLongestWaiting(
    tx.db,
    id,
    event.capacity - event.goingCount,
  )) {
    await updateSignups(tx.db, id, [userId], 'going');
    await tellAbout(tx, actor, event, { userId }, "You're going");
  }
}

export const changeEvent = (
  context: Context,
  actor: Actor,
  id: string,
  patch: Partial<EventFields>,
): Promise<CommunityEvent> =>
  transact(context, async (tx) => {
    const before = await lockEvent(tx, actor, id);
    const columns = toColumns({ ...present(before, actor), ...patch }, actor);
    if (columns.capacity < before.goingCount) throw refusalAt('capacity', 'capacity_below_going');
    await updateEvent(tx.db, id, columns);
    await promoteWaitlist(tx, actor, id);
    return getEvent(tx, actor, id);
  });
