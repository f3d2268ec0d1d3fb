import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {fromByteArray, toByteArray} from 'base64-js';
import {groups, sort} from 'd3-array';

import type {KeyValueStorage} from 'services/keyValueStorage';
import {logWarning} from 'utils/logger';
import {createSerialQueue} from 'utils/serialQueue';

export const FEED_CACHE_KEY = 'feedCache';

/** Change this with the type of any feed's value. The cache is then discarded and downloaded again. */
const FEED_CACHE_VERSION = '1';
/** Bounds the feeds that have one entry per location or date range. */
const MAX_ENTRIES_PER_FEED = 32;
const BYTES_PREFIX = 'base64:';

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

function serializeClient(client: PersistedClient): string {
  const newestFirst = sort(client.clientState.queries, query => -query.state.dataUpdatedAt);
  const queries = groups(newestFirst, query => query.queryKey[0])
    .flatMap(([, feedQueries]) => feedQueries.slice(0, MAX_ENTRIES_PER_FEED))
    // A feed whose last refresh failed is stored with its data and without the error.
    .map(query => ({...query, state: {...query.state, status: 'success', error: null, fetchFailureReason: null}}));
  return JSON.stringify({...client, clientState: {mutations: [], queries}}, (_key, value: unknown) =>
    value instanceof Uint8Array ? BYTES_PREFIX + fromByteArray(value) : value,
  );
}

function deserializeClient(text: string): PersistedClient {
  return JSON.parse(text, (_key, value: unknown) =>
    typeof value === 'string' && value.startsWith(BYTES_PREFIX) ? toByteArray(value.slice(BYTES_PREFIX.length)) : value,
  ) as PersistedClient;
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
