import type { Row, Tables } from '../database';

/** What belongs to one running install and not to its buildings. */
type Transient = 'setupTokens' | 'failedAttempts';
type BackedUp = Exclude<keyof Tables, Transient>;

/**
 * Each table's primary key, with parents before the tables that refer to them. The type makes a new
 * table a compile error until it is listed here.
 */
export const backedUpTables: { [Table in BackedUp]: (keyof Row<Table>)[] } = {
  buildings: ['id'],
  apartments: ['id'],
  households: ['id'],
  users: ['id'],
  sessions: ['id'],
  invites: ['id'],
  idempotencyKeys: ['userId', 'key'],
  photos: ['id'],
  photoFiles: ['photoId', 'size'],
  categories: ['id'],
  teams: ['id'],
  services: ['id'],
  closures: ['id'],
  requests: ['id'],
  bookings: ['requestId'],
  liftReservations: ['requestId'],
  liftHolds: ['buildingId', 'date', 'slot'],
  issues: ['requestId'],
  statusEvents: ['requestId', 'version'],
  messages: ['id'],
  notifications: ['id'],
  events: ['id'],
  eventSignups: ['eventId', 'userId'],
  groups: ['id'],
  groupMembers: ['groupId', 'userId'],
  announcements: ['id'],
};
