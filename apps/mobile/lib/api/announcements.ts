import type { Announcement, AnnouncementInput, Page } from '@foyer/domain';
import { http } from './client';

export const announcementsApi = {
  list: (cursor?: string) => http.get<Page<Announcement>>('/announcements', { cursor }),
  detail: (id: string) => http.get<Announcement>(`/announcements/${id}`),
  publish: (input: AnnouncementInput) => http.post('/announcements', input),
  setPinned: (id: string, pinned: boolean) => http.patch(`/announcements/${id}`, { pinned }),
  withdraw: (id: string) => http.delete(`/announcements/${id}`),
};
