import {useQuery} from '@tanstack/react-query';

import type {Download} from 'domain/freshness';
import {useServices} from 'hooks/useServices';
import {createFeedQueryOptions, type Feed, refreshFeed} from 'network/feed';

export interface FeedQuery<Value> {
  label: string;
  /** The last successful download. It stays after a later one fails. */
  data: Download<Value> | undefined;
  isEnabled: boolean;
  isFetching: boolean;
  /** True from a failed download until the next successful one. */
  hasFailed: boolean;
  downloadNow: () => Promise<unknown>;
}

/** Keeps `feed` current while the app is in the foreground and online. A disabled query only reads the cache. */
export function useFeed<Value>(feed: Feed<Value>, isEnabled = true): FeedQuery<Value> {
  const services = useServices();
  const {data, isFetching, isError, errorUpdatedAt, dataUpdatedAt} = useQuery({
    ...createFeedQueryOptions(services, feed),
    enabled: isEnabled,
    refetchInterval: feed.refreshIntervalMs,
  });
  return {
    label: feed.label,
    data,
    isEnabled,
    isFetching,
    // Without data, React Query clears isError during the next attempt.
    hasFailed: isError || errorUpdatedAt > dataUpdatedAt,
    // The user's own retry is attempted even when the device reports that it is offline.
    downloadNow: () => refreshFeed(services, {...feed, refreshIntervalMs: 0}),
  };
}
