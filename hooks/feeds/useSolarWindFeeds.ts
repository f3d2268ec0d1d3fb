import {isFresh} from 'domain/freshness';
import {computeNewell, type SolarWindSample} from 'domain/solarWind';
import {type FeedQuery, useFeed} from 'hooks/feeds/useFeed';
import {rtswFeed} from 'network/rtsw';
import {solarWindFeed} from 'network/solarWind';

interface SolarWindQueries {
  solarWind: FeedQuery<SolarWindSample[]>;
  fallbackSolarWind: FeedQuery<SolarWindSample[]>;
}

/** True when the last download already held no recent complete measurement. */
function isFrozen({data}: FeedQuery<SolarWindSample[]>): boolean {
  return (
    data !== undefined &&
    !data.value.some(sample => isFresh(sample.time, data.fetchedAt) && computeNewell(sample) !== null)
  );
}

/** Downloads the large fallback feed only while the small one is failing or frozen. */
export function useSolarWindFeeds(): SolarWindQueries {
  const solarWind = useFeed(solarWindFeed);
  const fallbackSolarWind = useFeed(rtswFeed, solarWind.hasFailed || isFrozen(solarWind));
  return {solarWind: {...solarWind, hasFailed: solarWind.hasFailed && fallbackSolarWind.hasFailed}, fallbackSolarWind};
}
