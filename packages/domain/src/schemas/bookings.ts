import * as z from 'zod';
import { limits } from '../limits';
import { Id, Instant, photoIds, text, wholeNumber } from './fields';

export const Access = z.enum(['home', 'concierge_entry'], 'Say how we get in');
export type Access = z.infer<typeof Access>;

export const BookingInput = z.object({
  serviceId: Id,
  start: z.string('Pick a time').min(1, 'Pick a time').pipe(Instant),
  access: Access.optional(),
  note: text(limits.textLength).default(''),
  photos: photoIds(limits.bookingPhotos),
  /** Staff only: the resident that the booking is for. */
  userId: Id.optional(),
});
export type BookingInput = z.input<typeof BookingInput>;

const demanding = (noteRequired: boolean, asksAccess: boolean) =>
  BookingInput.extend({
    note: BookingInput.shape.note.refine(
      (note) => !noteRequired || note !== '',
      'Tell the concierge what you need',
    ),
    access: asksAccess ? Access : Access.optional(),
  });

// Building a schema costs far more than using one.
const variants = [false, true].map((note) =>
  [false, true].map((access) => demanding(note, access)),
);

/** `BookingInput`, with what this one service demands. */
export const bookingInputFor = (service: { noteRequired: boolean; asksAccess: boolean }) =>
  variants[Number(service.noteRequired)]![Number(service.asksAccess)]!;

export const Version = wholeNumber(0, 2_000_000_000).optional();

export const RescheduleInput = z.object({
  /** The start that the caller last saw. */
  from: Instant,
  start: Instant,
  version: Version,
  reason: text(limits.reasonLength).optional(),
});
export type RescheduleInput = z.input<typeof RescheduleInput>;
