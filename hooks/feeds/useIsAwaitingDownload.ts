import {isFresh} from 'domain/freshness';
import type {FeedQuery} from 'hooks/feeds/useFeed';
import {useNow} from 'hooks/useNow';

/** True while one of `queries` is downloading and has no recent download. A routine refresh or a retry is false. */
export function useIsAwaitingDownload(queries: FeedQuery<unknown>[]): boolean {
  const time = useNow();
  return queries.some(
    ({isFetching, hasFailed, data}) => isFetching && !hasFailed && !(data && isFresh(data.fetchedAt, time)),
  );
}
