import {useMemo} from 'react';

import {extendArchive, type KpArchive} from 'domain/history/kpArchive';
import {type FeedQuery, useFeed} from 'hooks/useFeed';
import {useServices} from 'hooks/useServices';
import {dailyKpFeed} from 'network/dailyKp';

/** Returns the bundled archive, extended by the days that have been downloaded since the build. */
export function useKpArchive(): {archive: KpArchive; recentDaysQuery: FeedQuery<unknown>} {
  const {loadKpArchive} = useServices();
  const recentDaysQuery = useFeed(dailyKpFeed);
  const recentDays = recentDaysQuery.data?.value;
  const archive = useMemo(() => extendArchive(loadKpArchive(), recentDays ?? []), [loadKpArchive, recentDays]);
  return {archive, recentDaysQuery};
}
