import * as z from 'zod';
import { limits } from '../limits';
import { photoIds, requiredText } from './fields';

export const IssueKind = z.enum(['defect', 'maintenance'], 'Choose a type');
export type IssueKind = z.infer<typeof IssueKind>;

export const Priority = z.enum(['normal', 'urgent'], 'Choose a priority');
export type Priority = z.infer<typeof Priority>;

export const IssueInput = z.object({
  kind: IssueKind,
  location: requiredText(limits.nameLength, 'Say where it is'),
  description: requiredText(limits.descriptionLength, 'Describe what is wrong'),
  priority: Priority,
  photos: photoIds(limits.issuePhotos),
});
export type IssueInput = z.input<typeof IssueInput>;
