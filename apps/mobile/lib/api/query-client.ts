import { DAY } from '@foyer/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/query-persist-client-core';
import { storage } from '../device/storage';
import { isRefusal } from '../utils/refusal';

const keptFor = 14 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5000,
      gcTime: keptFor,
      // Only a lost connection is worth retrying, and that retry waits until it is back.
      retry: (failures, error) => isRefusal(error, 'offline') && failures < 3,
      retryDelay: 200,
    },
  },
});

/** Spread into a query whose answer is useless offline, such as free slots or a search. */
export const shortLived = { gcTime: 60_000, meta: { shortLived: true } };

const persister = createAsyncStoragePersister({
  storage,
  key: 'foyer.cache',
  throttleTime: 0,
  retry: removeOldestQuery,
});

let nextSave: ReturnType<typeof setTimeout> | undefined;

// The library's own subscription writes the whole cache at once, in the middle of opening a screen.
function saveSoon(): void {
  nextSave ??= setTimeout(() => {
    nextSave = undefined;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.shortLived,
      },
    });
  }, 400);
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success'))
    saveSoon();
});

export const restoreCache = (): Promise<void> =>
  persistQueryClientRestore({ queryClient, persister, maxAge: keptFor });

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}

/** Refetches everything under these keys, dropping answers that were already on their way. */
export async function refresh(...keys: QueryKey[]): Promise<void> {
  await Promise.all(
    keys.map(async (queryKey) => {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
