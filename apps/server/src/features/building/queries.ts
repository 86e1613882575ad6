import type { BuildingSettings } from '@foyer/domain';
import type { Db, Row } from '../../platform/database';

export async function insertBuilding(db: Db, building: Row<'buildings'>): Promise<void> {
  await db.insertInto('buildings').values(building).execute();
}

export const selectBuilding = (db: Db, id: string): Promise<Row<'buildings'>> =>
  db.selectFrom('buildings').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const anyBuildingExists = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('buildings').select('id').limit(1).executeTakeFirst()) !== undefined;

export async function updateBuilding(
  db: Db,
  id: string,
  settings: BuildingSettings,
): Promise<void> {
  await db.updateTable('buildings').set(settings).where('id', '=', id).execute();
}
