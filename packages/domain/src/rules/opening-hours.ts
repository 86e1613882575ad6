import type { OpeningWindow, Schedule } from '../schemas/schedule';
import { addDays, minutesOfDay, weekdayOf, weekdays } from '../wall-clock';

type Hours = Pick<Schedule, 'weeklyHours' | 'overrides'>;

export const hoursOn = ({ weeklyHours, overrides }: Hours, date: string): OpeningWindow[] =>
  overrides[date] ?? weeklyHours[weekdayOf(date)] ?? [];

/** A date's windows in order, with those that overlap or touch joined. */
export function mergeWindows<Edge extends string | number>(
  windows: [Edge, Edge][],
): [Edge, Edge][] {
  const merged: [Edge, Edge][] = [];
  for (const [opens, closes] of [...windows].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const last = merged.at(-1);
    if (!last || opens > last[1]) merged.push([opens, closes]);
    else if (closes > last[1]) last[1] = closes;
  }
  return merged;
}

function longestFrom(day: OpeningWindow[] = [], nextDay: OpeningWindow[] = []): number {
  const [morning] = mergeWindows(nextDay);
  const afterMidnight = morning?.[0] === '00:00' ? minutesOfDay(morning[1]) : 0;
  const lengths = mergeWindows(day).map(
    ([opens, closes]) =>
      minutesOfDay(closes) - minutesOfDay(opens) + (closes === '24:00' ? afterMidnight : 0),
  );
  return Math.max(0, ...lengths);
}

/** The minutes of the longest unbroken opening, counting one that runs past midnight. */
export function longestOpening(hours: Hours): number {
  const weekly = weekdays.map((day, index) =>
    longestFrom(hours.weeklyHours[day], hours.weeklyHours[weekdays[(index + 1) % 7]!]),
  );
  const dated = Object.keys(hours.overrides)
    .flatMap((date) => [addDays(date, -1), date])
    .map((date) => longestFrom(hoursOn(hours, date), hoursOn(hours, addDays(date, 1))));
  return Math.max(...weekly, ...dated);
}
