import { sql, type Kysely } from 'kysely';
import { isPostgres } from '../dialects';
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
  await createTable(db, 'buildings', {
    id: primaryKey,
    name: text,
    timezone: text,
    liftSlotMinutes: integer,
    liftOpen: text,
    liftClose: text,
    maxLiftSlots: integer,
    cancelCutoffHours: integer,
  });
  await createTable(db, 'setupTokens', { tokenHash: primaryKey });

  await createTable(db, 'apartments', {
    ...inBuilding,
    unitLabel: text,
    unitKey: text,
    searchText: text,
    settlementDate: optionalText,
  });
  await createIndex(db, 'apartments', ['buildingId', 'unitKey'], { unique: true });

  await createTable(db, 'households', {
    id: primaryKey,
    apartmentId: link('apartments'),
    movedOutAt: optionalInteger,
  });
  await createIndex(db, 'households', ['apartmentId'], {
    unique: true,
    where: '"movedOutAt" is null',
  });

  await createTable(db, 'users', {
    ...inBuilding,
    apartmentId: optionalLink('apartments'),
    householdId: optionalLink('households'),
    role: text,
    isAdmin: integer,
    name: text,
    searchText: text,
    email: text,
    phone: optionalText,
    passwordHash: text,
    active: integer,
    prefs: text,
    pushToken: optionalText,
    createdAt: integer,
  });
  await createIndex(db, 'users', ['email'], { unique: true, where: 'active = 1' });
  await createIndex(db, 'users', ['email', 'active']);
  await createIndex(db, 'users', ['buildingId', 'role']);
  await createIndex(db, 'users', ['buildingId', 'searchText', 'id']);
  await createIndex(db, 'users', ['householdId']);
  await createIndex(db, 'users', ['apartmentId']);

  await createTable(db, 'sessions', {
    id: primaryKey,
    tokenHash: text,
    userId: link('users'),
    createdAt: integer,
  });
  await createIndex(db, 'sessions', ['tokenHash'], { unique: true });
  await createIndex(db, 'sessions', ['userId']);

  await createTable(db, 'invites', {
    ...inBuilding,
    code: text,
    email: text,
    role: text,
    isAdmin: integer,
    apartmentId: optionalLink('apartments'),
    householdId: optionalLink('households'),
    resetsUserId: optionalLink('users'),
    createdAt: integer,
    expiresAt: integer,
    usedAt: optionalInteger,
  });
  await createIndex(db, 'invites', ['code'], { unique: true });
  await createIndex(db, 'invites', ['buildingId', 'createdAt', 'id'], {
    where: '"usedAt" is null',
  });
  await createIndex(db, 'invites', ['apartmentId']);

  await createTable(db, 'failedAttempts', {
    subject: primaryKey,
    failures: integer,
    expiresAt: integer,
  });
  await createTable(
    db,
    'idempotencyKeys',
    { userId: link('users'), key: text, fingerprint: text, recordId: text },
    ['userId', 'key'],
  );

  // Socket.IO's PostgreSQL adapter passes large events between processes through this table.
  if (isPostgres(db)) {
    await sql`create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  }
}
