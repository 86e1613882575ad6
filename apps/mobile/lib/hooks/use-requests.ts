import type { RequestDetail, RequestState, RequestSummary, Status } from '@foyer/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient, refresh } from '../api/query-client';
import { requestsApi, type TimeMove } from '../api/requests';
import { command } from './command';
import { keys } from './query-keys';
import { usePaged, type Paged } from './use-paged';

export type { TimeMove };

export const useRequests = (state: RequestState): Paged<RequestSummary> =>
  usePaged([...keys.requestLists, state], (cursor) => requestsApi.list(state, cursor));

export const useRequest = (id: string): UseQueryResult<RequestDetail> =>
  useQuery({ queryKey: keys.request(id), queryFn: () => requestsApi.detail(id), staleTime: 0 });

/** What any change to a request outdates. */
export const afterRequestChange = [keys.requestLists, keys.slots, keys.catalogue];

/** A write that answers with a request, which is shown at once. */
const requestCommand = <Args extends unknown[]>(write: (...args: Args) => Promise<RequestDetail>) =>
  command(
    async (...args: Args) => {
      const request = await write(...args);
      queryClient.setQueryData(keys.request(request.id), request);
      return request;
    },
    ...afterRequestChange,
  );

/** A refused move usually means that someone else moved first, so show what they did. */
const showingLatest = (id: string, move: Promise<RequestDetail>): Promise<RequestDetail> =>
  move.catch((error) => {
    void refresh(keys.request(id));
    throw error;
  });

export const book = requestCommand(requestsApi.book);
export const reserveLift = requestCommand(requestsApi.reserveLift);
export const reportIssue = requestCommand(requestsApi.reportIssue);

export const changeStatus = requestCommand(
  ({ id, status, version }: RequestSummary, to: Status, reason?: string) =>
    showingLatest(id, requestsApi.changeStatus(id, { from: status, to, version, reason })),
);

export const changeTime = requestCommand(
  (seen: RequestSummary & { start: string }, move: TimeMove, start: string, reason?: string) =>
    showingLatest(
      seen.id,
      requestsApi.changeTime(seen.id, move, {
        from: seen.start,
        start,
        version: seen.version,
        reason,
      }),
    ),
);
