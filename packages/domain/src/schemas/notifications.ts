import * as z from 'zod';
import { Preferences } from './accounts';
import { LocalTime, pageOf } from './fields';
import { RequestKind } from './requests';

export const NotificationCategory = Preferences.keyof();
export type NotificationCategory = z.infer<typeof NotificationCategory>;

export const RecordType = z.enum([...RequestKind.options, 'event', 'announcement']);
export type RecordType = z.infer<typeof RecordType>;

export const Notification = z.object({
  id: z.string(),
  category: NotificationCategory,
  title: z.string(),
  body: z.string(),
  recordType: RecordType.nullable(),
  recordId: z.string().nullable(),
  readAt: z.string().nullable(),
  at: z.string(),
  atLocal: LocalTime,
});
export type Notification = z.infer<typeof Notification>;

export const InboxPage = pageOf(Notification).extend({ unreadCount: z.number() });
export type InboxPage = z.infer<typeof InboxPage>;
