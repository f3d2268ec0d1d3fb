import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {persistQueryClientRestore, persistQueryClientSave} from '@tanstack/react-query-persist-client';

import type {KeyValueStorage} from 'services/keyValueStorage';
import {deserializeClient, serializeClient} from 'storage/feedCacheFormat';
import {logWarning} from 'utils/logger';
import {createSerialQueue} from 'utils/serialQueue';

export const FEED_CACHE_KEY = 'feedCache';

/** Change this with the type of any feed's value. The cache is then discarded and downloaded again. */
const FEED_CACHE_VERSION = '1';

/** The persisted copy of the query cache. */
export interface FeedCache {
  /** Reads storage on the first call only. An unreadable cache is discarded. */
  restoreQueries(): Promise<void>;
  /** Resolves when the downloads so far are written, or when the write has failed. */
  saveQueries(): Promise<void>;
}

export function createQueryClient(): QueryClient {
  // The HTTP client retries: React Query would pause its own retries while the app is in the background.
  return new QueryClient({defaultOptions: {queries: {retry: false, gcTime: Infinity, structuralSharing: false}}});
}

export function createFeedCache(queryClient: QueryClient, storage: KeyValueStorage): FeedCache {
  const persister = createAsyncStoragePersister({
    storage,
    key: FEED_CACHE_KEY,
    throttleTime: 0,
    serialize: serializeClient,
    deserialize: deserializeClient,
  });
  const options = {queryClient, persister, buster: FEED_CACHE_VERSION};
  const enqueueSave = createSerialQueue();
  let restoration: Promise<void> | undefined;

  function restoreQueries(): Promise<void> {
    restoration ??= persistQueryClientRestore({...options, maxAge: Infinity}).catch(error =>
      logWarning('feed cache is unreadable', error),
    );
    return restoration;
  }

  async function writeQueries(): Promise<void> {
    // A write before the restore would replace the stored downloads with an empty cache.
    await restoreQueries();
    await persistQueryClientSave({
      ...options,
      dehydrateOptions: {shouldDehydrateQuery: query => query.state.data !== undefined},
    });
  }

  return {restoreQueries, saveQueries: () => enqueueSave(writeQueries)};
}
