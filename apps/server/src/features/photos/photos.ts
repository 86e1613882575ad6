import { DAY, type Created } from '@foyer/domain';
import type { Actor } from '../../platform/actor';
import { transact, type Context } from '../../platform/context';
import { found, refusalAt } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { normalise } from './images';
import {
  deletePhoto,
  deleteUnattached,
  insertPhoto,
  placePhoto,
  selectRequestPhotos,
  selectVisibleFile,
  type PhotoSize,
} from './queries';

const UNATTACHED_LIFE = 7 * DAY;
const standalone = { householdId: null, requestId: null, position: 0 };

export async function storePhoto(context: Context, actor: Actor, upload: Buffer): Promise<Created> {
  const files = await normalise(upload);
  const id = newId();
  await transact(context, ({ db, now }) =>
    insertPhoto(
      db,
      {
        ...standalone,
        id,
        buildingId: actor.building.id,
        uploaderId: actor.id,
        audience: 'uploader',
        createdAt: now(),
      },
      files,
    ),
  );
  return { id };
}

export const readPhoto = async (
  { db }: Context,
  actor: Actor,
  id: string,
  size: PhotoSize,
): Promise<Buffer> => found(await selectVisibleFile(db, actor, id, size)).bytes;

export async function attachToRequest(
  { db }: Context,
  actor: Actor,
  ids: string[],
  request: { id: string; householdId: string },
): Promise<void> {
  for (const [position, id] of ids.entries()) {
    const placed = await placePhoto(db, actor.id, id, {
      audience: 'household',
      householdId: request.householdId,
      requestId: request.id,
      position,
    });
    if (!placed) throw refusalAt('photos', 'photo_missing');
  }
}

/** Lets the whole building see it. `field` is where the form shows a refusal. */
export async function publishPhoto(
  { db }: Context,
  actor: Actor,
  id: string,
  field: string,
): Promise<void> {
  const placed = await placePhoto(db, actor.id, id, { ...standalone, audience: 'building' });
  if (!placed) throw refusalAt(field, 'photo_missing');
}

export const photosOfRequest = async ({ db }: Context, requestId: string): Promise<string[]> =>
  (await selectRequestPhotos(db, { requestId })).map(({ id }) => id);

export const discardPhoto = ({ db }: Context, id: string): Promise<void> => deletePhoto(db, id);

export const sweepPhotos = ({ db, now }: Context): Promise<void> =>
  deleteUnattached(db, now() - UNATTACHED_LIFE);
