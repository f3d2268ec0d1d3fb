import {useMemo} from 'react';

import {needsLargeFeeds} from 'domain/alerts/cadence';
import {computeConditions} from 'domain/conditions';
import type {FeedData} from 'domain/feedData';
import {getObserver} from 'domain/observer';
import type {Coordinates} from 'domain/sphere';
import {type FeedQuery, useFeed} from 'hooks/feeds/useFeed';
import {useGoesFeeds} from 'hooks/feeds/useGoesFeeds';
import {useOvalFeed} from 'hooks/feeds/useOvalFeed';
import {useSolarWindFeeds} from 'hooks/feeds/useSolarWindFeeds';
import {createCloudFeed} from 'network/cloud';
import {kpFeed} from 'network/kp';
import {kpForecastFeed} from 'network/kpForecast';
import {minuteKpFeed} from 'network/minuteKp';
import {scalesFeed} from 'network/scales';

export type FeedQueries = Record<keyof FeedData, FeedQuery<unknown>>;

/** Keeps the feeds behind the verdict current. The large ones pause by day and on a quiet night. */
export function useFeedQueries(coordinates: Coordinates, time: number): {queries: FeedQueries; feedData: FeedData} {
  const kp = useFeed(kpFeed);
  const minuteKp = useFeed(minuteKpFeed);
  const kpForecast = useFeed(kpForecastFeed);
  const scales = useFeed(scalesFeed);
  const {solarWind, fallbackSolarWind} = useSolarWindFeeds();
  const cloud = useFeed(createCloudFeed(coordinates));
  const areLargeFeedsEnabled = useMemo(() => {
    const activityData = {kp: kp.data, minuteKp: minuteKp.data, solarWind: solarWind.data};
    return needsLargeFeeds(computeConditions(activityData, getObserver(coordinates), time));
  }, [kp.data, minuteKp.data, solarWind.data, coordinates, time]);
  const oval = useOvalFeed(areLargeFeedsEnabled);
  const {primaryGoes, secondaryGoes} = useGoesFeeds(areLargeFeedsEnabled);

  const feedData = useMemo(
    () => ({
      kp: kp.data,
      minuteKp: minuteKp.data,
      kpForecast: kpForecast.data,
      scales: scales.data,
      solarWind: solarWind.data,
      fallbackSolarWind: fallbackSolarWind.data,
      cloud: cloud.data,
      oval: oval.data,
      primaryGoes: primaryGoes.data,
      secondaryGoes: secondaryGoes.data,
    }),
    [
      kp.data,
      minuteKp.data,
      kpForecast.data,
      scales.data,
      solarWind.data,
      fallbackSolarWind.data,
      cloud.data,
      oval.data,
      primaryGoes.data,
      secondaryGoes.data,
    ],
  );
  return {
    queries: {kp, minuteKp, kpForecast, scales, solarWind, fallbackSolarWind, cloud, oval, primaryGoes, secondaryGoes},
    feedData,
  };
}
