import * as z from 'zod';
import { limits } from '../limits';
import { daysBetween, weekdays } from '../wall-clock';
import { ClockTime, ClosingTime, Id, IsoDate, text, wholeNumber } from './fields';

export const OpeningWindow = z
  .tuple([ClockTime, ClosingTime])
  .refine(([opens, closes]) => opens < closes, 'Closing must be after opening');
export type OpeningWindow = z.infer<typeof OpeningWindow>;

const DayHours = z
  .array(OpeningWindow)
  .max(limits.windowsPerDay, `Use at most ${limits.windowsPerDay} shifts in a day`);

export const Capacity = wholeNumber(1, 500);
export const DurationMin = wholeNumber(5, 720);

export const Schedule = z.object({
  weeklyHours: z.partialRecord(z.enum(weekdays), DayHours),
  overrides: z
    .record(IsoDate, DayHours)
    .refine(
      (overrides) => Object.keys(overrides).length <= limits.scheduleOverrides,
      `Use at most ${limits.scheduleOverrides} special dates`,
    )
    .default({}),
  stepMin: wholeNumber(5, 720).default(30),
  bufferMin: wholeNumber(0, 720).default(0),
  noticeMin: wholeNumber(0, 43_200).default(120),
  horizonDays: wholeNumber(1, 365).default(60),
  capacity: Capacity.default(1),
});
export type Schedule = z.infer<typeof Schedule>;

const dateRange = <Shape extends z.ZodRawShape>(maxDays: number, shape: Shape) =>
  z.object({ from: IsoDate, to: IsoDate, ...shape }).superRefine((range, context) => {
    const { from, to } = range as { from: string; to: string };
    const refuse = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['to'], message });
    if (to < from) refuse("The last day can't be before the first");
    if (daysBetween(from, to) >= maxDays) refuse(`Use at most ${maxDays} days`);
  });

export const SlotsQuery = dateRange(limits.slotRangeDays, {
  /** A booking that is being moved, whose own hold should not hide any slot. */
  movingId: Id.optional(),
});
export type SlotsQuery = z.infer<typeof SlotsQuery>;

export const SlotPreviewInput = z.object({ durationMin: DurationMin, schedule: Schedule });
export type SlotPreviewInput = z.input<typeof SlotPreviewInput>;

export const Slot = z.object({ start: z.string(), time: z.string(), placesLeft: z.number() });
export type Slot = z.infer<typeof Slot>;

export const SlotDay = z.object({
  date: z.string(),
  /** `out_of_range`: every start is past, inside the notice or beyond the horizon. */
  state: z.enum(['open', 'full', 'closed', 'out_of_range']),
  slots: z.array(Slot),
});
export type SlotDay = z.infer<typeof SlotDay>;

export const SlotDays = z.object({ days: z.array(SlotDay), capacity: z.number() });
export type SlotDays = z.infer<typeof SlotDays>;

export const ClosureInput = dateRange(366, { reason: text(limits.summaryLength).default('') });
export type ClosureInput = z.input<typeof ClosureInput>;

export const Closure = z.object({
  id: z.string(),
  from: z.string(),
  to: z.string(),
  reason: z.string(),
});
export type Closure = z.infer<typeof Closure>;
