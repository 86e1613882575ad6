import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { rooms } from '../../platform/live';
import { notify } from '../notifications';
import type { RequestRow } from './queries';

export const roomsFollowing = ({ id, buildingId, householdId }: RequestRow): string[] => [
  rooms.record(id),
  rooms.staff(buildingId),
  rooms.household(householdId),
];

export function notifyOtherSide(
  context: Context,
  actor: Actor,
  { id, kind, householdId }: RequestRow,
  words: { title: string; body: string },
): Promise<void> {
  const audience = actor.role === 'staff' ? { householdId } : ({ everyone: 'staff' } as const);
  return notify(context, actor.building, audience, {
    ...words,
    category: 'requests',
    recordType: kind,
    recordId: id,
  });
}
