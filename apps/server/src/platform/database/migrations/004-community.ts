import type { Kysely } from 'kysely';
import { createIndex, createTable, inBuilding, integer, link, optionalLink, text } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'events', {
    ...inBuilding,
    title: text,
    description: text,
    start: integer,
    end: integer,
    venue: text,
    capacity: integer,
    exclusive: integer,
  });
  await createIndex(db, 'events', ['buildingId', 'end']);
  await createTable(
    db,
    'eventSignups',
    {
      eventId: link('events'),
      userId: link('users'),
      status: text,
      position: integer,
      at: integer,
    },
    ['eventId', 'userId'],
  );
  await createIndex(db, 'eventSignups', ['eventId', 'status', 'position']);

  await createTable(db, 'groups', { ...inBuilding, name: text, nameKey: text, description: text });
  await createIndex(db, 'groups', ['buildingId', 'nameKey'], { unique: true });
  await createTable(
    db,
    'groupMembers',
    { groupId: link('groups'), userId: link('users'), joinedAt: integer },
    ['groupId', 'userId'],
  );

  await createTable(db, 'announcements', {
    ...inBuilding,
    title: text,
    body: text,
    photoId: optionalLink('photos'),
    pinned: integer,
    publishedAt: integer,
  });
  await createIndex(db, 'announcements', ['buildingId', 'pinned', 'publishedAt', 'id']);
}
