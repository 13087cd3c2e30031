/**
 * Mirrors the persisted queries into the encrypted record storage. A query's data and its fetch time are separate
 * records, so a refetch that changes nothing does not rewrite the data.
 */
import type { Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';

import { isAccessDenied } from '@/services/api/errors';
import type { RecordStore } from '@/services/device/types';
import { writeJson } from '@/services/jsonStorage';
import { createSerialExecutor } from '@/utils/concurrency';

import { isPersistedQuery, limitStoredPages } from './persistedQueries';

const DATA_KEY_PREFIX = 'queryData.';
const TIME_KEY_PREFIX = 'queryTime.';

async function restoreQueries(storage: RecordStore, queryClient: QueryClient): Promise<void> {
  const fetchTimes = await storage.getEntries(TIME_KEY_PREFIX);
  for (const [key, data] of await storage.getEntries(DATA_KEY_PREFIX)) {
    // A query's hash is its key as JSON.
    const queryHash = key.slice(DATA_KEY_PREFIX.length);
    const updatedAt = Number(fetchTimes.get(TIME_KEY_PREFIX + queryHash) ?? 0);
    queryClient.setQueryData(JSON.parse(queryHash) as QueryKey, JSON.parse(data), { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Restore the stored queries, then store each change. The returned function stops this and awaits the last write. */
export async function startQueryPersistence(
  storage: RecordStore,
  queryClient: QueryClient,
): Promise<() => Promise<void>> {
  await restoreQueries(storage, queryClient);
  const queryCache = queryClient.getQueryCache();
  const storedData = new WeakMap(queryCache.getAll().map((query) => [query, query.state.data]));
  const runSerially = createSerialExecutor();

  async function storeQuery(query: Query): Promise<void> {
    const { data, dataUpdatedAt } = query.state;
    // Structural sharing keeps the reference when a response equals the previous one.
    if (storedData.get(query) !== data) {
      await writeJson(storage, DATA_KEY_PREFIX + query.queryHash, limitStoredPages(query));
      storedData.set(query, data);
    }
    await writeJson(storage, TIME_KEY_PREFIX + query.queryHash, dataUpdatedAt);
  }

  async function deleteQuery(query: Query): Promise<void> {
    storedData.delete(query);
    await storage.removeItem(DATA_KEY_PREFIX + query.queryHash);
    await storage.removeItem(TIME_KEY_PREFIX + query.queryHash);
  }

  function handleCacheEvent(event: QueryCacheNotifyEvent): void {
    if (!isPersistedQuery(event.query)) {
      return;
    }
    const change = event.type === 'updated' ? event.action.type : event.type;
    if (change === 'success') {
      void runSerially(() => storeQuery(event.query));
    } else if (change === 'removed' || (change === 'error' && isAccessDenied(event.query.state.error))) {
      void runSerially(() => deleteQuery(event.query));
    }
  }

  const unsubscribe = queryCache.subscribe(handleCacheEvent);
  return () => {
    unsubscribe();
    return runSerially(() => Promise.resolve());
  };
}
