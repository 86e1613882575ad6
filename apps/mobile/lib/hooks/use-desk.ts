import type { Misfit, QueueFilter, QueuePage, RequestSummary } from '@foyer/domain';
import { deskApi } from '../api/desk';
import { command } from './command';
import { keys } from './query-keys';
import { usePaged, type Paged } from './use-paged';

export const useQueue = (filter: QueueFilter, q: string): Paged<RequestSummary, QueuePage> =>
  usePaged(
    [...keys.requestLists, 'queue', filter, q],
    (cursor) => deskApi.queue(filter, q, cursor),
    {
      isSearch: q !== '',
    },
  );

export const useDay = (date: string): Paged<RequestSummary> =>
  usePaged([...keys.requestLists, 'day', date], () => deskApi.day(date));

export const useMisfits = (): Paged<Misfit> =>
  usePaged([...keys.requestLists, 'misfits'], deskApi.misfits);

export const anyMisfits = async (): Promise<boolean> => (await deskApi.misfits()).items.length > 0;

export const keepBooking = command(deskApi.keep, keys.requestLists);
