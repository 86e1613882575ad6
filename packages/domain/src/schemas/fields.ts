import * as z from 'zod';

/** Free text, trimmed. NUL is refused because PostgreSQL can't store it. */
export const text = (max: number) =>
  z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !value.includes('\0'), "This contains a character that can't be saved");

export const requiredText = (max: number, whenEmpty: string) =>
  z.string(whenEmpty).trim().min(1, whenEmpty).pipe(text(max));

export const wholeNumber = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

export const reference = (whenMissing: string) => z.guid(whenMissing).toLowerCase();
export const Id = reference('This is not a valid id');

const inSupportedYears = (value: string): boolean => value >= '1900' && value < '2200';
const outsideYears = 'Use a year from 1900 to 2199';

export const Instant = z.iso
  .datetime({ offset: true, error: 'Use a time like 2027-04-26T09:00:00Z' })
  .refine(inSupportedYears, outsideYears);
export const IsoDate = z.iso
  .date('Use a date like 2027-04-26')
  .refine(inSupportedYears, outsideYears);

const clockTimeMessage = 'Use a time like 09:30';
export const ClockTime = z
  .string(clockTimeMessage)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, clockTimeMessage);
export const ClosingTime = z
  .string(clockTimeMessage)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, clockTimeMessage);

/** What the building's wall clock shows at some instant. */
export const LocalTime = z.object({ date: z.string(), time: z.string() });
export type LocalTime = z.infer<typeof LocalTime>;

export const photoIds = (max: number) =>
  z
    .array(Id)
    .max(max, `Attach at most ${max} photos`)
    .refine((ids) => new Set(ids).size === ids.length, 'Attach each photo once')
    .default([]);

export const Created = z.object({ id: z.string() });
export type Created = z.infer<typeof Created>;

export const PageQuery = z.object({ cursor: text(400).optional() });
export const SearchQuery = PageQuery.extend({ q: text(100).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
