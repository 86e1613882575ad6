import * as z from 'zod';
import { limits } from '../limits';
import { longestOpening } from '../rules/opening-hours';
import { Access } from './bookings';
import { Id, reference, requiredText, text } from './fields';
import { Capacity, DurationMin, Schedule } from './schedule';

/** The icons that the app can draw for a category. Any other name is drawn as the first. */
export const categoryIcons = [
  'bell',
  'broom',
  'bicycle',
  'car',
  'paw',
  'heart',
  'barbell',
  'confetti',
  'wine',
  'hand-heart',
  'shirt',
  'basket',
  'package',
  'plant',
  'baby',
  'wrench',
] as const;
export type CategoryIcon = (typeof categoryIcons)[number];

const categoryFields = z.object({
  name: requiredText(limits.nameLength, 'Give the category a name'),
  icon: requiredText(40, 'Choose an icon'),
});
export const CategoryInput = categoryFields.extend({
  icon: categoryFields.shape.icon.default('bell'),
});
export type CategoryInput = z.input<typeof CategoryInput>;

export const CategoryPatch = categoryFields.partial();

export const CategoryOrder = z.object({ ids: z.array(Id).max(500) });

export const Category = z.object({
  id: z.string(),
  name: z.string(),
  icon: z.string(),
  sort: z.number(),
});
export type Category = z.infer<typeof Category>;

export const TeamInput = z.object({
  name: requiredText(limits.nameLength, 'Give the team a name'),
  capacity: Capacity,
});
export type TeamInput = z.input<typeof TeamInput>;

export const TeamPatch = TeamInput.partial();

export const Team = z.object({ id: z.string(), name: z.string(), capacity: z.number() });
export type Team = z.infer<typeof Team>;

const serviceFields = {
  categoryId: reference('Choose a category'),
  name: requiredText(limits.nameLength, 'Give the service a name'),
  summary: text(limits.summaryLength),
  description: text(limits.descriptionLength),
  priceNote: text(limits.nameLength),
  durationMin: DurationMin,
  schedule: Schedule,
  teamId: Id.nullable(),
  coverPhotoId: Id.nullable(),
  notePrompt: text(limits.summaryLength),
  noteRequired: z.boolean(),
  asksAccess: z.boolean(),
  active: z.boolean(),
};

/** A patch is laid over the stored service, and the result must pass `ServiceInput`. */
export const ServicePatch = z.object(serviceFields).partial();
export type ServicePatch = z.input<typeof ServicePatch>;

export const ServiceInput = z
  .object({
    ...serviceFields,
    summary: serviceFields.summary.default(''),
    teamId: serviceFields.teamId.default(null),
    coverPhotoId: serviceFields.coverPhotoId.default(null),
    notePrompt: serviceFields.notePrompt.default(''),
    noteRequired: serviceFields.noteRequired.default(false),
    asksAccess: serviceFields.asksAccess.default(true),
    active: serviceFields.active.default(true),
  })
  .refine(
    ({ durationMin, schedule }) => {
      const longest = longestOpening(schedule);
      return longest === 0 || durationMin <= longest;
    },
    {
      path: ['durationMin'],
      error: 'The visit is longer than every shift, so it could never be booked',
      when: ({ issues }) =>
        !issues.some(
          ({ path }) => !path?.length || path[0] === 'schedule' || path[0] === 'durationMin',
        ),
    },
  );
export type ServiceInput = z.input<typeof ServiceInput>;

const describedService = z.object({
  id: z.string(),
  categoryId: z.string(),
  name: z.string(),
  summary: z.string(),
  description: z.string(),
  priceNote: z.string(),
  durationMin: z.number(),
  coverPhotoId: z.string().nullable(),
  notePrompt: z.string(),
  noteRequired: z.boolean(),
  asksAccess: z.boolean(),
  active: z.boolean(),
});

export const Service = describedService.extend({
  teamId: z.string().nullable(),
  schedule: Schedule,
});
export type Service = z.infer<typeof Service>;

export const CatalogueService = describedService.extend({
  nextFree: z.object({ start: z.string(), date: z.string(), time: z.string() }).nullable(),
  /** The last date within the service's horizon. */
  lastDate: z.string(),
});
export type CatalogueService = z.infer<typeof CatalogueService>;

/** Staff also get archived services and empty categories. */
export const Catalogue = z.object({
  categories: z.array(Category),
  services: z.array(CatalogueService),
  /** Up to four active services that the household booked last, the latest first. */
  recentServiceIds: z.array(z.string()),
  /** What this person last answered where a service asked about access. */
  lastAccess: Access.nullable(),
});
export type Catalogue = z.infer<typeof Catalogue>;
