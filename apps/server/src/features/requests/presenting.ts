import {
  HOUR,
  type LocalTime,
  type RequestDetail,
  type RequestSummary,
  type StatusEvent,
} from '@foyer/domain';
import { isoInstant, localTimeAt } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { found } from '../../platform/errors';
import { photosOfRequest } from '../photos';
import { isOverdue, reopenDeadline } from './openness';
import {
  selectBooking,
  selectIssue,
  selectLift,
  selectPhone,
  selectTimeline,
  selectVisible,
  type RequestRow,
  type StepRow,
} from './queries';

const isoOrNull = (instant: number | null): string | null =>
  instant === null ? null : isoInstant(instant);

const localOrNull = (zone: string, instant: number | null): LocalTime | null =>
  instant === null ? null : localTimeAt(zone, instant);

const cancelDeadline = ({ start }: RequestRow, { building }: Actor): number | null =>
  start === null ? null : start - building.cancelCutoffHours * HOUR;

export function presentSummary(row: RequestRow, reader: Actor, now: number): RequestSummary {
  const zone = reader.building.timezone;
  return {
    id: row.id,
    reference: row.reference,
    recordType: row.kind,
    title: row.title,
    excerpt: row.excerpt,
    serviceId: row.serviceId,
    status: row.status,
    version: row.version,
    priority: row.priority,
    open: row.closesAt > now,
    offered: Boolean(row.offered),
    overdue: isOverdue(row, now),
    unreadCount: reader.role === 'staff' ? row.unreadByStaff : row.unreadByHousehold,
    start: isoOrNull(row.start),
    end: isoOrNull(row.end),
    startLocal: localOrNull(zone, row.start),
    endLocal: localOrNull(zone, row.end),
    cancelBy: isoOrNull(cancelDeadline(row, reader)),
    reopenUntil: isoOrNull(reopenDeadline(row)),
    userId: row.userId,
    residentName: row.residentName,
    apartmentId: row.apartmentId,
    unitLabel: row.unitLabel,
    createdAt: isoInstant(row.createdAt),
    createdLocal: localTimeAt(zone, row.createdAt),
    updatedAt: isoInstant(row.updatedAt),
  };
}

const presentStep = (step: StepRow, zone: string): StatusEvent => ({
  id: step.id,
  action: step.action,
  from: step.from,
  to: step.to,
  reason: step.reason,
  startLocal: localOrNull(zone, step.start),
  byUserId: step.byUserId,
  byName: step.name,
  byRole: step.role,
  at: isoInstant(step.at),
  atLocal: localTimeAt(zone, step.at),
});

export const findRequest = async ({ db }: Context, actor: Actor, id: string): Promise<RequestRow> =>
  found(await selectVisible(db, actor, id));

export const mayReadRequest = async ({ db }: Context, actor: Actor, id: string): Promise<boolean> =>
  (await selectVisible(db, actor, id)) !== undefined;

export async function getRequest(
  context: Context,
  actor: Actor,
  id: string,
): Promise<RequestDetail> {
  const { db } = context;
  const zone = actor.building.timezone;
  const row = await findRequest(context, actor, id);
  const [resident] = await selectPhone(db, { id: row.userId });
  const shared = {
    ...presentSummary(row, actor, context.now()),
    residentPhone: resident!.phone,
    cancelByLocal: localOrNull(zone, cancelDeadline(row, actor)),
    photos: await photosOfRequest(context, id),
    timeline: (await selectTimeline(db, { id })).map((step) => presentStep(step, zone)),
  };

  switch (row.kind) {
    case 'booking': {
      const booking = (await selectBooking(db, { id }))[0]!;
      return {
        ...shared,
        ...booking,
        recordType: 'booking',
        asksAccess: Boolean(booking.asksAccess),
      };
    }
    case 'lift': {
      const lift = (await selectLift(db, { id }))[0]!;
      return { ...shared, ...lift, recordType: 'lift', slotStarts: JSON.parse(lift.slotStarts) };
    }
    case 'issue':
      return { ...shared, ...(await selectIssue(db, { id }))[0]!, recordType: 'issue' };
  }
}
