import type { Misfit } from '../schemas/requests';
import { MINUTE } from '../wall-clock';
import { peakOccupancy, type Span } from './occupancy';
import { openingsOn, type Calendar } from './openings';
import type { SlotRules } from './slots';
import { localTimeAt } from './zone';

/** A booking as it was made: `end` is the end of the visit, and its buffer follows. */
export interface BookedVisit extends Span {
  bufferMin: number;
}

type MisfitCause = Misfit['cause'];

/**
 * The bookings that today's hours and capacity would not allow. `holds` includes the bookings' own.
 * Being off the grid of starts harms nobody, so it is not a misfit.
 */
export function findMisfits<Booking extends BookedVisit>(
  rules: Calendar & Pick<SlotRules, 'capacity' | 'holds'>,
  bookings: Booking[],
): { booking: Booking; cause: MisfitCause }[] {
  const peak = peakOccupancy(rules.holds);

  const causeOf = ({ start, end, bufferMin }: BookedVisit): MisfitCause | null => {
    const openings = openingsOn(rules, localTimeAt(rules.zone, start).date);
    if (openings.length === 0) return 'closed';
    if (!openings.some(([opens, closes]) => opens <= start && end <= closes))
      return 'outside_hours';
    return peak(start, end + bufferMin * MINUTE) > rules.capacity ? 'over_capacity' : null;
  };

  return bookings.flatMap((booking) => {
    const cause = causeOf(booking);
    return cause ? [{ booking, cause }] : [];
  });
}
