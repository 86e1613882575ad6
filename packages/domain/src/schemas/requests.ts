import * as z from 'zod';
import { limits } from '../limits';
import { Role } from './accounts';
import { Access, Version } from './bookings';
import { LocalTime, pageOf, PageQuery, requiredText, SearchQuery, text } from './fields';
import { IssueKind, Priority } from './issues';
import { LiftPurpose } from './lift';

export const RequestKind = z.enum(['booking', 'lift', 'issue']);
export type RequestKind = z.infer<typeof RequestKind>;

export const Status = z.enum([
  'requested',
  'confirmed',
  'declined',
  'completed',
  'cancelled',
  'submitted',
  'acknowledged',
  'in_progress',
  'awaiting_resident',
  'resolved',
  'closed',
]);
export type Status = z.infer<typeof Status>;

export const Action = z.enum([
  'confirm',
  'accept',
  'decline',
  'cancel',
  'complete',
  'reschedule',
  'offer',
  'acknowledge',
  'start',
  'await_resident',
  'resolve',
  'reopen',
  'close',
]);
export type Action = z.infer<typeof Action>;

export const RequestSummary = z.object({
  id: z.string(),
  reference: z.string(),
  recordType: RequestKind,
  title: z.string(),
  /** The opening words of the note or description. */
  excerpt: z.string(),
  serviceId: z.string().nullable(),
  status: Status,
  version: z.number(),
  priority: Priority,
  open: z.boolean(),
  /** Staff moved it to this time, and the household has yet to answer. */
  offered: z.boolean(),
  /** Still `requested` after its start, or a booking still `confirmed` after its end. */
  overdue: z.boolean(),
  /** Messages from the other side that the reader's side has not opened. */
  unreadCount: z.number(),
  start: z.string().nullable(),
  end: z.string().nullable(),
  startLocal: LocalTime.nullable(),
  endLocal: LocalTime.nullable(),
  /** The last instant at which the household may cancel or move it. */
  cancelBy: z.string().nullable(),
  reopenUntil: z.string().nullable(),
  userId: z.string(),
  residentName: z.string(),
  apartmentId: z.string(),
  unitLabel: z.string(),
  createdAt: z.string(),
  createdLocal: LocalTime,
  updatedAt: z.string(),
});
export type RequestSummary = z.infer<typeof RequestSummary>;

export const StatusEvent = z.object({
  id: z.string(),
  action: z.enum(['create', ...Action.options]),
  from: Status.nullable(),
  to: Status,
  reason: z.string().nullable(),
  /** The start that this step set, if it set one. */
  startLocal: LocalTime.nullable(),
  byUserId: z.string(),
  byName: z.string(),
  byRole: Role,
  at: z.string(),
  atLocal: LocalTime,
});
export type StatusEvent = z.infer<typeof StatusEvent>;

const detail = RequestSummary.extend({
  residentPhone: z.string().nullable(),
  cancelByLocal: LocalTime.nullable(),
  photos: z.array(z.string()),
  /** Oldest first. */
  timeline: z.array(StatusEvent),
});

export const RequestDetail = z.discriminatedUnion('recordType', [
  detail.extend({
    recordType: z.literal('booking'),
    note: z.string(),
    access: Access,
    asksAccess: z.boolean(),
    priceNote: z.string(),
  }),
  detail.extend({
    recordType: z.literal('lift'),
    date: z.string(),
    slotStarts: z.array(z.string()),
    purpose: LiftPurpose,
    itemNote: z.string(),
  }),
  detail.extend({
    recordType: z.literal('issue'),
    kind: IssueKind,
    location: z.string(),
    description: z.string(),
  }),
]);
export type RequestDetail = z.infer<typeof RequestDetail>;

/** `upcoming` is the open bookings and lift reservations that have not ended, soonest first. */
export const RequestState = z.enum(['open', 'closed', 'upcoming']);
export type RequestState = z.infer<typeof RequestState>;

export const RequestsQuery = PageQuery.extend({ state: RequestState.optional() });

export const Reason = requiredText(limits.reasonLength, 'Give the resident a reason');

export const StatusInput = z.object({
  from: Status,
  to: Status,
  reason: text(limits.reasonLength).optional(),
  version: Version,
});
export type StatusInput = z.input<typeof StatusInput>;

export const QueueFilter = z.enum(['all', 'needs_action', 'unread', ...RequestKind.options]);
export type QueueFilter = z.infer<typeof QueueFilter>;

export const QueueQuery = SearchQuery.extend({ filter: QueueFilter.default('all') });

export const QueuePage = pageOf(RequestSummary).extend({
  counts: z.record(QueueFilter, z.number()),
});
export type QueuePage = z.infer<typeof QueuePage>;

/** An upcoming booking that the hours or capacity, as they are now, would not allow. */
export const Misfit = RequestSummary.extend({
  cause: z.enum(['closed', 'outside_hours', 'over_capacity']),
});
export type Misfit = z.infer<typeof Misfit>;

export const MessageInput = z.object({
  body: requiredText(limits.textLength, 'Write a message first'),
});

export const Message = z.object({
  id: z.string(),
  recordType: RequestKind,
  recordId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  senderRole: Role,
  body: z.string(),
  at: z.string(),
  atLocal: LocalTime,
  /** The Idempotency-Key that it was sent with, by which a sender recognises its own message. */
  clientKey: z.string().nullable(),
});
export type Message = z.infer<typeof Message>;
