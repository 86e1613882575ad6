import fc from 'fast-check';
import { clockTime, DAY, weekdays } from '../../wall-clock';
import { plusDays, TICK, TICK_MIN } from './model';

/** Zones, each with the dates on which its clocks do something awkward. */
export const awkwardDates = [
  ['Australia/Sydney', '2027-04-04'],
  ['Australia/Sydney', '2027-10-03'],
  ['Australia/Lord_Howe', '2027-04-04'], // by half an hour
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-04-04'], // midnight goes back to 23:00
  ['America/Santiago', '2027-09-05'], // midnight never comes
  ['America/Havana', '2027-11-07'], // midnight comes twice
  ['America/Nuuk', '2027-03-27'], // the day's last hour is skipped
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Pacific/Chatham', '2027-09-26'], // at 02:45, on an offset of 12:45
  ['Asia/Kolkata', '2028-02-29'],
  ['Pacific/Kiritimati', '2027-12-31'],
];

const minutes = (minTicks, maxTicks) =>
  fc.integer({ min: minTicks, max: maxTicks }).map((ticks) => ticks * TICK_MIN);

// Clocks change at night, so most edges fall there.
const edge = fc.oneof(minutes(0, 96), minutes(0, 16), minutes(88, 96), fc.constantFrom(0, 1440));
const openingWindow = fc
  .uniqueArray(edge, { minLength: 2, maxLength: 2 })
  .map((edges) => edges.sort((a, b) => a - b).map(clockTime));
const dayHours = fc.array(openingWindow, { maxLength: 4 });

/** Rules for a service, and the four dates around a clock change to ask about. */
export const scenario = fc.constantFrom(...awkwardDates).chain(([zone, date]) => {
  const dates = [-2, -1, 0, 1].map((days) => plusDays(date, days));
  const anchor = Date.parse(date);
  const hold = fc
    .tuple(fc.integer({ min: -200, max: 150 }), fc.integer({ min: 1, max: 60 }))
    .map(([at, length]) => ({ start: anchor + at * TICK, end: anchor + (at + length) * TICK }));

  return fc.record({
    dates: fc.constant(dates),
    rules: fc.record({
      zone: fc.constant(zone),
      durationMin: fc.oneof(minutes(1, 8), minutes(1, 48)),
      capacity: fc.integer({ min: 1, max: 3 }),
      holds: fc.array(hold, { maxLength: 15, size: 'max' }),
      now: fc.integer({ min: -4 * DAY, max: 0 }).map((before) => anchor - DAY / 2 + before),
      ignoreNotice: fc.boolean(),
      closures: fc.array(
        fc.constantFrom(...dates).map((day) => ({ from: day, to: day })),
        { maxLength: 1 },
      ),
      schedule: fc.record({
        weeklyHours: fc.record(Object.fromEntries(weekdays.map((day) => [day, dayHours]))),
        overrides: fc.dictionary(fc.constantFrom(...dates), dayHours, { maxKeys: 2 }),
        stepMin: minutes(1, 8),
        bufferMin: minutes(0, 6),
        noticeMin: fc.integer({ min: 0, max: 2000 }),
        horizonDays: fc.integer({ min: 1, max: 9 }),
      }),
    }),
  });
});
