import type { Building } from '../schemas/building';
import { clockTime, minutesOfDay } from '../wall-clock';

export type LiftRules = Pick<
  Building,
  'liftSlotMinutes' | 'liftOpen' | 'liftClose' | 'maxLiftSlots'
>;

/** The start of every slot that ends by closing. */
export function liftGrid({ liftOpen, liftClose, liftSlotMinutes }: LiftRules): string[] {
  const opens = minutesOfDay(liftOpen);
  const length = Math.floor((minutesOfDay(liftClose) - opens) / liftSlotMinutes);
  return Array.from({ length }, (_, index) => clockTime(opens + index * liftSlotMinutes));
}

/** Why these slots can't be reserved together, or null if they can. */
export function liftSelectionProblem(slotStarts: string[], rules: LiftRules): string | null {
  if (slotStarts.length > rules.maxLiftSlots) {
    return `The limit is ${rules.maxLiftSlots} ${rules.maxLiftSlots === 1 ? 'slot' : 'slots'} for one reservation`;
  }
  const grid = liftGrid(rules);
  const positions = slotStarts.map((time) => grid.indexOf(time)).sort((a, b) => a - b);
  if (positions.includes(-1)) {
    return `Lift slots start every ${rules.liftSlotMinutes} minutes from ${rules.liftOpen} and end by ${rules.liftClose}`;
  }
  const consecutive = positions.every((position, index) => position === positions[0]! + index);
  return consecutive ? null : 'Pick consecutive slots, with no gap between them';
}
