import {useMemo} from 'react';

import {extendArchive, type KpArchive} from 'domain/history/kpArchive';
import {useDailyKpFeed} from 'hooks/feeds/useDailyKpFeed';
import type {FeedQuery} from 'hooks/feeds/useFeed';
import {useServices} from 'hooks/useServices';

/** Returns the bundled archive, extended by the days that have been downloaded since the build. */
export function useKpArchive(): {archive: KpArchive; recentDaysQuery: FeedQuery<unknown>} {
  const {loadKpArchive} = useServices();
  const recentDaysQuery = useDailyKpFeed();
  const recentDays = recentDaysQuery.data?.value;
  const archive = useMemo(() => extendArchive(loadKpArchive(), recentDays ?? []), [loadKpArchive, recentDays]);
  return {archive, recentDaysQuery};
}
