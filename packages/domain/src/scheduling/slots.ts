import type { ErrorCode } from '../errors';
import type { LocalTime } from '../schemas/fields';
import type { Slot, SlotDay } from '../schemas/schedule';
import { MINUTE } from '../wall-clock';
import { peakOccupancy, type Span } from './occupancy';
import { openingsOn, type Calendar } from './openings';
import { daysAfter, instantAt, isoInstant, localTimeAt } from './zone';

export interface SlotRules extends Calendar {
  durationMin: number;
  /** The team's capacity where the service names a team, and otherwise the schedule's. */
  capacity: number;
  /**
   * The bookings that draw on that capacity, each from its start to the end of its buffer. Load
   * every one that overlaps `holdsSpan` of the dates asked about; others do no harm.
   */
  holds: Span[];
  now: number;
  /** Staff may book inside the notice, though never in the past. */
  ignoreNotice?: boolean;
}

export type SlotRefusal = Extract<ErrorCode, `slot_${string}`>;

type Visit = Pick<SlotRules, 'durationMin' | 'schedule'>;
type Horizon = Pick<SlotRules, 'zone' | 'schedule' | 'now'>;

const holdLength = ({ durationMin, schedule }: Visit): number =>
  (durationMin + schedule.bufferMin) * MINUTE;

const earliestStart = (rules: Horizon & Pick<SlotRules, 'ignoreNotice'>): number =>
  rules.now + (rules.ignoreNotice ? 0 : rules.schedule.noticeMin * MINUTE);

/** The first and last dates that notice and horizon allow. */
export const bookableDates = (
  rules: Horizon & Pick<SlotRules, 'ignoreNotice'>,
): { from: string; to: string } => ({
  from: localTimeAt(rules.zone, earliestStart(rules)).date,
  to: daysAfter(localTimeAt(rules.zone, rules.now).date, rules.schedule.horizonDays),
});

/** The time in which a hold can affect a start on these dates. */
export const holdsSpan = (
  rules: Visit & Pick<SlotRules, 'zone'>,
  from: string,
  to: string,
): Span => ({
  start: instantAt(rules.zone, from, '00:00'),
  end: instantAt(rules.zone, to, '24:00') + holdLength(rules),
});

function offeredStarts(rules: SlotRules, date: string): number[] {
  const midnight = instantAt(rules.zone, date, '24:00');
  const step = rules.schedule.stepMin * MINUTE;
  const starts: number[] = [];
  for (const [opens, closes] of openingsOn(rules, date)) {
    const latest = closes - rules.durationMin * MINUTE;
    for (let start = opens; start <= latest && start < midnight; start += step) starts.push(start);
  }
  return starts;
}

/** The one rule behind listing and accepting: the places left at an offered start, or why none. */
function availability(rules: SlotRules): (start: number) => number | SlotRefusal {
  const earliest = earliestStart(rules);
  const pastHorizon = instantAt(rules.zone, bookableDates(rules).to, '24:00');
  const length = holdLength(rules);
  const peak = peakOccupancy(rules.holds);

  return (start) => {
    if (start < rules.now) return 'slot_past';
    if (start < earliest) return 'slot_too_soon';
    if (start >= pastHorizon) return 'slot_too_far';
    const placesLeft = rules.capacity - peak(start, start + length);
    return placesLeft > 0 ? placesLeft : 'slot_taken';
  };
}

/** Every date from `from` to `to` inclusive, with its free slots. */
export function listSlots(rules: SlotRules, from: string, to: string): SlotDay[] {
  const placesAt = availability(rules);
  const days: SlotDay[] = [];
  for (let date = from; date <= to; date = daysAfter(date, 1)) {
    const starts = offeredStarts(rules, date);
    const slots: Slot[] = [];
    let withoutSlots: SlotDay['state'] = starts.length > 0 ? 'out_of_range' : 'closed';
    for (const start of starts) {
      const placesLeft = placesAt(start);
      if (typeof placesLeft === 'number') {
        slots.push({
          start: isoInstant(start),
          time: localTimeAt(rules.zone, start).time,
          placesLeft,
        });
      } else if (placesLeft === 'slot_taken') {
        withoutSlots = 'full';
      }
    }
    days.push({ date, state: slots.length > 0 ? 'open' : withoutSlots, slots });
  }
  return days;
}

/** Why a booking can't start at this instant, or null if it can. */
export function judgeStart(rules: SlotRules, start: number): SlotRefusal | null {
  const verdict = availability(rules)(start);
  if (typeof verdict !== 'number' && verdict !== 'slot_taken') return verdict;
  const { date } = localTimeAt(rules.zone, start);
  if (!offeredStarts(rules, date).includes(start)) return 'slot_not_offered';
  return verdict === 'slot_taken' ? verdict : null;
}

/**
 * The first free slot, looking no further than it must. Pass `until` to search a few days' holds
 * first, and load the rest only if that finds nothing.
 */
export function nextFreeSlot(
  rules: SlotRules,
  until?: string,
): (LocalTime & { start: string }) | null {
  const { from, to } = bookableDates(rules);
  const last = until && until < to ? until : to;
  const placesAt = availability(rules);
  for (let date = from; date <= last; date = daysAfter(date, 1)) {
    const free = offeredStarts(rules, date).find((start) => typeof placesAt(start) === 'number');
    if (free !== undefined) return { start: isoInstant(free), ...localTimeAt(rules.zone, free) };
  }
  return null;
}
