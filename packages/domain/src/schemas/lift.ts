import * as z from 'zod';
import { limits } from '../limits';
import { ClockTime, IsoDate, text } from './fields';

export const LiftPurpose = z.enum(['move_in', 'furniture_delivery', 'other'], 'Choose a purpose');
export type LiftPurpose = z.infer<typeof LiftPurpose>;

export const LiftInput = z.object({
  date: IsoDate,
  slotStarts: z.array(ClockTime).min(1, 'Pick at least one slot').max(288),
  purpose: LiftPurpose,
  itemNote: text(limits.textLength).default(''),
});
export type LiftInput = z.input<typeof LiftInput>;

export const DayQuery = z.object({ date: IsoDate });

export const LiftDay = z.object({
  date: z.string(),
  slots: z.array(
    z.object({ start: z.string(), time: z.string(), state: z.enum(['free', 'taken', 'past']) }),
  ),
});
export type LiftDay = z.infer<typeof LiftDay>;
