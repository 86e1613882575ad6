import { sql } from 'kysely';
import type { Actor } from '../../platform/actor';
import { prepared, type Db, type Row } from '../../platform/database';

export type PhotoSize = Row<'photoFiles'>['size'];
export type Placement = Pick<Row<'photos'>, 'audience' | 'householdId' | 'requestId' | 'position'>;

const unattached = sql<boolean>`audience = 'uploader'`;

export async function insertPhoto(
  db: Db,
  photo: Row<'photos'>,
  files: Record<PhotoSize, Buffer>,
): Promise<void> {
  await db.insertInto('photos').values(photo).execute();
  await db
    .insertInto('photoFiles')
    .values([
      { photoId: photo.id, size: 'full', bytes: files.full },
      { photoId: photo.id, size: 'thumb', bytes: files.thumb },
    ])
    .execute();
}

export const selectVisibleFile = (
  db: Db,
  actor: Actor,
  id: string,
  size: PhotoSize,
): Promise<{ bytes: Buffer } | undefined> =>
  db
    .selectFrom('photos')
    .innerJoin('photoFiles', 'photoId', 'photos.id')
    .select('bytes')
    .where('photos.id', '=', id)
    .where('size', '=', size)
    .where('buildingId', '=', actor.building.id)
    .where((eb) =>
      eb.or([
        eb('uploaderId', '=', actor.id),
        eb('audience', '=', 'building'),
        actor.householdId
          ? eb('householdId', '=', actor.householdId)
          : eb('audience', '=', 'household'),
      ]),
    )
    .executeTakeFirst();

/** False unless this person uploaded it and it is still unattached. */
export async function placePhoto(
  db: Db,
  uploaderId: string,
  id: string,
  placement: Placement,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('photos')
    .set(placement)
    .where('id', '=', id)
    .where('uploaderId', '=', uploaderId)
    .where(unattached)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const selectRequestPhotos = prepared((db, { requestId }: { requestId: string }) =>
  db.selectFrom('photos').select('id').where('requestId', '=', requestId).orderBy('position'),
);

export async function deletePhoto(db: Db, id: string): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', id).execute();
}

export async function deleteUnattached(db: Db, uploadedBefore: number): Promise<void> {
  await db.deleteFrom('photos').where(unattached).where('createdAt', '<', uploadedBefore).execute();
}
