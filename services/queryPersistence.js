import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { serializeWithinLimit } from './querySerialization';

const MAX_AGE_MS = 180 * 24 * 60 * 60 * 1000;

/**
 * Each group is stored and bounded separately, so browsing the catalog never
 * evicts the profile or an article. An AsyncStorage row on Android holds 2 MB,
 * and a UTF-16 code unit takes up to three bytes there.
 */
const CACHE_GROUPS = {
  account: {
    storageName: 'keyValueStorage',
    maxLength: 600_000,
    maxQueryCount: 200,
  },
  articles: {
    storageName: 'fileStorage',
    maxLength: 1_500_000,
    maxQueryCount: 200,
  },
  catalog: {
    storageName: 'fileStorage',
    maxLength: 1_500_000,
    maxQueryCount: 300,
  },
};

/**
 * Query options that keep a query's data readable offline.
 * @param {keyof typeof CACHE_GROUPS} cacheGroup
 */
export function persistQueryIn(cacheGroup) {
  return { gcTime: Infinity, meta: { cacheGroup } };
}

function removeOldestQueries(queryCache, predicate, maxQueryCount) {
  queryCache
    .findAll({ predicate })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(maxQueryCount)
    .filter(query => query.getObserversCount() === 0)
    .forEach(query => queryCache.remove(query));
}

async function persistGroup(cacheGroup, queryClient, deviceServices, buster) {
  const { storageName, maxLength, maxQueryCount } = CACHE_GROUPS[cacheGroup];
  const queryCache = queryClient.getQueryCache();
  const persister = createAsyncStoragePersister({
    storage: deviceServices[storageName],
    key: `query-cache.${cacheGroup}`,
    serialize: client => serializeWithinLimit(client, maxLength),
  });
  // A query whose refetch failed still has data worth keeping.
  const isPersisted = query =>
    query.meta?.cacheGroup === cacheGroup && query.state.data !== undefined;

  // An unreadable cache is deleted by the restore, and the app starts empty.
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster,
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => {});

  function save() {
    persistQueryClientSave({
      queryClient,
      persister,
      buster,
      dehydrateOptions: {
        shouldDehydrateQuery: isPersisted,
        shouldDehydrateMutation: () => false,
      },
    });
  }

  const unsubscribe = queryCache.subscribe(({ type, action, query }) => {
    const hasChanged = type === 'removed' || action?.type === 'success';
    if (!hasChanged || !isPersisted(query)) {
      return;
    }
    if (type === 'updated') {
      removeOldestQueries(queryCache, isPersisted, maxQueryCount);
    }
    save();
  });

  return { save, unsubscribe, removeStoredData: persister.removeClient };
}

/**
 * Restores the stored queries of `accountId` (null for a guest) and stores
 * later changes. Data stored by another account or release is deleted unread.
 */
export async function startQueryPersistence({
  queryClient,
  deviceServices,
  accountId,
}) {
  const buster = `${Constants.expoConfig?.version}:${accountId ?? 'guest'}`;
  const groups = await Promise.all(
    Object.keys(CACHE_GROUPS).map(cacheGroup =>
      persistGroup(cacheGroup, queryClient, deviceServices, buster)
    )
  );

  return {
    save() {
      groups.forEach(group => group.save());
    },

    /** Stops storing, discards pending writes and deletes what is stored. */
    async destroy() {
      groups.forEach(group => group.unsubscribe());
      await Promise.all(groups.map(group => group.removeStoredData()));
    },
  };
}
