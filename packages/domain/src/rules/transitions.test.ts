import { describe, expect, test } from 'vitest';
import { DAY } from '../wall-clock';
import { allowedMoves, isPastCutoff, transitions } from './transitions';

const start = Date.parse('2027-03-10T00:00:00Z');
const cutoff = start - DAY;
const iso = (instant) => new Date(instant).toISOString();

const request = (recordType, status, facts = {}) => ({
  recordType,
  status,
  offered: false,
  reopenUntil: null,
  ...(recordType === 'issue'
    ? { start: null, cancelBy: null }
    : { start: iso(start), cancelBy: iso(cutoff) }),
  ...facts,
});

const actions = (facts, role, now = cutoff) =>
  allowedMoves(facts, role, now)
    .map((move) => move.action)
    .sort()
    .join(' ');

test.each([
  ['booking', 'requested', 'cancel confirm decline offer reschedule', 'cancel reschedule'],
  ['booking', 'confirmed', 'cancel reschedule', 'cancel reschedule'],
  ['booking', 'declined', '', ''],
  ['booking', 'completed', '', ''],
  ['booking', 'cancelled', '', ''],
  ['lift', 'requested', 'cancel confirm decline', 'cancel'],
  ['lift', 'confirmed', 'cancel', 'cancel'],
  ['lift', 'cancelled', '', ''],
  ['issue', 'submitted', 'acknowledge start', ''],
  ['issue', 'acknowledged', 'start', ''],
  ['issue', 'in_progress', 'await_resident resolve', ''],
  ['issue', 'awaiting_resident', 'resolve start', ''],
  ['issue', 'resolved', 'close', ''],
  ['issue', 'closed', '', ''],
])('a %s that is %s', (kind, status, staff, resident) => {
  expect(actions(request(kind, status), 'staff')).toBe(staff);
  expect(actions(request(kind, status), 'resident')).toBe(resident);
});

describe('the cutoff', () => {
  test.each(['booking', 'lift'])(
    'binds the household of a %s a moment after it, and never staff',
    (kind) => {
      const confirmed = request(kind, 'confirmed');
      expect(isPastCutoff(confirmed, cutoff)).toBe(false);
      expect(isPastCutoff(confirmed, cutoff + 1)).toBe(true);
      expect(actions(confirmed, 'resident', cutoff + 1)).toBe('');
      expect(actions(confirmed, 'staff', cutoff + 1)).toContain('cancel');
    },
  );

  test('means nothing once a request has ended', () => {
    expect(isPastCutoff(request('booking', 'cancelled'), start)).toBe(false);
  });
});

test('only the household confirms an offered time, whatever the cutoff', () => {
  const offer = request('booking', 'requested', { offered: true });
  expect(actions(offer, 'resident', start - 1)).toBe('accept cancel reschedule');
  expect(actions(offer, 'resident', start)).toBe('cancel reschedule');
  expect(actions(offer, 'staff')).not.toContain('confirm');
});

test('a booking can be completed from its start', () => {
  expect(actions(request('booking', 'confirmed'), 'staff', start - 1)).not.toContain('complete');
  expect(actions(request('booking', 'confirmed'), 'staff', start)).toContain('complete');
});

test("a resident's reschedule asks for confirmation again, and staff's does not", () => {
  const leadsTo = (role) =>
    allowedMoves(request('booking', 'confirmed'), role, cutoff).find((move) => move.movesTime).to;
  expect([leadsTo('resident'), leadsTo('staff')]).toEqual(['requested', 'confirmed']);
});

test('a resolved issue can be reopened up to its deadline', () => {
  const resolved = request('issue', 'resolved', { reopenUntil: iso(start) });
  expect(actions(resolved, 'resident', start)).toBe('reopen');
  expect(actions(resolved, 'resident', start + 1)).toBe('');
});

test('staff give a reason whenever they turn a request down', () => {
  const explained = transitions.booking.filter((move) => move.needsReason);
  expect(explained.map(({ by, to }) => `${by} ${to}`)).toEqual([
    'staff declined',
    'staff cancelled',
  ]);
});
