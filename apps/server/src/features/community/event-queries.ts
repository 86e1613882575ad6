import type { Attendee, Page, SignupStatus } from '@foyer/domain';
import { sql } from 'kysely';
import type { Actor } from '../../platform/actor';
import { ascending, byNumber, byText, fetchPage, type Db, type Row } from '../../platform/database';

export type EventRow = Row<'events'> & {
  goingCount: number;
  waitlistCount: number;
  myStatus: SignupStatus | null;
};

const countOf = (status: SignupStatus) =>
  sql<number>`(select count(*) from "eventSignups" where "eventId" = events.id and status = ${status})`;

const eventsFor = (db: Db, actor: Actor) =>
  db
    .selectFrom('events')
    .selectAll()
    .select([
      countOf('going').as('goingCount'),
      countOf('waitlist').as('waitlistCount'),
      sql<SignupStatus | null>`(select status from "eventSignups" where "eventId" = events.id and "userId" = ${actor.id})`.as(
        'myStatus',
      ),
    ])
    .where('buildingId', '=', actor.building.id);

export const selectEvent = (db: Db, actor: Actor, id: string): Promise<EventRow | undefined> =>
  eventsFor(db, actor).where('id', '=', id).executeTakeFirst();

export const selectEvents = (
  db: Db,
  actor: Actor,
  now: number,
  cursor?: string,
): Promise<Page<EventRow>> =>
  fetchPage(
    eventsFor(db, actor).where('end', '>', now),
    ascending(byNumber('start'), byText('id')),
    cursor,
  );

export async function insertEvent(db: Db, event: Row<'events'>): Promise<void> {
  await db.insertInto('events').values(event).execute();
}

export async function updateEvent(
  db: Db,
  id: string,
  changes: Partial<Row<'events'>>,
): Promise<void> {
  await db.updateTable('events').set(changes).where('id', '=', id).execute();
}

export async function putSignupLast(
  db: Db,
  signup: Omit<Row<'eventSignups'>, 'position'>,
): Promise<void> {
  const position = sql<number>`(select coalesce(max(position), 0) + 1 from "eventSignups" where "eventId" = ${signup.eventId})`;
  await db
    .deleteFrom('eventSignups')
    .where('eventId', '=', signup.eventId)
    .where('userId', '=', signup.userId)
    .execute();
  await db
    .insertInto('eventSignups')
    .values({ ...signup, position })
    .execute();
}

export async function updateSignups(
  db: Db,
  eventId: string,
  userIds: string[],
  status: SignupStatus,
): Promise<void> {
  await db
    .updateTable('eventSignups')
    .set({ status })
    .where('eventId', '=', eventId)
    .where('userId', 'in', userIds)
    .execute();
}

export const selectLongestWaiting = (
  db: Db,
  eventId: string,
  count: number,
): Promise<{ userId: string }[]> =>
  db
    .selectFrom('eventSignups')
    .innerJoin('users', 'users.id', 'eventSignups.userId')
    .select('userId')
    .where('eventId', '=', eventId)
    .where('status', '=', 'waitlist')
    .where('users.active', '=', 1)
    .orderBy('position')
    .limit(count)
    .execute();

export const selectFutureEventsOf = (
  db: Db,
  userIds: string[],
  now: number,
): Promise<{ id: string }[]> =>
  db
    .selectFrom('events')
    .innerJoin('eventSignups', 'eventId', 'events.id')
    .select('id')
    .distinct()
    .where('userId', 'in', userIds)
    .where('status', '!=', 'cancelled')
    .where('start', '>', now)
    .orderBy('id')
    .execute();

export const selectAttendees = (
  db: Db,
  eventId: string,
  cursor?: string,
): Promise<Page<Attendee>> =>
  fetchPage(
    db
      .selectFrom('eventSignups')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('apartments', 'apartments.id', 'users.apartmentId')
      .select(['userId', 'name', 'unitLabel', 'status'])
      .where('eventId', '=', eventId)
      .where('status', '!=', 'cancelled'),
    ascending(byNumber('position')),
    cursor,
  );
