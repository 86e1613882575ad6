import type { Kysely } from 'kysely';
import {
  bytes,
  createIndex,
  createTable,
  inBuilding,
  integer,
  link,
  optionalLink,
  optionalText,
  partOf,
  text,
} from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'photos', {
    ...inBuilding,
    uploaderId: link('users'),
    audience: text,
    householdId: optionalLink('households'),
    requestId: optionalText,
    position: integer,
    createdAt: integer,
  });
  await createIndex(db, 'photos', ['requestId', 'position']);
  await createIndex(db, 'photos', ['createdAt'], { where: `audience = 'uploader'` });
  await createTable(db, 'photoFiles', { photoId: partOf('photos'), size: text, bytes }, [
    'photoId',
    'size',
  ]);

  await createTable(db, 'categories', {
    ...inBuilding,
    name: text,
    nameKey: text,
    icon: text,
    sort: integer,
  });
  await createIndex(db, 'categories', ['buildingId', 'nameKey'], { unique: true });

  await createTable(db, 'teams', { ...inBuilding, name: text, nameKey: text, capacity: integer });
  await createIndex(db, 'teams', ['buildingId', 'nameKey'], { unique: true });

  await createTable(db, 'services', {
    ...inBuilding,
    categoryId: link('categories'),
    teamId: optionalLink('teams'),
    name: text,
    summary: text,
    description: text,
    priceNote: text,
    durationMin: integer,
    schedule: text,
    coverPhotoId: optionalLink('photos'),
    notePrompt: text,
    noteRequired: integer,
    asksAccess: integer,
    active: integer,
  });
  await createIndex(db, 'services', ['buildingId', 'id']);
  await createIndex(db, 'services', ['teamId']);

  await createTable(db, 'closures', { ...inBuilding, from: text, to: text, reason: text });
  await createIndex(db, 'closures', ['buildingId', 'to']);
}
