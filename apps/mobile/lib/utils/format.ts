import {
  DAY,
  daysBetween,
  formatDay,
  HOUR,
  MINUTE,
  type LocalTime,
  type User,
} from '@foyer/domain';

/** "1 service", "3 services" */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** Facts on one line, leaving out those that are missing. */
export const facts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

const nearDays: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Sun 4 Apr", or with the year where it could be mistaken. */
export function relativeDay(date: string, today: string): string {
  const distance = daysBetween(today, date);
  const year = Math.abs(distance) > 180 ? ` ${date.slice(0, 4)}` : '';
  return nearDays[distance] ?? formatDay(date) + year;
}

export const relativeTime = ({ date, time }: LocalTime, today: string): string =>
  `${relativeDay(date, today)}, ${time}`;

export function formatSpan(start: LocalTime, end: LocalTime, today: string): string {
  const endsWithinADay =
    end.date === start.date || (daysBetween(start.date, end.date) === 1 && end.time < start.time);
  return endsWithinADay
    ? `${relativeTime(start, today)}–${end.time}`
    : `${relativeTime(start, today)} – ${relativeTime(end, today)}`;
}

export function formatAge(elapsed: number): string {
  if (elapsed < MINUTE) return 'just now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)} h ago`;
  return `${counted(Math.floor(elapsed / DAY), 'day')} ago`;
}

export const firstName = (name: string): string => name.split(/\s+/)[0] ?? name;

export const initials = (name: string): string =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

export const unitName = (unitLabel: string): string =>
  /^\p{L}{2,}\s/u.test(unitLabel) ? unitLabel : `Unit ${unitLabel}`;

/** Where someone belongs: their unit, or their job at the desk. */
export const placeOf = ({ unitLabel, isAdmin }: Pick<User, 'unitLabel' | 'isAdmin'>): string =>
  unitLabel ? unitName(unitLabel) : isAdmin ? 'Admin' : 'Concierge';

/** "Sun 4 Apr 2027" */
export const formatDate = (date: string): string => `${formatDay(date)} ${date.slice(0, 4)}`;
