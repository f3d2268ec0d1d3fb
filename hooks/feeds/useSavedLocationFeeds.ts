import {useEffect, useState} from 'react';

import {isDarkAt} from 'domain/sky';
import type {Coordinates} from 'domain/sphere';
import {useGoesFeeds} from 'hooks/feeds/useGoesFeeds';
import {useOvalFeed} from 'hooks/feeds/useOvalFeed';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {useServices} from 'hooks/useServices';
import {createCloudFeed} from 'network/cloud';
import {refreshFeed} from 'network/feed';
import {MINUTE_MS} from 'utils/duration';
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
