import type { InboxPage } from '@foyer/domain';
import { http } from './client';

export const inboxApi = {
  list: (cursor?: string) => http.get<InboxPage>('/notifications', { cursor }),
  markRead: (id: string) => http.post(`/notifications/${id}/read`),
  markAllRead: () => http.post('/notifications/read-all'),
};
