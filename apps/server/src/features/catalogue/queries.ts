import type { Category, Closure, Team } from '@foyer/domain';
import type { Updateable } from 'kysely';
import { prepared, type Db, type Row } from '../../platform/database';

type InBuilding = { buildingId: string };

export const selectCategories: (db: Db, values: InBuilding) => Promise<Category[]> = prepared(
  (db, { buildingId }) =>
    db
      .selectFrom('categories')
      .select(['id', 'name', 'icon', 'sort'])
      .where('buildingId', '=', buildingId)
      .orderBy('sort')
      .orderBy('id'),
);

export async function insertCategory(db: Db, category: Row<'categories'>): Promise<void> {
  await db.insertInto('categories').values(category).execute();
}

export async function updateCategory(
  db: Db,
  id: string,
  changes: Updateable<Row<'categories'>>,
): Promise<void> {
  await db.updateTable('categories').set(changes).where('id', '=', id).execute();
}

export async function deleteCategory(db: Db, id: string): Promise<void> {
  await db.deleteFrom('categories').where('id', '=', id).execute();
}

export const selectTeams = (db: Db, buildingId: string): Promise<Team[]> =>
  db
    .selectFrom('teams')
    .select(['id', 'name', 'capacity'])
    .where('buildingId', '=', buildingId)
    .orderBy('nameKey')
    .execute();

export async function insertTeam(db: Db, team: Row<'teams'>): Promise<void> {
  await db.insertInto('teams').values(team).execute();
}

export async function updateTeam(
  db: Db,
  id: string,
  changes: Updateable<Row<'teams'>>,
): Promise<void> {
  await db.updateTable('teams').set(changes).where('id', '=', id).execute();
}

export type ServiceRow = Row<'services'> & { teamCapacity: number | null };

const servicesIn = (db: Db, buildingId: string) =>
  db
    .selectFrom('services')
    .leftJoin('teams', 'teams.id', 'services.teamId')
    .selectAll('services')
    .select('teams.capacity as teamCapacity')
    .where('services.buildingId', '=', buildingId);

export const selectServices = prepared((db, { buildingId }: InBuilding) =>
  servicesIn(db, buildingId).orderBy('services.id'),
);

export const selectService = prepared((db, { buildingId, id }: InBuilding & { id: string }) =>
  servicesIn(db, buildingId).where('services.id', '=', id),
);

export async function insertService(db: Db, service: Row<'services'>): Promise<void> {
  await db.insertInto('services').values(service).execute();
}

export async function updateService(
  db: Db,
  id: string,
  changes: Updateable<Row<'services'>>,
): Promise<void> {
  await db.updateTable('services').set(changes).where('id', '=', id).execute();
}

export const selectClosures: (
  db: Db,
  values: InBuilding & { since: string },
) => Promise<Closure[]> = prepared((db, { buildingId, since }) =>
  db
    .selectFrom('closures')
    .select(['id', 'from', 'to', 'reason'])
    .where('buildingId', '=', buildingId)
    .where('to', '>=', since)
    .orderBy('from')
    .orderBy('id'),
);

export async function insertClosure(db: Db, closure: Row<'closures'>): Promise<void> {
  await db.insertInto('closures').values(closure).execute();
}

export const deleteClosure = (
  db: Db,
  buildingId: string,
  id: string,
): Promise<{ id: string } | undefined> =>
  db
    .deleteFrom('closures')
    .where('id', '=', id)
    .where('buildingId', '=', buildingId)
    .returning('id')
    .executeTakeFirst();
