import { expect, test } from 'vitest';
import { hoursOn, longestOpening, mergeWindows } from './opening-hours';

const windows = (text) => text.split(' ').map((window) => window.split('-'));

test("a date has its override's hours, or else its weekday's, or else none", () => {
  const hours = { weeklyHours: { mon: windows('09:00-17:00') }, overrides: { '2027-03-15': [] } };
  expect(hoursOn(hours, '2027-03-08')).toEqual(windows('09:00-17:00'));
  expect(hoursOn(hours, '2027-03-15')).toEqual([]);
  expect(hoursOn(hours, '2027-03-09')).toEqual([]);
});

test('merging joins what overlaps, touches or nests, and leaves its input alone', () => {
  const text = '15:00-16:00 11:00-12:00 09:00-11:00 09:30-10:00 11:30-13:00';
  const input = windows(text);
  expect(mergeWindows(input)).toEqual(windows('09:00-13:00 15:00-16:00'));
  expect(input).toEqual(windows(text));
});

test.each([
  ['no hours', {}, {}, 0],
  ['a split shift', { mon: windows('09:00-12:00 13:00-17:00') }, {}, 240],
  [
    'Sunday night into Monday',
    { sun: windows('22:00-24:00'), mon: windows('00:00-01:00') },
    {},
    180,
  ],
  [
    'a night into an override',
    { sun: windows('22:00-24:00') },
    { '2027-03-08': windows('00:00-03:00') },
    300,
  ],
])('the longest opening of %s', (_, weeklyHours, overrides, minutes) => {
  expect(longestOpening({ weeklyHours, overrides })).toBe(minutes);
});
