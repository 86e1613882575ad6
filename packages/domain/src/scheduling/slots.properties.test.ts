import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../wall-clock';
import {
  bookableDates,
  findMisfits,
  holdsSpan,
  instantAt,
  judgeStart,
  listSlots,
  nextFreeSlot,
} from '.';
import { modelDay, TICK } from './testing/model';
import { scenario } from './testing/scenarios';

const forAllScenarios = (check, numRuns = 300) =>
  fc.assert(fc.property(scenario, check), { seed: 20270404, numRuns });

const list = ({ rules, dates }) => listSlots(rules, dates[0], dates.at(-1));
const startsIn = (days) => days.flatMap((day) => day.slots.map((slot) => Date.parse(slot.start)));

test('lists what the brute-force model lists', () => {
  const states = new Set();
  forAllScenarios(({ rules, dates }) => {
    const days = list({ rules, dates });
    expect(days).toEqual(dates.map((date) => modelDay(rules, date)));
    days.forEach((day) => states.add(day.state));
  }, 600);
  expect(states).toEqual(new Set(['open', 'full', 'closed', 'out_of_range']));
});

test('accepts exactly the starts that it lists', () => {
  forAllScenarios(({ rules, dates }) => {
    const accepted = [];
    const end = instantAt(rules.zone, dates.at(-1), '24:00');
    for (let start = instantAt(rules.zone, dates[0], '00:00'); start < end; start += TICK) {
      if (judgeStart(rules, start) === null) accepted.push(start);
    }
    expect(accepted).toEqual(startsIn(list({ rules, dates })));
  }, 150);
});

test('the next free slot is the first that it lists', () => {
  forAllScenarios(({ rules }) => {
    const { from, to } = bookableDates(rules);
    const [first] = startsIn(listSlots(rules, from, to));
    const next = nextFreeSlot(rules);
    expect(next ? Date.parse(next.start) : undefined).toBe(first);
  });
});

test('holds outside the span that it asks for change nothing', () => {
  forAllScenarios(({ rules, dates: [, date] }) => {
    const { start, end } = holdsSpan(rules, date, date);
    const holds = rules.holds.filter((hold) => hold.start < end && hold.end > start);
    expect(listSlots({ ...rules, holds }, date, date)).toEqual(listSlots(rules, date, date));
  });
});

test('booking only what it accepts never makes a misfit', () => {
  forAllScenarios(({ rules: original, dates }) => {
    const rules = { ...original, holds: [] };
    const { bufferMin } = rules.schedule;
    const bookings = [];
    const starts = startsIn(list({ rules, dates })).slice(0, 40);
    for (const start of [...starts, ...starts.toReversed(), ...starts]) {
      if (judgeStart(rules, start)) continue;
      const end = start + rules.durationMin * MINUTE;
      bookings.push({ start, end, bufferMin });
      rules.holds.push({ start, end: end + bufferMin * MINUTE });
    }
    expect(findMisfits(rules, bookings)).toEqual([]);
  }, 150);
});
