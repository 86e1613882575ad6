import type { Page } from '@foyer/domain';
import type { Span } from '@foyer/domain/scheduling';
import { sql, type NotNull } from 'kysely';
import {
  ascending,
  byNumber,
  byText,
  fetchPage,
  prepared,
  prepareInsert,
  type Db,
  type Row,
} from '../../platform/database';
import { isHolding, LONGEST_HOLD, requests, type RequestRow } from '../requests';

/** From a booking's start to the end of its buffer. */
export interface Hold extends Span {
  id: string;
  serviceId: string;
}

type Window = Span & { startsAfter: number };
type Owner = { ownerId: string };

const holdsIn = (db: Db, { startsAfter, start, end }: Window) =>
  db
    .selectFrom('requests')
    .select(['id', 'serviceId', 'start', 'heldUntil as end'])
    .where(isHolding)
    .where('start', '>', startsAfter)
    .where('start', '<', end)
    .where('heldUntil', '>', start)
    .$narrowType<{ serviceId: NotNull; start: NotNull; end: NotNull }>();

const holdsOfServices = (column: 'id' | 'teamId' | 'buildingId') =>
  prepared((db, values: Window & Owner) =>
    holdsIn(db, values).where(
      'serviceId',
      'in',
      db
        .selectFrom('services')
        .select('services.id')
        .where(`services.${column}`, '=', values.ownerId),
    ),
  );

const holdsBy = {
  service: holdsOfServices('id'),
  team: holdsOfServices('teamId'),
  building: holdsOfServices('buildingId'),
};

export const selectHolds = (
  db: Db,
  owner: keyof typeof holdsBy,
  ownerId: string,
  span: Span,
): Promise<Hold[]> =>
  holdsBy[owner](db, { ...span, ownerId, startsAfter: span.start - LONGEST_HOLD });

export const selectOwnHold = prepared(
  (db, { serviceId, start, userId }: { serviceId: string; start: number; userId: string }) =>
    db
      .selectFrom('requests')
      .select('id')
      .where(isHolding)
      .where('serviceId', '=', serviceId)
      .where('start', '=', start)
      .where('userId', '=', userId),
);

export const countUnconfirmed = prepared(
  (db, { householdId, now }: { householdId: string; now: number }) =>
    db
      .selectFrom('requests')
      .select(sql<number>`count(*)`.as('count'))
      .where('householdId', '=', householdId)
      .where('closesAt', '>', now)
      .where('kind', '=', 'booking')
      .where('status', '=', 'requested')
      .where('start', '>', now),
);

export const insertBooking = prepareInsert('bookings');

export const selectActiveResident = (
  db: Db,
  buildingId: string,
  id: string,
): Promise<Pick<Row<'users'>, 'id' | 'apartmentId' | 'householdId'> | undefined> =>
  db
    .selectFrom('users')
    .select(['id', 'apartmentId', 'householdId'])
    .where('id', '=', id)
    .where('buildingId', '=', buildingId)
    .where('role', '=', 'resident')
    .where('active', '=', 1)
    .executeTakeFirst();

const RECENT_BOOKINGS = 30;

export const selectRecentBookings = prepared((db, { householdId }: { householdId: string }) =>
  db
    .selectFrom('requests')
    .innerJoin('bookings', 'requestId', 'requests.id')
    .select(['serviceId', 'userId', 'access', 'asksAccess'])
    .where('householdId', '=', householdId)
    .orderBy('createdAt', 'desc')
    .orderBy('requests.id', 'desc')
    .limit(RECENT_BOOKINGS)
    .$narrowType<{ serviceId: NotNull }>(),
);

export type Kept = Pick<Row<'bookings'>, 'keptStart' | 'keptCause'>;

export const selectUpcomingVisits = (
  db: Db,
  buildingId: string,
  now: number,
): Promise<(Kept & Hold & { heldUntil: number })[]> =>
  db
    .selectFrom('requests')
    .innerJoin('bookings', 'requestId', 'requests.id')
    .select(['id', 'serviceId', 'start', 'end', 'heldUntil', 'keptStart', 'keptCause'])
    .where('buildingId', '=', buildingId)
    .where('start', '>', now)
    .where(isHolding)
    .$narrowType<{ serviceId: NotNull; start: NotNull; end: NotNull; heldUntil: NotNull }>()
    .execute();

export const selectPageOf = (db: Db, ids: string[], cursor?: string): Promise<Page<RequestRow>> =>
  fetchPage(
    requests(db).where('id', 'in', ids),
    ascending(byNumber('start'), byText('id')),
    cursor,
  );

export async function updateKept(db: Db, requestId: string, kept: Kept): Promise<void> {
  await db.updateTable('bookings').set(kept).where('requestId', '=', requestId).execute();
}
