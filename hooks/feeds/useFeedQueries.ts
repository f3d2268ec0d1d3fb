import {useMemo} from 'react';

import type {FeedData} from 'domain/feedData';
import {isDarkAt} from 'domain/sky';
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

/** Keeps the feeds behind the verdict current. The large ones cannot change it by day, so they pause until dark. */
export function useFeedQueries(coordinates: Coordinates, time: number): {queries: FeedQueries; feedData: FeedData} {
  const isDark = isDarkAt(coordinates, time);
  const kp = useFeed(kpFeed);
  const minuteKp = useFeed(minuteKpFeed);
  const kpForecast = useFeed(kpForecastFeed);
  const scales = useFeed(scalesFeed);
  const {solarWind, fallbackSolarWind} = useSolarWindFeeds();
  const cloud = useFeed(createCloudFeed(coordinates));
  const oval = useOvalFeed(isDark);
  const {primaryGoes, secondaryGoes} = useGoesFeeds(isDark);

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
