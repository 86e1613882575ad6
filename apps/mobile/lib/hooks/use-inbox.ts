import type { InboxPage, Notification, RecordType } from '@foyer/domain';
import { router } from 'expo-router';
import { inboxApi } from '../api/inbox';
import { command } from './command';
import { keys } from './query-keys';
import { usePaged, type Paged } from './use-paged';

export const useInbox = (): Paged<Notification, InboxPage> => usePaged(keys.inbox, inboxApi.list);

const markRead = command(inboxApi.markRead, keys.inbox);
export const markAllRead = command(inboxApi.markAllRead, keys.inbox);

const screens: Record<RecordType, string> = {
  booking: 'request',
  lift: 'request',
  issue: 'request',
  event: 'event',
  announcement: 'announcement',
};

export const pathOf = ({ recordType, recordId }: Notification): string | null =>
  recordType && recordId && `/${screens[recordType]}/${recordId}`;

export function openNotification(notification: Notification): void {
  // Offline, the record still opens and its dot stays.
  if (!notification.readAt) markRead(notification.id).catch(() => undefined);
  const path = pathOf(notification);
  if (path) router.push(path);
}
