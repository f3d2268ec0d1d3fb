import {useEffect, useState} from 'react';

import {type CloudHour, readCloudHour} from 'domain/cloud';
import {readForecast, type Reading} from 'domain/freshness';
import {isDarkAt} from 'domain/sky';
import type {Coordinates} from 'domain/sphere';
import {useFeed} from 'hooks/useFeed';
import {useGoesFeeds} from 'hooks/useGoesFeeds';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {useOvalFeed} from 'hooks/useOvalFeed';
import {useServices} from 'hooks/useServices';
import {createCloudFeed} from 'network/cloud';
import {refreshFeed} from 'network/feed';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';
import {createSerialQueue} from 'utils/serialQueue';

/** A cloud forecast is due after 10 minutes and stale after 15, so this interval refreshes it in between. */
const CLOUD_POLL_INTERVAL_MS = 4 * MINUTE_MS;

/** Open-Meteo applies a rate limit, so each download starts when the previous one has settled. */
function useSequentialCloudRefresh(locations: Coordinates[], isEnabled: boolean): void {
  const services = useServices();
  const [enqueueRefresh] = useState(createSerialQueue);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCancelled = false;
    function enqueueLocations(): void {
      for (const location of locations) {
        void enqueueRefresh(async () => {
          if (!isCancelled) {
            await refreshFeed(services, createCloudFeed(location));
          }
        });
      }
    }
    enqueueLocations();
    const timer = setInterval(enqueueLocations, CLOUD_POLL_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [services, enqueueRefresh, locations, isEnabled]);
}

/** Keeps the cache current for all `locations`. ConditionsProvider does that for the selected one only. */
export function useSavedLocationFeeds(locations: Coordinates[], time: number, isOffline: boolean): void {
  const isEnabled = useIsScreenActive() && !isOffline;
  const needsLargeFeeds = isEnabled && locations.some(location => isDarkAt(location, time));
  useOvalFeed(needsLargeFeeds);
  useGoesFeeds(needsLargeFeeds);
  useSequentialCloudRefresh(locations, isEnabled);
}

/** Reads the cloud cover at `time` from the cache, and starts no request. */
export function useCachedCloud(coordinates: Coordinates, time: number): Reading<CloudHour> | null {
  const forecast = readForecast(useFeed(createCloudFeed(coordinates), false).data, HOUR_MS, time);
  return readCloudHour(forecast, time);
}
