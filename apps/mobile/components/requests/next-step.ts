import { firstName } from '@/lib/utils/format';
import {
  formatLocalTime,
  isPastCutoff,
  limits,
  type RequestDetail,
  type Role,
  type Status,
} from '@foyer/domain';

type Steps = Partial<Record<Status, string>>;

const forResident: Steps = {
  requested:
    "Your time is held. The concierge will confirm it, and you'll be told here and in your Inbox.",
  confirmed: "You're all set.",
  declined: "The concierge couldn't take this one.",
  completed: 'All done. Write below if anything needs a second look.',
  cancelled: 'This was cancelled, and its time is free again.',
  submitted: 'The concierge has it, and will tell you here and in your Inbox what happens next.',
  acknowledged: 'The concierge has seen it and is arranging the work.',
  in_progress: 'The work is under way.',
  awaiting_resident: 'The concierge is waiting to hear from you. Reply below.',
  resolved: `Not fixed after all? You can reopen it within ${limits.reopenDays} days of this.`,
  closed: 'This issue is closed.',
};

const forStaff: Steps = {
  requested: 'The time is held and waiting for your answer.',
  submitted: 'Nobody has answered this yet.',
  awaiting_resident: 'Waiting to hear from the resident.',
  resolved: `The resident may reopen it for ${limits.reopenDays} days, unless you close it.`,
};

function staffStep({ offered, overdue, status, residentName }: RequestDetail): string | undefined {
  if (overdue) {
    return status === 'requested'
      ? 'Its start has passed, and it was never confirmed.'
      : 'Its time has passed. Mark it completed if the visit took place.';
  }
  return offered
    ? `This time is held until ${firstName(residentName)} answers your offer.`
    : forStaff[status];
}

function residentStep(request: RequestDetail, now: number): string | undefined {
  const { offered, overdue, open, status, cancelByLocal } = request;
  if (offered && overdue) return 'The time that was offered has passed. Pick another, or cancel.';
  if (offered)
    return 'The concierge has offered this time instead. Accept it, pick another, or cancel.';
  if (overdue && status === 'requested')
    return 'Its time has passed without an answer. Ask the concierge below.';
  if (!open && status === 'confirmed') return 'This has taken place.';
  if (!open || !cancelByLocal) return forResident[status];
  const cancelling = isPastCutoff(request, now)
    ? "It's now too close to cancel here, but you can ask the concierge."
    : `You can cancel until ${formatLocalTime(cancelByLocal)}.`;
  return `${forResident[status]} ${cancelling}`;
}

/** Where a request stands and what happens next, in plain words. */
export const nextStep = (request: RequestDetail, role: Role, now: number): string | undefined =>
  role === 'staff' ? staffStep(request) : residentStep(request, now);
