import * as z from 'zod';
import { limits } from '../limits';
import { ClockTime, Instant, IsoDate, LocalTime, requiredText, text, wholeNumber } from './fields';

export const WallTimeInput = z.object({ date: IsoDate, time: ClockTime });

const Moment = z.union([Instant, WallTimeInput], 'Give a date and a time');

const eventFields = z.object({
  title: requiredText(limits.nameLength, 'Give the event a title'),
  description: text(limits.descriptionLength),
  start: Moment,
  end: Moment,
  venue: requiredText(limits.nameLength, 'Say where it takes place'),
  capacity: wholeNumber(1, 10_000),
  exclusive: z.boolean(),
});

export const EventInput = eventFields.extend({ exclusive: z.boolean().default(false) });
export type EventInput = z.input<typeof EventInput>;

export const EventPatch = eventFields.partial();

export const SignupStatus = z.enum(['going', 'waitlist', 'cancelled']);
export type SignupStatus = z.infer<typeof SignupStatus>;

export const SignupResult = z.object({ status: SignupStatus });
export type SignupResult = z.infer<typeof SignupResult>;

export const CommunityEvent = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  start: z.string(),
  end: z.string(),
  startLocal: LocalTime,
  endLocal: LocalTime,
  venue: z.string(),
  capacity: z.number(),
  exclusive: z.boolean(),
  goingCount: z.number(),
  waitlistCount: z.number(),
  myStatus: SignupStatus.nullable(),
});
export type CommunityEvent = z.infer<typeof CommunityEvent>;

export const Member = z.object({ userId: z.string(), name: z.string(), unitLabel: z.string() });
export type Member = z.infer<typeof Member>;

export const Attendee = Member.extend({ status: SignupStatus });
export type Attendee = z.infer<typeof Attendee>;

export const GroupInput = z.object({
  name: requiredText(limits.nameLength, 'Give the group a name'),
  description: text(limits.descriptionLength),
});
export type GroupInput = z.input<typeof GroupInput>;

export const GroupPatch = GroupInput.partial();

export const Group = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  memberCount: z.number(),
  isMember: z.boolean(),
});
export type Group = z.infer<typeof Group>;
