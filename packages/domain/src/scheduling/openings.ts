import { hoursOn, mergeWindows } from '../rules/opening-hours';
import type { Closure, Schedule } from '../schemas/schedule';
import { daysAfter, instantAt } from './zone';

export interface Calendar {
  zone: string;
  schedule: Schedule;
  /** The building's closures, as inclusive ranges of dates. */
  closures: Pick<Closure, 'from' | 'to'>[];
}

export type Opening = [opens: number, closes: number];

function ownOpenings({ zone, schedule, closures }: Calendar, date: string): Opening[] {
  if (closures.some(({ from, to }) => from <= date && date <= to)) return [];
  const openings = mergeWindows(hoursOn(schedule, date)).map(([opens, closes]): Opening => [
    instantAt(zone, date, opens),
    instantAt(zone, date, closes),
  ]);
  // A clock change can empty a window, or push it into its neighbour.
  return mergeWindows(openings.filter(([opens, closes]) => opens < closes));
}

/** A date's hours as instants. One that reaches midnight runs on into the next date's first. */
export function openingsOn(calendar: Calendar, date: string): Opening[] {
  const openings = ownOpenings(calendar, date);
  const last = openings.at(-1);
  if (!last) return openings;

  const midnight = instantAt(calendar.zone, date, '24:00');
  if (last[1] >= midnight) {
    const [morning] = ownOpenings(calendar, daysAfter(date, 1));
    if (morning && morning[0] <= midnight) last[1] = Math.max(last[1], morning[1]);
  }
  return openings;
}
