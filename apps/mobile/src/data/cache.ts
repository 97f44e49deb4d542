import { ApiError } from '@poker/client';
import type { ReadRoute } from '@poker/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { useSession } from './session';

const KEEP_MS = 21 * 24 * 3_600_000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      const isGone = error instanceof ApiError && (error.status === 403 || error.status === 404);
      if (isGone) query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  }),
  defaultOptions: {
    // The connection refetches on reconnecting and on returning to the foreground.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: KEEP_MS },
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'poker.cache' });

function storedCache() {
  const { serverUrl, userId } = useSession.getState();
  return { queryClient, persister, buster: `${serverUrl} ${userId}` };
}

/** A cache that is damaged, old or somebody else's is thrown away. */
export const restoreCache = (): Promise<void> =>
  persistQueryClientRestore({ ...storedCache(), maxAge: KEEP_MS }).catch(() => undefined);

export const keepCacheStored = (): (() => void) =>
  persistQueryClientSubscribe({
    ...storedCache(),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  });

export function clearCache(): void {
  queryClient.clear();
  void persister.removeClient();
}

/** Fetches again what is on screen, and marks the rest as old. With no routes, that is everything. */
export async function refresh(...routes: ReadRoute[]): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean => routes.length === 0 || routes.includes(queryKey[0] as ReadRoute);
  // A first load is not restarted by invalidation, yet may have been read before the change.
  for (const { state, promise, queryKey } of queryClient.getQueryCache().findAll({ predicate })) {
    if (state.fetchStatus !== 'fetching' || state.data !== undefined) continue;
    promise?.then(
      () => queryClient.invalidateQueries({ queryKey, exact: true }),
      () => undefined,
    );
  }
  await queryClient.invalidateQueries({ predicate });
}
