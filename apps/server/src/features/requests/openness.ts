import { DAY, limits } from '@foyer/domain';
import type { Row } from '../../platform/database';

type Progress = Pick<Row<'requests'>, 'kind' | 'status' | 'start' | 'end' | 'updatedAt'>;

export const NEVER = Number.MAX_SAFE_INTEGER;

export const reopenDeadline = ({ status, updatedAt }: Progress): number | null =>
  status === 'resolved' ? updatedAt + limits.reopenDays * DAY : null;

/** When it stops listing as open, if nobody touches it. No status changes by itself. */
export function closesAt(request: Progress): number {
  switch (request.status) {
    case 'declined':
    case 'cancelled':
    case 'completed':
    case 'closed':
      return request.updatedAt;
    case 'resolved':
      // The deadline itself is still in time.
      return reopenDeadline(request)! + 1;
    case 'confirmed':
      return request.kind === 'lift' ? request.end! : NEVER;
    default:
      return NEVER;
  }
}

export const isOverdue = ({ kind, status, start, end }: Progress, now: number): boolean =>
  status === 'requested'
    ? start! < now
    : status === 'confirmed' && kind === 'booking' && end! < now;
