import { DAY } from '@foyer/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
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

// Android can write a larger row to its storage than it can read back.
const mostCharacters = 600_000;

/** The most recently fetched queries that fit. */
function serialize(client: PersistedClient): string {
  let room = mostCharacters;
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < keptFor)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage,
  key: 'foyer.cache',
  throttleTime: 0,
  serialize,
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

/** An unreadable copy is dropped: all of it can be fetched again, unlike the session and drafts. */
export const restoreCache = (): Promise<void> =>
  persistQueryClientRestore({ queryClient, persister, maxAge: keptFor }).catch(() => undefined);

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
