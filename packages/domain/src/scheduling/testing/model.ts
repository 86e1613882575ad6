// The slot rules restated the slow, obvious way: a tick at a time, asking Temporal every time.
// It shares no code with the engine. Generated times are whole ticks, so ticks miss nothing.

import { Temporal } from 'temporal-polyfill';

export const TICK_MIN = 15;
export const TICK = TICK_MIN * 60_000;

const dayNames = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const zoned = (zone, instant) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);

export const plusDays = (date, days) => Temporal.PlainDate.from(date).add({ days }).toString();

export const resolve = (zone, date, minutes) =>
  Temporal.PlainDateTime.from(date).add({ minutes }).toZonedDateTime(zone).epochMilliseconds;

function* ticks(start, end) {
  for (let tick = start; tick < end; tick += TICK) yield tick;
}

const toMinutes = (time) => time.split(':').reduce((hours, minutes) => hours * 60 + +minutes, 0);

function openTicks({ zone, schedule, closures }, date) {
  const open = new Set();
  if (closures.some(({ from, to }) => date >= from && date <= to)) return open;

  const weekday = dayNames[Temporal.PlainDate.from(date).dayOfWeek - 1];
  const windows = schedule.overrides[date] ?? schedule.weeklyHours[weekday] ?? [];
  const isOpen = (minute) =>
    windows.some(([a, b]) => toMinutes(a) <= minute && minute < toMinutes(b));
  for (let opens = 0; opens < 1440; opens += TICK_MIN) {
    if (!isOpen(opens) || isOpen(opens - TICK_MIN)) continue;
    let closes = opens;
    while (isOpen(closes)) closes += TICK_MIN;
    for (const tick of ticks(resolve(zone, date, opens), resolve(zone, date, closes)))
      open.add(tick);
  }
  return open;
}

function offeredStarts(rules, date) {
  const today = openTicks(rules, date);
  const tomorrow = openTicks(rules, plusDays(date, 1));
  const midnight = resolve(rules.zone, date, 1440);

  return [...ticks(resolve(rules.zone, date, 0), midnight)].filter((start) => {
    let opened = start;
    while (today.has(opened - TICK)) opened -= TICK;
    const visit = [...ticks(start, start + rules.durationMin * 60_000)];
    return (
      (start - opened) % (rules.schedule.stepMin * 60_000) === 0 &&
      visit.every((tick) => today.has(tick) || (tick >= midnight && tomorrow.has(tick)))
    );
  });
}

function placesLeft({ holds, capacity, durationMin, schedule }, start) {
  const held = [...ticks(start, start + (durationMin + schedule.bufferMin) * 60_000)].map(
    (tick) => holds.filter((hold) => hold.start <= tick && tick < hold.end).length,
  );
  return capacity - Math.max(...held);
}

export function modelDay(rules, date) {
  const { zone, now, schedule, ignoreNotice } = rules;
  const lastDate = plusDays(zoned(zone, now).toPlainDate().toString(), schedule.horizonDays);
  const earliest = ignoreNotice ? now : now + schedule.noticeMin * 60_000;

  const offered = offeredStarts(rules, date);
  const inRange = offered.filter((start) => start >= earliest && date <= lastDate);
  const slots = inRange
    .map((start) => ({
      start: new Date(start).toISOString(),
      time: zoned(zone, start).toPlainTime().toString({ smallestUnit: 'minute' }),
      placesLeft: placesLeft(rules, start),
    }))
    .filter((slot) => slot.placesLeft > 0);

  if (slots.length > 0) return { date, state: 'open', slots };
  if (inRange.length > 0) return { date, state: 'full', slots };
  return { date, state: offered.length > 0 ? 'out_of_range' : 'closed', slots };
}
