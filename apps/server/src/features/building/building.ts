import { BuildingSettings, type Building } from '@foyer/domain';
import { canonicalZone, isoInstant, utcOffsetMinutes } from '@foyer/domain/scheduling';
import { transact, type Context } from '../../platform/context';
import { lockRow, type Row } from '../../platform/database';
import { invalid, parseInput } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { insertBuilding, selectBuilding, updateBuilding } from './queries';

const defaultRules = {
  liftSlotMinutes: 30,
  liftOpen: '07:00',
  liftClose: '19:00',
  maxLiftSlots: 4,
  cancelCutoffHours: 24,
};

export const presentBuilding = (building: Row<'buildings'>, now: number): Building => ({
  ...building,
  now: isoInstant(now),
  utcOffsetMin: utcOffsetMinutes(building.timezone, now),
});

export async function createBuilding(
  { db }: Context,
  name: string,
  zoneName: string,
): Promise<Row<'buildings'>> {
  const timezone = canonicalZone(zoneName);
  if (!timezone) throw invalid('timezone', 'Use a time zone name like Australia/Sydney');
  const building = { id: newId(), name, timezone, ...defaultRules };
  await insertBuilding(db, building);
  return building;
}

export const changeSettings = (
  context: Context,
  buildingId: string,
  patch: Partial<BuildingSettings>,
): Promise<Building> =>
  transact(context, async ({ db, now }) => {
    await lockRow(db, 'buildings', buildingId);
    const building = await selectBuilding(db, buildingId);
    const settings = parseInput(BuildingSettings, { ...building, ...patch });
    await updateBuilding(db, buildingId, settings);
    return presentBuilding({ ...building, ...settings }, now());
  });
