import type { Catalogue, SlotDays, SlotsQuery } from '@foyer/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { catalogueApi } from '../api/catalogue';
import { shortLived } from '../api/query-client';
import { categoryIconOf } from '../constants/category-meta';
import { keys } from './query-keys';

export const useCatalogue = (): UseQueryResult<Catalogue> =>
  useQuery({ queryKey: keys.catalogue, queryFn: catalogueApi.whole });

/** The icon of a service's category, if the catalogue is at hand. It never causes a fetch. */
export function useCategoryIcon(serviceId: string | null): string | undefined {
  const select = (catalogue: Catalogue): string | undefined =>
    categoryIconOf(
      catalogue,
      catalogue.services.find(({ id }) => id === serviceId),
    );
  return useQuery({ queryKey: keys.catalogue, queryFn: catalogueApi.whole, enabled: false, select })
    .data;
}

/** Spread into a query of free times: others are booking them while the screen is open. */
export const liveSlots = { ...shortLived, staleTime: 0, refetchInterval: 10_000 };

export const useSlots = (serviceId: string, query: SlotsQuery): UseQueryResult<SlotDays> =>
  useQuery({
    queryKey: [...keys.slots, serviceId, query],
    queryFn: () => catalogueApi.slots(serviceId, query),
    ...liveSlots,
  });
