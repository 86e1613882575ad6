import { formatLocalTime, stepLabels, type StatusEvent } from '@foyer/domain';
import { localTimeAt } from '@foyer/domain/scheduling';
import type { Actor } from '../../platform/actor';
import type { RequestRow, StepRow } from './queries';

export type Step = Pick<StatusEvent, 'action' | 'from' | 'reason'>;

const deeds: Record<StatusEvent['action'], string> = {
  create: 'made this request',
  confirm: 'confirmed this',
  accept: 'accepted the new time',
  decline: 'declined this',
  cancel: 'cancelled this',
  complete: 'marked this as completed',
  reschedule: 'moved this to another time',
  offer: 'offered another time',
  acknowledge: 'acknowledged this',
  start: 'started work on this',
  await_resident: 'asked the resident to reply',
  resolve: 'resolved this',
  reopen: 'reopened this',
  close: 'closed this',
};

/** "Sam Lee already confirmed this" */
export const alreadyDone = ({ name, action }: StepRow): string =>
  `${name} already ${deeds[action]}`;

/** Staff need the unit to know who a resident is. */
export const signature = (actor: Actor, request: RequestRow): string =>
  actor.role === 'staff' ? actor.name : `${actor.name} (${request.unitLabel})`;

function headline(actor: Actor, request: RequestRow, { action }: Step): string {
  if (action === 'await_resident') return 'Your reply is needed';
  if (action !== 'create') return stepLabels[action];
  if (actor.role === 'staff') return 'Booked for you';
  return request.priority === 'urgent' ? 'Urgent request' : 'New request';
}

export function describeStep(
  actor: Actor,
  request: RequestRow,
  step: Step,
): { title: string; body: string } {
  const { start } = request;
  const subject =
    start === null ? request.excerpt : formatLocalTime(localTimeAt(actor.building.timezone, start));
  return {
    title: `${headline(actor, request, step)}: ${request.title}`,
    body: [subject, signature(actor, request), step.reason].filter(Boolean).join(' · '),
  };
}
