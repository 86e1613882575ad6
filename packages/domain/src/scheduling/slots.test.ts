import { describe, expect, test } from 'vitest';
import { judgeStart, listSlots, nextFreeSlot } from '.';
import { at, MONDAY, service, span } from './testing/examples';

const dayOf = (rules, date = MONDAY) => listSlots(rules, date, date)[0];
const times = (rules, date = MONDAY) =>
  dayOf(rules, date)
    .slots.map((slot) => slot.time)
    .join(' ');

describe('opening hours', () => {
  test('each shift has its own starts', () => {
    expect(times(service('11:00-12:00 14:00-15:00', { durationMin: 20 }))).toBe(
      '11:00 11:20 11:40 14:00 14:20 14:40',
    );
  });

  test('starts step from the opening, not from the hour', () => {
    expect(times(service('07:30-09:30', { zone: 'Asia/Kolkata' }))).toBe('07:30 08:30');
  });

  test('windows that overlap or touch are one window', () => {
    expect(times(service('06:00-10:00 08:00-10:00'))).toBe('06:00 07:00 08:00 09:00');
    expect(times(service('10:30-12:00 09:00-10:30'))).toBe('09:00 10:00 11:00');
  });

  test('a visit ends by closing', () => {
    expect(times(service('09:00-17:00', { durationMin: 35 }))).toMatch(/15:25 16:00$/);
  });

  test('a visit may end at 24:00', () => {
    expect(times(service('22:00-24:00'))).toBe('22:00 23:00');
  });

  test('a visit runs past midnight only into a date that opens then', () => {
    const options = { durationMin: 120, stepMin: 60 };
    expect(times(service('00:00-01:00 22:00-24:00', options))).toBe('22:00 23:00');
    const closures = [{ from: '2027-03-09', to: '2027-03-09' }];
    expect(times(service('00:00-01:00 22:00-24:00', { ...options, closures }))).toBe('22:00');
  });

  test("an override replaces its date's hours, and no other's", () => {
    const rules = service('09:30-11:30', { overrides: { [MONDAY]: [['14:00', '18:00']] } });
    expect(times(rules)).toBe('14:00 15:00 16:00 17:00');
    expect(times(rules, '2027-03-15')).toBe('09:30 10:30');
  });

  test('an empty override closes a date, and a closure beats any override', () => {
    const rules = service('09:00-10:00', {
      overrides: { [MONDAY]: [], '2027-03-10': [['09:00', '12:00']] },
      closures: [{ from: '2027-03-10', to: '2027-03-11' }],
    });
    expect(listSlots(rules, MONDAY, '2027-03-12').map((day) => day.state)).toEqual([
      'closed',
      'open',
      'closed',
      'closed',
      'open',
    ]);
  });

  test('a start off the grid or outside the hours is not offered', () => {
    for (const start of [at('09:30'), at('09:00') + 1, at('08:00'), at('12:00')]) {
      expect(judgeStart(service('09:00-12:00'), start)).toBe('slot_not_offered');
    }
  });
});

describe('clock changes', () => {
  test('opening stays at 09:00 on the wall', () => {
    const days = listSlots(service('09:00-10:00'), '2027-04-03', '2027-04-04');
    expect(days.flatMap((day) => day.slots)).toMatchObject([
      { time: '09:00', start: '2027-04-02T22:00:00.000Z' },
      { time: '09:00', start: '2027-04-03T23:00:00.000Z' },
    ]);
  });

  test('a repeated hour is offered twice, and a skipped one never', () => {
    expect(times(service('01:00-04:00'), '2027-04-04')).toBe('01:00 02:00 02:00 03:00');
    expect(times(service('01:00-04:00'), '2027-10-03')).toBe('01:00 03:00');
  });

  test('a skipped opening moves forward by the change', () => {
    expect(times(service('02:30-05:30'), '2027-10-03')).toBe('03:30 04:30');
  });

  test('windows that a change pushes together offer no start twice', () => {
    expect(times(service('01:00-02:30 03:00-04:00', { durationMin: 30 }), '2027-10-03')).toBe(
      '01:00 01:30 03:00 03:30',
    );
  });
});

describe('notice and horizon', () => {
  test('notice can reach into the next day', () => {
    const rules = service('00:00-24:00', {
      noticeMin: 25 * 60,
      now: at('12:00', '2027-03-07') - 1000,
    });
    expect(times(rules)).toMatch(/^13:00 .* 23:00$/);
  });

  test('a start picked in time can be too soon when it is submitted', () => {
    const judgedAt = (time) =>
      judgeStart(service('09:00-17:00', { noticeMin: 120, now: at(time) }), at('10:00'));
    expect(['07:59', '08:00', '08:01'].map(judgedAt)).toEqual([null, null, 'slot_too_soon']);
  });

  test('staff may ignore notice, but not the past', () => {
    const rules = service('07:00-17:00', {
      stepMin: 30,
      noticeMin: 120,
      now: at('08:05'),
      ignoreNotice: true,
    });
    expect(judgeStart(rules, at('08:30'))).toBeNull();
    expect(judgeStart(rules, at('07:30'))).toBe('slot_past');
  });

  test("the horizon counts the building's dates, and includes its last", () => {
    const rules = service('22:00-24:00', { horizonDays: 1, now: at('00:30') });
    expect(judgeStart(rules, at('23:00', '2027-03-09'))).toBeNull();
    expect(judgeStart(rules, at('22:00', '2027-03-10'))).toBe('slot_too_far');
    expect(dayOf(rules, '2027-03-10').state).toBe('out_of_range');
  });
});

describe('capacity', () => {
  test('a booking hides the starts that it overlaps without shifting the others', () => {
    const rules = service('09:30-12:30', { durationMin: 45, holds: [span('09:30', '09:45')] });
    expect(times(rules)).toBe('10:15 11:00 11:45');
  });

  test('a start inside a longer or earlier booking is taken', () => {
    const rules = service('09:00-13:00', { stepMin: 30, holds: [span('09:00', '11:00')] });
    expect(judgeStart(rules, at('10:30'))).toBe('slot_taken');
    expect(times(rules)).toBe('11:00 11:30 12:00');
  });

  test('a buffer keeps starts away on both sides, and may run past closing', () => {
    const rules = service('08:00-13:00', { bufferMin: 30, holds: [span('10:00', '11:30')] });
    expect(times(rules)).toBe('08:00 12:00');
  });

  test('bookings that follow one another take one place, not two', () => {
    const holds = [span('09:00', '10:00'), span('10:00', '11:00')];
    const rules = service('09:00-11:00', { durationMin: 120, capacity: 2, holds });
    expect(dayOf(rules).slots).toMatchObject([{ time: '09:00', placesLeft: 1 }]);
  });

  test('a date whose bookable starts are all taken is full', () => {
    const rules = service('09:00-11:00', { now: at('09:30'), holds: [span('10:00', '11:00')] });
    expect(dayOf(rules).state).toBe('full');
  });
});

describe('the next free slot', () => {
  const rules = service('09:00-10:00', { now: at('08:00'), holds: [span('09:00', '10:00')] });

  test('passes over a full date', () => {
    expect(nextFreeSlot(rules)).toEqual({
      date: '2027-03-09',
      time: '09:00',
      start: '2027-03-08T22:00:00.000Z',
    });
  });

  test('looks no further than it is asked to, or than the horizon', () => {
    expect(nextFreeSlot(rules, MONDAY)).toBeNull();
    const closures = [{ from: MONDAY, to: '2028-03-07' }];
    expect(nextFreeSlot({ ...rules, closures }, '2028-12-31')).toBeNull();
  });
});
