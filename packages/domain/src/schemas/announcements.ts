import * as z from 'zod';
import { limits } from '../limits';
import { Id, LocalTime, requiredText } from './fields';

export const AnnouncementInput = z.object({
  title: requiredText(limits.summaryLength, 'Give the announcement a title'),
  body: requiredText(limits.descriptionLength, 'Write the announcement'),
  photoId: Id.nullish(),
  pinned: z.boolean().default(false),
});
export type AnnouncementInput = z.input<typeof AnnouncementInput>;

export const AnnouncementPatch = z.object({ pinned: z.boolean() });

export const Announcement = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  photoId: z.string().nullable(),
  imageUrl: z.string().nullable(),
  pinned: z.boolean(),
  publishedAt: z.string(),
  publishedLocal: LocalTime,
});
export type Announcement = z.infer<typeof Announcement>;
