import { expect, test } from 'vitest';
import { ClosureInput, Schedule, SlotsQuery } from './schedule';

const refusedAt = (schema, input) => schema.safeParse(input).error?.issues[0].path.join('.');

test('a schedule needs only its weekly hours', () => {
  expect(Schedule.parse({ weeklyHours: {} })).toEqual({
    weeklyHours: {},
    overrides: {},
    stepMin: 30,
    bufferMin: 0,
    noticeMin: 120,
    horizonDays: 60,
    capacity: 1,
  });
});

test.each([
  ['weeklyHours.mon.0', { weeklyHours: { mon: [['17:00', '09:00']] } }],
  ['weeklyHours.mon.0', { weeklyHours: { mon: [['09:00', '09:00']] } }],
  ['weeklyHours.mon.0.0', { weeklyHours: { mon: [['24:00', '24:00']] } }],
  ['weeklyHours.mon.0.1', { weeklyHours: { mon: [['09:00', '24:30']] } }],
  ['overrides.2027-02-29', { overrides: { '2027-02-29': [] } }],
  ['stepMin', { stepMin: 4 }],
  ['stepMin', { stepMin: 7.5 }],
  ['bufferMin', { bufferMin: -1 }],
  ['horizonDays', { horizonDays: 366 }],
  ['capacity', { capacity: 0 }],
])('a schedule is refused at %s for %j', (path, fields) => {
  expect(refusedAt(Schedule, { weeklyHours: {}, ...fields })).toBe(path);
});

test('slots can be asked for 62 days at a time', () => {
  expect(SlotsQuery.safeParse({ from: '2027-07-01', to: '2027-08-31' }).success).toBe(true);
  expect(refusedAt(SlotsQuery, { from: '2027-07-01', to: '2027-09-01' })).toBe('to');
});

test("a closure may last one day, but can't end before it begins", () => {
  expect(ClosureInput.safeParse({ from: '2027-07-02', to: '2027-07-02' }).success).toBe(true);
  expect(refusedAt(ClosureInput, { from: '2027-07-02', to: '2027-07-01' })).toBe('to');
});
