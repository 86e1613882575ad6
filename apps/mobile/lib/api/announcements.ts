import type { Announcement, AnnouncementInput, Page } from '@foyer/domain';
import { http, once } from './client';

export const announcementsApi = {
  list: (cursor?: string) => http.get<Page<Announcement>>('/announcements', { cursor }),
  detail: (id: string) => http.get<Announcement>(`/announcements/${id}`),
  publish: (input: AnnouncementInput, key: string) => http.post('/announcements', input, once(key)),
  setPinned: (id: string, pinned: boolean) => http.patch(`/announcements/${id}`, { pinned }),
  withdraw: (id: string) => http.delete(`/announcements/${id}`),
};
