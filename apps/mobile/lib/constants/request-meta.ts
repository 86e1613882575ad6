import type { Access, Action, RequestKind, Status } from '@foyer/domain';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';

export const statusTones: Record<Status, Tone> = {
  requested: 'attention',
  confirmed: 'good',
  declined: 'bad',
  completed: 'info',
  cancelled: 'muted',
  submitted: 'attention',
  acknowledged: 'info',
  in_progress: 'info',
  awaiting_resident: 'attention',
  resolved: 'good',
  closed: 'muted',
};

export const kindMeta: Record<RequestKind, { noun: string; icon: IconName; tone: Tone }> = {
  booking: { noun: 'Booking', icon: 'bell', tone: 'brand' },
  lift: { noun: 'Reservation', icon: 'lift', tone: 'info' },
  issue: { noun: 'Issue', icon: 'wrench', tone: 'attention' },
};

export const actionMeta: Record<Action, { label: string; look: 'primary' | 'outline' | 'danger' }> =
  {
    confirm: { label: 'Confirm', look: 'primary' },
    accept: { label: 'Accept New Time', look: 'primary' },
    complete: { label: 'Mark Completed', look: 'primary' },
    offer: { label: 'Offer Another Time', look: 'outline' },
    reschedule: { label: 'Reschedule', look: 'outline' },
    decline: { label: 'Decline', look: 'danger' },
    cancel: { label: 'Cancel', look: 'danger' },
    acknowledge: { label: 'Acknowledge', look: 'outline' },
    start: { label: 'Start Work', look: 'primary' },
    await_resident: { label: 'Wait for Resident', look: 'outline' },
    resolve: { label: 'Mark Resolved', look: 'primary' },
    reopen: { label: 'Reopen', look: 'outline' },
    close: { label: 'Close Issue', look: 'outline' },
  };

export const accessMeta: Record<
  Access,
  { label: string; forStaff: string; description: string; icon: IconName }
> = {
  home: {
    label: "I'll be home",
    forStaff: 'Resident will be home',
    description: 'We knock and wait.',
    icon: 'home',
  },
  concierge_entry: {
    label: 'Let concierge in',
    forStaff: 'Concierge may enter',
    description: 'We use the building key and lock up after.',
    icon: 'key',
  },
};
