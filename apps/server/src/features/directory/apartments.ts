import { foldForSearch, type Apartment, type ApartmentInput, type Page } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { unlessDuplicate, type Row } from '../../platform/database';
import { found, refusalAt, type Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import {
  insertApartment,
  selectApartment,
  selectApartments,
  selectByUnitKey,
  selectResidents,
  updateApartment,
  type ApartmentRow,
} from './apartment-queries';

const unitInUse = (): Refusal =>
  refusalAt('unitLabel', 'name_in_use', 'This unit is already in the building');

function unitColumns(
  unitLabel: string,
): Pick<Row<'apartments'>, 'unitLabel' | 'unitKey' | 'searchText'> {
  const searchText = foldForSearch(unitLabel);
  return {
    unitLabel,
    searchText,
    unitKey: searchText.replace(/\d+/g, (digits) => digits.padStart(10, '0')),
  };
}

async function withResidents({ db }: Context, rows: ApartmentRow[]): Promise<Apartment[]> {
  const residents = await selectResidents(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, unitLabel, settlementDate, openInvites }) => ({
    id,
    unitLabel,
    settlementDate,
    openInvites,
    residents: residents
      .filter(({ apartmentId }) => apartmentId === id)
      .map((resident) => ({ id: resident.id, name: resident.name })),
  }));
}

export async function getApartment(
  context: Context,
  { building }: Actor,
  id: string,
): Promise<Apartment> {
  const row = found(await selectApartment(context.db, building.id, id, context.now()));
  return (await withResidents(context, [row]))[0]!;
}

export async function listApartments(
  context: Context,
  { building }: Actor,
  query: { q?: string; cursor?: string },
): Promise<Page<Apartment>> {
  const { items, nextCursor } = await selectApartments(
    context.db,
    building.id,
    query,
    context.now(),
  );
  return { items: await withResidents(context, items), nextCursor };
}

export const createApartment = (
  { db }: Context,
  { building }: Actor,
  id: string,
  { unitLabel, settlementDate = null }: ApartmentInput,
): Promise<void> =>
  unlessDuplicate(
    insertApartment(db, { id, buildingId: building.id, ...unitColumns(unitLabel), settlementDate }),
    unitInUse,
  );

export async function findOrAddUnit(
  context: Context,
  actor: Actor,
  unitLabel: string,
): Promise<string> {
  const existing = await selectByUnitKey(
    context.db,
    actor.building.id,
    unitColumns(unitLabel).unitKey,
  );
  if (existing) return existing.id;
  const id = newId();
  await createApartment(context, actor, id, { unitLabel });
  return id;
}

export async function changeApartment(
  context: Context,
  actor: Actor,
  id: string,
  patch: Partial<ApartmentInput>,
): Promise<Apartment> {
  const apartment = { ...(await getApartment(context, actor, id)), ...patch };
  await unlessDuplicate(
    updateApartment(context.db, id, {
      ...unitColumns(apartment.unitLabel),
      settlementDate: apartment.settlementDate,
    }),
    unitInUse,
  );
  return apartment;
}
