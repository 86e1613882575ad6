import { DAY, type Status } from '@foyer/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../platform/actor';
import { prepared, prepareInsert, type Db, type Row, type Tables } from '../../platform/database';

export type RequestRow = Row<'requests'> & { residentName: string; unitLabel: string };
export type RequestQuery = SelectQueryBuilder<Tables, 'requests', RequestRow>;
export type StepRow = Row<'statusEvents'> & Pick<Row<'users'>, 'name' | 'role'>;

/** Written as the index of live holds writes it, so that queries can use that index. */
export const isHolding = sql<boolean>`status in ('requested', 'confirmed')`;

/** No hold, with its buffer, lasts this long. It bounds a search for those that overlap a time. */
export const LONGEST_HOLD = 2 * DAY;

// Subqueries, unlike joins, run only for the rows that make the page.
export const requests = (db: Db): RequestQuery =>
  db
    .selectFrom('requests')
    .selectAll('requests')
    .select([
      sql<string>`(select name from users where users.id = requests."userId")`.as('residentName'),
      sql<string>`(select "unitLabel" from apartments where apartments.id = requests."apartmentId")`.as(
        'unitLabel',
      ),
    ]);

/** The one rule of access: a resident sees their household's requests, and staff their building's. */
export const scopeOf = ({
  householdId,
  building,
}: Actor): ['householdId' | 'buildingId', string] =>
  householdId ? ['householdId', householdId] : ['buildingId', building.id];

const selectById = prepared((db, { id }: { id: string }) => requests(db).where('id', '=', id));

export async function selectVisible(
  db: Db,
  actor: Actor,
  id: string,
): Promise<RequestRow | undefined> {
  const [row] = await selectById(db, { id });
  const [column, owner] = scopeOf(actor);
  return row?.[column] === owner ? row : undefined;
}

/** False if its reference is taken. */
export const insertRequest = prepareInsert('requests', { skipDuplicate: true });

/** False if it has changed since that version. */
export async function updateIfUnchanged(
  db: Db,
  { id, version }: RequestRow,
  changes: Partial<Row<'requests'>>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('requests')
    .set(changes)
    .where('id', '=', id)
    .where('version', '=', version)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteLiftHolds(db: Db, requestId: string): Promise<void> {
  await db.deleteFrom('liftHolds').where('requestId', '=', requestId).execute();
}

export const insertStep = prepareInsert('statusEvents');

export const selectTimeline: (db: Db, values: { id: string }) => Promise<StepRow[]> = prepared(
  (db, { id }) =>
    db
      .selectFrom('statusEvents')
      .innerJoin('users', 'users.id', 'byUserId')
      .selectAll('statusEvents')
      .select(['name', 'role'])
      .where('requestId', '=', id)
      .orderBy('version'),
);

export const selectPhone = prepared((db, { id }: { id: string }) =>
  db.selectFrom('users').select('phone').where('id', '=', id),
);

export const selectBooking = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('bookings')
    .select(['note', 'access', 'asksAccess', 'priceNote'])
    .where('requestId', '=', id),
);

export const selectLift = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('liftReservations')
    .select(['date', 'slotStarts', 'purpose', 'itemNote'])
    .where('requestId', '=', id),
);

export const selectIssue = prepared((db, { id }: { id: string }) =>
  db.selectFrom('issues').select(['kind', 'location', 'description']).where('requestId', '=', id),
);

export const selectFutureHolds = (
  db: Db,
  householdId: string,
  now: number,
): Promise<RequestRow[]> =>
  requests(db)
    .where('householdId', '=', householdId)
    .where(isHolding)
    .where('start', '>', now)
    .execute();

export const selectOverlapping = (
  db: Db,
  buildingId: string,
  span: { start: number; end: number },
  statuses: Status[],
): Promise<RequestRow[]> =>
  requests(db)
    .where('buildingId', '=', buildingId)
    .where('start', '>', span.start - LONGEST_HOLD)
    .where('start', '<', span.end)
    .where('end', '>', span.start)
    .where('status', 'in', statuses)
    .orderBy('start')
    .orderBy('id')
    .execute();
