import { ServiceInput, type Schedule, type Service, type ServicePatch } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { flag, lockRow, type Row } from '../../platform/database';
import { found, parseInput, refusalAt } from '../../platform/errors';
import { discardPhoto, publishPhoto } from '../photos';
import { listCategories } from './categories';
import {
  insertService,
  selectService,
  selectServices,
  updateService,
  type ServiceRow,
} from './queries';
import { listTeams } from './teams';

type ServiceFields = Omit<Service, 'id'>;

export interface BookableService extends Service {
  /** The team's where it has one, and otherwise the schedule's. */
  capacity: number;
}

function fromRow(row: ServiceRow): BookableService {
  const schedule: Schedule = JSON.parse(row.schedule);
  return {
    id: row.id,
    categoryId: row.categoryId,
    teamId: row.teamId,
    name: row.name,
    summary: row.summary,
    description: row.description,
    priceNote: row.priceNote,
    durationMin: row.durationMin,
    coverPhotoId: row.coverPhotoId,
    notePrompt: row.notePrompt,
    noteRequired: Boolean(row.noteRequired),
    asksAccess: Boolean(row.asksAccess),
    active: Boolean(row.active),
    schedule,
    capacity: row.teamCapacity ?? schedule.capacity,
  };
}

const toColumns = (fields: ServiceFields): Omit<Row<'services'>, 'id' | 'buildingId'> => ({
  ...fields,
  schedule: JSON.stringify(fields.schedule),
  noteRequired: flag(fields.noteRequired),
  asksAccess: flag(fields.asksAccess),
  active: flag(fields.active),
});

const presentService = ({ capacity, ...service }: BookableService): Service => service;

/** Residents don't see archived services. */
export const onOfferTo =
  ({ role }: Actor) =>
  ({ active }: Service): boolean =>
    active || role === 'staff';

export const listEveryService = async (
  { db }: Context,
  { building }: Actor,
): Promise<BookableService[]> =>
  (await selectServices(db, { buildingId: building.id })).map(fromRow);

export const listServices = async (context: Context, actor: Actor): Promise<Service[]> =>
  (await listEveryService(context, actor)).filter(onOfferTo(actor)).map(presentService);

/** Archived or not, since its bookings outlive it. */
export async function findService(
  { db }: Context,
  { building }: Actor,
  id: string,
): Promise<BookableService> {
  const [row] = await selectService(db, { buildingId: building.id, id });
  return fromRow(found(row));
}

export async function getService(context: Context, actor: Actor, id: string): Promise<Service> {
  const service = await findService(context, actor, id);
  return presentService(found([service].find(onOfferTo(actor))));
}

async function requireLinks(
  tx: Context,
  actor: Actor,
  { categoryId, teamId }: ServiceFields,
): Promise<void> {
  await lockRow(tx.db, 'categories', categoryId);
  if (!(await listCategories(tx, actor)).some(({ id }) => id === categoryId)) {
    throw refusalAt('categoryId', 'not_found', "That category doesn't exist. Choose another");
  }
  if (teamId && !(await listTeams(tx, actor)).some(({ id }) => id === teamId)) {
    throw refusalAt('teamId', 'not_found', "That team doesn't exist. Choose another");
  }
}

export async function createService(
  tx: Context,
  actor: Actor,
  id: string,
  fields: ServiceFields,
): Promise<void> {
  await requireLinks(tx, actor, fields);
  if (fields.coverPhotoId) await publishPhoto(tx, actor, fields.coverPhotoId, 'coverPhotoId');
  await insertService(tx.db, { id, buildingId: actor.building.id, ...toColumns(fields) });
}

export const changeService = (
  context: Context,
  actor: Actor,
  id: string,
  patch: ServicePatch,
): Promise<Service> =>
  transact(context, async (tx) => {
    await lockRow(tx.db, 'services', id);
    const before = await findService(tx, actor, id);
    const fields = parseInput(ServiceInput, { ...before, ...patch });
    await requireLinks(tx, actor, fields);

    const coverChanged = fields.coverPhotoId !== before.coverPhotoId;
    if (coverChanged && fields.coverPhotoId)
      await publishPhoto(tx, actor, fields.coverPhotoId, 'coverPhotoId');
    await updateService(tx.db, id, toColumns(fields));
    if (coverChanged && before.coverPhotoId) await discardPhoto(tx, before.coverPhotoId);
    return { id, ...fields };
  });
