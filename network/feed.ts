import type {QueryClient, UseQueryOptions} from '@tanstack/react-query';

import type {Download} from 'domain/freshness';
import type {HttpServices} from 'network/http';
import {logWarning} from 'utils/logger';

type FeedKey = readonly [name: string, ...parameters: (string | number)[]];

/** One remote resource. Screens read it through `useFeed`, and tasks through `refreshFeed`. */
export interface Feed<Value> {
  queryKey: FeedKey;
  /** What the user calls the data, for example "solar wind". */
  label: string;
  refreshIntervalMs: number;
  /** Rejects when the body has no usable data, so that the cached value is kept. */
  downloadValue(services: HttpServices, cachedValue: Value | undefined): Promise<Value>;
}

export interface FeedServices extends HttpServices {
  queryClient: QueryClient;
}

export function readCachedFeed<Value>({queryClient}: FeedServices, feed: Feed<Value>): Download<Value> | undefined {
  return queryClient.getQueryData<Download<Value>>(feed.queryKey);
}

async function downloadFeed<Value>(services: FeedServices, feed: Feed<Value>): Promise<Download<Value>> {
  try {
    const value = await feed.downloadValue(services, readCachedFeed(services, feed)?.value);
    return {value, fetchedAt: services.clock.getTime()};
  } catch (error) {
    logWarning(`download of feed ${feed.queryKey[0]} failed`, error);
    throw error;
  }
}

export function createFeedQueryOptions<Value>(
  services: FeedServices,
  feed: Feed<Value>,
): UseQueryOptions<Download<Value>> {
  return {
    queryKey: feed.queryKey,
    queryFn: () => downloadFeed(services, feed),
    // React Query measures age with Date.now(), so freshness is decided here, from the Clock service.
    staleTime: query => {
      const ageMs = services.clock.getTime() - (query.state.data?.fetchedAt ?? -Infinity);
      return ageMs >= 0 && ageMs < feed.refreshIntervalMs ? Infinity : 0;
    },
  };
}

/** Downloads `feed` into the cache if it is due, also in the background. Resolves to false when that fails. */
export async function refreshFeed<Value>(services: FeedServices, feed: Feed<Value>): Promise<boolean> {
  try {
    // A screen's request that was paused offline would be shared, and resumes only in the foreground.
    await services.queryClient.cancelQueries({queryKey: feed.queryKey, fetchStatus: 'paused'});
    await services.queryClient.query({...createFeedQueryOptions(services, feed), networkMode: 'always'});
    return true;
  } catch {
    return false;
  }
}
