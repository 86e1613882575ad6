import type { Span } from '@foyer/domain/scheduling';
import type { NotNull } from 'kysely';
import type { Db, Row } from '../../platform/database';

export const selectReservedSpans = (db: Db, buildingId: string, date: string): Promise<Span[]> =>
  db
    .selectFrom('liftHolds')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select(['start', 'end'])
    .where('liftHolds.buildingId', '=', buildingId)
    .where('date', '=', date)
    .$narrowType<{ start: NotNull; end: NotNull }>()
    .execute();

export async function insertReservation(
  db: Db,
  reservation: Row<'liftReservations'>,
): Promise<void> {
  await db.insertInto('liftReservations').values(reservation).execute();
}

export async function insertHolds(db: Db, holds: Row<'liftHolds'>[]): Promise<void> {
  await db.insertInto('liftHolds').values(holds).execute();
}
