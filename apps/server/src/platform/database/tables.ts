// Only types that SQLite and PostgreSQL share: text, bytes and 64-bit integers. Instants are epoch
// milliseconds, and a flag is 0 or 1.
import type {
  Access,
  IssueKind,
  LiftPurpose,
  Misfit,
  NotificationCategory,
  Priority,
  RecordType,
  RequestKind,
  Role,
  SignupStatus,
  Status,
  StatusEvent,
} from '@foyer/domain';

export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

interface InBuilding {
  id: string;
  buildingId: string;
}

export interface Tables {
  buildings: {
    id: string;
    name: string;
    timezone: string;
    liftSlotMinutes: number;
    liftOpen: string;
    liftClose: string;
    maxLiftSlots: number;
    cancelCutoffHours: number;
  };
  setupTokens: { tokenHash: string };
  apartments: InBuilding & {
    unitLabel: string;
    /** The label in a form that sorts 2 before 10 and ignores case. */
    unitKey: string;
    searchText: string;
    settlementDate: string | null;
  };
  households: { id: string; apartmentId: string; movedOutAt: number | null };
  users: InBuilding & {
    apartmentId: string | null;
    householdId: string | null;
    role: Role;
    isAdmin: Flag;
    name: string;
    searchText: string;
    email: string;
    phone: string | null;
    passwordHash: string;
    active: Flag;
    /** JSON `Preferences`. */
    prefs: string;
    pushToken: string | null;
    createdAt: number;
  };
  sessions: { id: string; tokenHash: string; userId: string; createdAt: number };
  invites: InBuilding & {
    code: string;
    email: string;
    role: Role;
    isAdmin: Flag;
    apartmentId: string | null;
    householdId: string | null;
    /** Set on a reset code, which gives this account a new password and creates none. */
    resetsUserId: string | null;
    createdAt: number;
    expiresAt: number;
    usedAt: number | null;
  };
  failedAttempts: { subject: string; failures: number; expiresAt: number };
  idempotencyKeys: { userId: string; key: string; fingerprint: string; recordId: string };

  photos: InBuilding & {
    uploaderId: string;
    /** Who may see it. Staff see every household's. */
    audience: 'uploader' | 'household' | 'building';
    householdId: string | null;
    requestId: string | null;
    position: number;
    createdAt: number;
  };
  photoFiles: { photoId: string; size: 'full' | 'thumb'; bytes: Buffer };

  categories: InBuilding & { name: string; nameKey: string; icon: string; sort: number };
  teams: InBuilding & { name: string; nameKey: string; capacity: number };
  services: InBuilding & {
    categoryId: string;
    teamId: string | null;
    name: string;
    summary: string;
    description: string;
    priceNote: string;
    durationMin: number;
    /** JSON `Schedule`. */
    schedule: string;
    coverPhotoId: string | null;
    notePrompt: string;
    noteRequired: Flag;
    asksAccess: Flag;
    active: Flag;
  };
  closures: InBuilding & { from: string; to: string; reason: string };

  requests: InBuilding & {
    reference: string;
    kind: RequestKind;
    apartmentId: string;
    householdId: string;
    userId: string;
    serviceId: string | null;
    title: string;
    excerpt: string;
    status: Status;
    version: number;
    priority: Priority;
    offered: Flag;
    start: number | null;
    end: number | null;
    /** The end, and any buffer after it. */
    heldUntil: number | null;
    /** It is open before this instant and closed from it on, so one index finds either. */
    closesAt: number;
    unreadByStaff: number;
    unreadByHousehold: number;
    createdAt: number;
    /** The latest change of status or time. */
    updatedAt: number;
  };
  bookings: {
    requestId: string;
    note: string;
    access: Access;
    asksAccess: Flag;
    priceNote: string;
    /** Staff chose to keep it at this start, though it no longer fits for this cause. */
    keptStart: number | null;
    keptCause: Misfit['cause'] | null;
  };
  liftReservations: {
    requestId: string;
    date: string;
    /** JSON array of times. */
    slotStarts: string;
    purpose: LiftPurpose;
    itemNote: string;
  };
  liftHolds: { buildingId: string; date: string; slot: string; requestId: string };
  issues: { requestId: string; kind: IssueKind; location: string; description: string };
  statusEvents: {
    id: string;
    requestId: string;
    version: number;
    action: StatusEvent['action'];
    from: Status | null;
    to: Status;
    reason: string | null;
    start: number | null;
    byUserId: string;
    at: number;
  };
  messages: {
    id: string;
    requestId: string;
    senderId: string;
    body: string;
    clientKey: string | null;
    at: number;
  };
  notifications: {
    id: string;
    userId: string;
    category: NotificationCategory;
    title: string;
    body: string;
    recordType: RecordType;
    recordId: string;
    readAt: number | null;
    at: number;
  };

  events: InBuilding & {
    title: string;
    description: string;
    start: number;
    end: number;
    venue: string;
    capacity: number;
    exclusive: Flag;
  };
  eventSignups: {
    eventId: string;
    userId: string;
    status: SignupStatus;
    /** The order of joining, which is the order of promotion. */
    position: number;
    at: number;
  };
  groups: InBuilding & { name: string; nameKey: string; description: string };
  groupMembers: { groupId: string; userId: string; joinedAt: number };
  announcements: InBuilding & {
    title: string;
    body: string;
    photoId: string | null;
    pinned: Flag;
    publishedAt: number;
  };
}

export type Row<Table extends keyof Tables> = Tables[Table];
