import { Schedule } from '../../schemas/schedule';
import { weekdays } from '../../wall-clock';
import { instantAt } from '../zone';

export const SYDNEY = 'Australia/Sydney';
export const MONDAY = '2027-03-08';

export const at = (time, date = MONDAY) => instantAt(SYDNEY, date, time);
export const span = (from, to, date = MONDAY) => ({ start: at(from, date), end: at(to, date) });

/** A service in Sydney with the same `hours` every day, such as `09:00-12:00 13:00-17:00`. */
export function service(hours, options = {}) {
  const {
    zone = SYDNEY,
    durationMin = 60,
    holds = [],
    closures = [],
    ignoreNotice,
    ...rest
  } = options;
  const { now = Date.parse('2027-03-01'), ...scheduleOptions } = rest;
  const windows = hours.split(' ').map((window) => window.split('-'));
  const schedule = Schedule.parse({
    weeklyHours: Object.fromEntries(weekdays.map((day) => [day, windows])),
    stepMin: durationMin,
    noticeMin: 0,
    horizonDays: 365,
    ...scheduleOptions,
  });
  return {
    zone,
    durationMin,
    schedule,
    capacity: schedule.capacity,
    holds,
    closures,
    now,
    ignoreNotice,
  };
}
