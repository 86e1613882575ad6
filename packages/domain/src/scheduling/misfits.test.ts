import { expect, test } from 'vitest';
import { MINUTE } from '../wall-clock';
import { findMisfits } from '.';
import { at, MONDAY, service, span } from './testing/examples';

const visit = (from, to, bufferMin = 0) => ({ ...span(from, to), bufferMin });

function causes(rules, ...bookings) {
  const holds = bookings.map(({ start, end, bufferMin }) => ({
    start,
    end: end + bufferMin * MINUTE,
  }));
  const misfits = findMisfits({ ...rules, holds }, bookings);
  return bookings.map((each) => misfits.find(({ booking }) => booking === each)?.cause ?? 'fits');
}

test('an earlier closing leaves later visits outside the hours', () => {
  expect(
    causes(service('09:00-15:00'), visit('14:00', '15:00', 30), visit('16:00', '17:00')),
  ).toEqual(['fits', 'outside_hours']);
});

test('a new break cuts through a visit', () => {
  expect(causes(service('09:00-12:00 13:00-17:00'), visit('11:30', '13:30'))).toEqual([
    'outside_hours',
  ]);
});

test('a closure or an empty override closes the date', () => {
  for (const change of [
    { closures: [{ from: MONDAY, to: MONDAY }] },
    { overrides: { [MONDAY]: [] } },
  ]) {
    expect(causes(service('09:00-17:00', change), visit('10:00', '11:00'))).toEqual(['closed']);
  }
});

test('lower capacity shows every booking that shares a crowded moment, buffers included', () => {
  const bookings = [visit('09:00', '10:00', 15), visit('10:00', '11:00'), visit('11:00', '12:00')];
  expect(causes(service('09:00-17:00'), ...bookings)).toEqual([
    'over_capacity',
    'over_capacity',
    'fits',
  ]);
});

test('a new step, duration or notice makes no misfit', () => {
  const rules = service('09:00-17:00', { durationMin: 240, noticeMin: 600, now: at('15:00') });
  expect(causes(rules, visit('16:10', '16:40'))).toEqual(['fits']);
});
