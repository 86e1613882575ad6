import * as z from 'zod';
import { limits } from '../limits';
import { minutesOfDay } from '../wall-clock';
import { ClockTime, ClosingTime, wholeNumber, requiredText } from './fields';

export const BuildingName = requiredText(limits.nameLength, "Enter the building's name");

export const Building = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  liftSlotMinutes: z.number(),
  liftOpen: z.string(),
  liftClose: z.string(),
  maxLiftSlots: z.number(),
  cancelCutoffHours: z.number(),
  /** The server's clock and the building's offset at that moment, so phones need no zone rules. */
  now: z.string(),
  utcOffsetMin: z.number(),
});
export type Building = z.infer<typeof Building>;

const settings = z.object({
  name: BuildingName,
  liftSlotMinutes: wholeNumber(5, 240),
  liftOpen: ClockTime,
  liftClose: ClosingTime,
  maxLiftSlots: wholeNumber(1, 48),
  cancelCutoffHours: wholeNumber(0, 720),
});

/** A patch is laid over the stored settings, and the result must pass `BuildingSettings`. */
export const BuildingPatch = settings.partial();

export const BuildingSettings = settings.refine(
  ({ liftOpen, liftClose, liftSlotMinutes }) =>
    minutesOfDay(liftClose) - minutesOfDay(liftOpen) >= liftSlotMinutes,
  { path: ['liftClose'], error: 'Closing must be at least one slot after opening' },
);
export type BuildingSettings = z.infer<typeof BuildingSettings>;
