import type { LiftDay } from '@foyer/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { shortLived } from '../api/query-client';
import { requestsApi } from '../api/requests';
import { keys } from './query-keys';

export const useLiftDay = (date: string): UseQueryResult<LiftDay> =>
  useQuery({
    queryKey: [...keys.slots, 'lift', date],
    queryFn: () => requestsApi.liftDay(date),
    // Other households' reservations aren't announced over the socket.
    refetchInterval: 30_000,
    staleTime: 0,
    ...shortLived,
  });
