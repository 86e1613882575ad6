export { findMisfits, type BookedVisit } from './misfits';
export type { Span } from './occupancy';
export type { Calendar } from './openings';
export {
  bookableDates,
  holdsSpan,
  judgeStart,
  listSlots,
  nextFreeSlot,
  type SlotRefusal,
  type SlotRules,
} from './slots';
export { canonicalZone, instantAt, isoInstant, localTimeAt, utcOffsetMinutes } from './zone';
