import { describe, expect, test } from 'vitest';
import { clockTime, DAY } from '../wall-clock';
import { canonicalZone, instantAt, isoInstant, localTimeAt, utcOffsetMinutes } from '.';
import { plusDays, resolve, TICK, TICK_MIN, zoned } from './testing/model';
import { awkwardDates } from './testing/scenarios';

describe.each(awkwardDates)('%s around %s', (zone, date) => {
  test('reads the wall clock as Temporal does', () => {
    for (let tick = Date.parse(date) - DAY; tick < Date.parse(date) + 2 * DAY; tick += TICK) {
      for (const instant of [tick - 1, tick]) {
        const local = localTimeAt(zone, instant);
        const expected = zoned(zone, instant);
        expect(`${local.date}T${local.time}`).toBe(expected.toString().slice(0, 16));
        expect(utcOffsetMinutes(zone, instant)).toBe(expected.offsetNanoseconds / 60e9);
      }
    }
  });

  test('resolves skipped and repeated times as Temporal does', () => {
    for (const day of [plusDays(date, -1), date]) {
      for (let minutes = 0; minutes <= 1440; minutes += TICK_MIN) {
        expect(instantAt(zone, day, clockTime(minutes))).toBe(resolve(zone, day, minutes));
      }
    }
  });
});

test.each(['2027-04-03T23:00:00.000Z', '2027-04-03T23:00:59.999Z', '1950-01-01T00:05:00.000Z'])(
  'writes %s as Date does',
  (text) => expect(isoInstant(Date.parse(text))).toBe(text),
);

test('spells a zone properly', () => {
  expect(canonicalZone('australia/sydney')).toBe('Australia/Sydney');
  expect(canonicalZone('utc')).toBe('UTC');
});

test.each(['', 'Sydney', 'Mars/Olympus', '+10:00', '2027-01-01T00:00Z'])(
  '%j is not a zone',
  (name) => {
    expect(canonicalZone(name)).toBeNull();
  },
);
