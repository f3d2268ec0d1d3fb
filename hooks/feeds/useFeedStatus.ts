import {onlineManager} from '@tanstack/react-query';
import {max} from 'd3-array';
import {useSyncExternalStore} from 'react';

import type {FeedQuery} from 'hooks/feeds/useFeed';

/** The combined state of the feeds behind one screen. */
export interface FeedStatus {
  /** `ready` when any feed has data. The other states are the reasons for having none. */
  state: 'ready' | 'loading' | 'offline' | 'failed';
  isOffline: boolean;
  isFetching: boolean;
  /** Unlike `isFetching`, this is false during the retry of a failed download. */
  isFetchingWithoutFailure: boolean;
  failedLabels: string[];
  hasEveryFeedFailed: boolean;
  lastUpdatedAt: number | null;
  /** The last successful download among the feeds that have failed. */
  failedFeedsUpdatedAt: number | null;
  refreshFeeds: () => Promise<unknown>;
}

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

function selectState(hasData: boolean, isOffline: boolean, hasFailed: boolean): FeedStatus['state'] {
  if (hasData) {
    return 'ready';
  }
  if (isOffline) {
    return 'offline';
  }
  return hasFailed ? 'failed' : 'loading';
}

/** A disabled query contributes its cached data, but neither fails nor is refreshed. */
export function useFeedStatus(allQueries: FeedQuery<unknown>[]): FeedStatus {
  const isOffline = useSyncExternalStore(subscribeToConnectivity, () => !onlineManager.isOnline());
  const queries = allQueries.filter(query => query.isEnabled);
  const failedQueries = queries.filter(query => query.hasFailed);
  const hasEveryFeedFailed = failedQueries.length > 0 && failedQueries.length === queries.length;
  const isFetching = queries.some(query => query.isFetching);
  const lastUpdatedAt = max(allQueries, query => query.data?.fetchedAt) ?? null;
  return {
    state: selectState(lastUpdatedAt !== null, isOffline, hasEveryFeedFailed),
    isOffline,
    isFetching,
    isFetchingWithoutFailure: isFetching && failedQueries.length === 0,
    failedLabels: [...new Set(failedQueries.map(query => query.label))],
    hasEveryFeedFailed,
    lastUpdatedAt,
    failedFeedsUpdatedAt: max(failedQueries, query => query.data?.fetchedAt) ?? null,
    refreshFeeds: () => Promise.all(queries.map(query => query.downloadNow())),
  };
}
