import type { Misfit, Page, QueueFilter, QueuePage, RequestSummary } from '@foyer/domain';
import { http } from './client';

export const deskApi = {
  queue: (filter: QueueFilter, q: string, cursor?: string) =>
    http.get<QueuePage>('/queue', { filter, q, cursor }),
  day: (date: string) => http.get<Page<RequestSummary>>('/calendar', { date }),
  misfits: (cursor?: string) => http.get<Page<Misfit>>('/misfits', { cursor }),
  keep: (bookingId: string) => http.post(`/bookings/${bookingId}/keep`),
};
