// Instants are epoch milliseconds. Temporal is exact but slow, so it is asked about each day of
// each zone once, and the rest is arithmetic.

import { Temporal } from 'temporal-polyfill';
import type { LocalTime } from '../schemas/fields';
import { clockTime, DAY, MINUTE, minutesOfDay } from '../wall-clock';
import { remember } from './remember';

const CACHED_ZONES = 64;
const CACHED_DAYS = 8192;

interface DayOffsets {
  before: number;
  after: number;
  changesAt: number;
}

function offsetsOn(zone: string, utcDay: number): DayOffsets {
  const start = Temporal.Instant.fromEpochMilliseconds(utcDay * DAY).toZonedDateTimeISO(zone);
  const before = start.offsetNanoseconds / 1e6;
  const after = start.add({ hours: 24 }).offsetNanoseconds / 1e6;
  const change = before === after ? null : start.getTimeZoneTransition('next');
  return { before, after, changesAt: change?.epochMilliseconds ?? Infinity };
}

const offsetsIn = remember(CACHED_ZONES, (zone: string) =>
  remember(CACHED_DAYS, (utcDay: number) => offsetsOn(zone, utcDay)),
);

function offsetAt(zone: string, instant: number): number {
  const { before, after, changesAt } = offsetsIn(zone)(Math.floor(instant / DAY));
  return instant < changesAt ? before : after;
}

const dateOfDay = remember(CACHED_DAYS, (day: number) =>
  new Date(day * DAY).toISOString().slice(0, 10),
);
const dayOfDate = remember(CACHED_DAYS, (date: string) => Date.parse(date) / DAY);
const clockTimes = Array.from({ length: DAY / MINUTE }, (_, minute) => clockTime(minute));

function readClock(sinceEpoch: number): LocalTime {
  const day = Math.floor(sinceEpoch / DAY);
  return { date: dateOfDay(day), time: clockTimes[Math.floor((sinceEpoch - day * DAY) / MINUTE)]! };
}

/** `addDays` from the cache, for loops over many dates. */
export const daysAfter = (date: string, days: number): string => dateOfDay(dayOfDate(date) + days);

/** What the wall clock in `zone` shows at `instant`. */
export const localTimeAt = (zone: string, instant: number): LocalTime =>
  readClock(instant + offsetAt(zone, instant));

export const utcOffsetMinutes = (zone: string, instant: number): number =>
  offsetAt(zone, instant) / MINUTE;

/**
 * When the wall clock in `zone` shows this date and time, which may be `24:00`. A time that a clock
 * change skips moves forward by the change; one that it repeats takes the earlier instant.
 */
export function instantAt(zone: string, date: string, time: string): number {
  const wall = dayOfDate(date) * DAY + minutesOfDay(time) * MINUTE;
  const shows = (instant: number): boolean => instant + offsetAt(zone, instant) === wall;
  const byOldOffset = wall - offsetAt(zone, wall - DAY);
  const byNewOffset = wall - offsetAt(zone, wall + DAY);
  return shows(byOldOffset) || !shows(byNewOffset) ? byOldOffset : byNewOffset;
}

/** The same text as `Date#toISOString`, several times sooner for whole minutes. */
export function isoInstant(instant: number): string {
  if (instant % MINUTE !== 0) return new Date(instant).toISOString();
  const { date, time } = readClock(instant);
  return `${date}T${time}:00.000Z`;
}

/** The IANA name as it is properly spelled, or null if this is not the name of a zone. */
export function canonicalZone(name: string): string | null {
  // Temporal also accepts offsets and whole timestamps, which follow no clock changes.
  if (!/^[a-z][\w+/-]*$/i.test(name)) return null;
  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    return null;
  }
}
