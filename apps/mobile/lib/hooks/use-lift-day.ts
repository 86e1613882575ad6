import type { LiftDay } from '@foyer/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestsApi } from '../api/requests';
import { keys } from './query-keys';
import { liveSlots } from './use-catalogue';

export const useLiftDay = (date: string): UseQueryResult<LiftDay> =>
  useQuery({
    queryKey: [...keys.slots, 'lift', date],
    queryFn: () => requestsApi.liftDay(date),
    ...liveSlots,
  });
