import type { Catalogue, SlotDays, SlotsQuery } from '@foyer/domain';
import { http } from './client';

export const catalogueApi = {
  whole: () => http.get<Catalogue>('/catalogue'),
  slots: (serviceId: string, query: SlotsQuery) =>
    http.get<SlotDays>(`/services/${serviceId}/slots`, query),
};
