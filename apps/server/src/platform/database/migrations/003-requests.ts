import type { Kysely } from 'kysely';
import {
  createIndex,
  createTable,
  inBuilding,
  integer,
  link,
  optionalInteger,
  optionalLink,
  optionalText,
  primaryKey,
  text,
} from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'requests', {
    ...inBuilding,
    reference: text,
    kind: text,
    apartmentId: link('apartments'),
    householdId: link('households'),
    userId: link('users'),
    serviceId: optionalLink('services'),
    title: text,
    excerpt: text,
    status: text,
    version: integer,
    priority: text,
    offered: integer,
    start: optionalInteger,
    end: optionalInteger,
    heldUntil: optionalInteger,
    closesAt: integer,
    unreadByStaff: integer,
    unreadByHousehold: integer,
    createdAt: integer,
    updatedAt: integer,
  });
  await createIndex(db, 'requests', ['buildingId', 'reference'], { unique: true });
  await createIndex(db, 'requests', ['buildingId', 'closesAt', 'id']);
  await createIndex(db, 'requests', ['buildingId', 'createdAt', 'id']);
  await createIndex(db, 'requests', ['buildingId', 'kind', 'closesAt', 'id']);
  await createIndex(db, 'requests', ['buildingId', 'kind', 'createdAt', 'id']);
  await createIndex(db, 'requests', ['buildingId', 'start']);
  await createIndex(db, 'requests', ['buildingId', 'unreadByStaff'], {
    where: '"unreadByStaff" > 0',
  });
  await createIndex(db, 'requests', ['householdId', 'closesAt', 'id']);
  await createIndex(db, 'requests', ['householdId', 'createdAt', 'id']);
  await createIndex(db, 'requests', ['userId']);
  await createIndex(db, 'requests', ['serviceId', 'start', 'heldUntil', 'status', 'id'], {
    where: `status in ('requested', 'confirmed')`,
  });

  const detail = { requestId: link('requests') };
  await createTable(
    db,
    'bookings',
    {
      ...detail,
      note: text,
      access: text,
      asksAccess: integer,
      priceNote: text,
      keptStart: optionalInteger,
      keptCause: optionalText,
    },
    ['requestId'],
  );
  await createTable(
    db,
    'liftReservations',
    { ...detail, date: text, slotStarts: text, purpose: text, itemNote: text },
    ['requestId'],
  );
  await createTable(db, 'issues', { ...detail, kind: text, location: text, description: text }, [
    'requestId',
  ]);

  await createTable(
    db,
    'liftHolds',
    { buildingId: link('buildings'), date: text, slot: text, ...detail },
    ['buildingId', 'date', 'slot'],
  );
  await createIndex(db, 'liftHolds', ['requestId']);

  await createTable(
    db,
    'statusEvents',
    {
      id: text,
      ...detail,
      version: integer,
      action: text,
      from: optionalText,
      to: text,
      reason: optionalText,
      start: optionalInteger,
      byUserId: link('users'),
      at: integer,
    },
    ['requestId', 'version'],
  );

  await createTable(db, 'messages', {
    id: primaryKey,
    ...detail,
    senderId: link('users'),
    body: text,
    clientKey: optionalText,
    at: integer,
  });
  await createIndex(db, 'messages', ['requestId', 'at', 'id']);

  await createTable(db, 'notifications', {
    id: primaryKey,
    userId: link('users'),
    category: text,
    title: text,
    body: text,
    recordType: text,
    recordId: text,
    readAt: optionalInteger,
    at: integer,
  });
  await createIndex(db, 'notifications', ['userId', 'at', 'id']);
  await createIndex(db, 'notifications', ['userId', 'readAt'], { where: '"readAt" is null' });
  await createIndex(db, 'notifications', ['recordId', 'userId', 'readAt']);
}
