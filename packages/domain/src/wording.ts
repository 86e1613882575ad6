// Words that the app's screens and the server's notifications must agree on.
import type { LocalTime } from './schemas/fields';
import type { IssueKind } from './schemas/issues';
import type { LiftPurpose } from './schemas/lift';
import type { Status, StatusEvent } from './schemas/requests';
import { weekdayOf, type Weekday } from './wall-clock';

export const weekdayNames: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const monthNames = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const monthName = (date: string): string => monthNames[Number(date.slice(5, 7)) - 1]!;
export const dayOfMonth = (date: string): number => Number(date.slice(8));
export const shortWeekday = (date: string): string => weekdayNames[weekdayOf(date)].slice(0, 3);

/** "Sun 4 Apr" */
export const formatDay = (date: string): string =>
  `${shortWeekday(date)} ${dayOfMonth(date)} ${monthName(date).slice(0, 3)}`;

/** "Sun 4 Apr, 09:00" */
export const formatLocalTime = ({ date, time }: LocalTime): string => `${formatDay(date)}, ${time}`;

export const statusLabels: Record<Status, string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  declined: 'Declined',
  completed: 'Completed',
  cancelled: 'Cancelled',
  submitted: 'Submitted',
  acknowledged: 'Acknowledged',
  in_progress: 'In progress',
  awaiting_resident: 'Awaiting resident',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const stepLabels: Record<StatusEvent['action'], string> = {
  create: 'Created',
  confirm: 'Confirmed',
  accept: 'New time accepted',
  decline: 'Declined',
  cancel: 'Cancelled',
  complete: 'Completed',
  reschedule: 'Rescheduled',
  offer: 'Another time offered',
  acknowledge: 'Acknowledged',
  start: 'In progress',
  await_resident: 'Awaiting resident',
  resolve: 'Resolved',
  reopen: 'Reopened',
  close: 'Closed',
};

export const liftPurposeLabels: Record<LiftPurpose, string> = {
  move_in: 'Move-in',
  furniture_delivery: 'Furniture delivery',
  other: 'Other',
};

export const issueKindLabels: Record<IssueKind, string> = {
  defect: 'Defect',
  maintenance: 'Maintenance',
};

/** The form in which text is searched: without case or accents. */
export const foldForSearch = (value: string): string =>
  value
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
