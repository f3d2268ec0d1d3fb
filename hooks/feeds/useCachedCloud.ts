import {type CloudHour, readCloudHour} from 'domain/cloud';
import {readForecast, type Reading} from 'domain/freshness';
import type {Coordinates} from 'domain/sphere';
import {useFeed} from 'hooks/feeds/useFeed';
import {createCloudFeed} from 'network/cloud';
import {HOUR_MS} from 'utils/duration';

/** Reads the cloud cover at `time` from the cache, and starts no request. */
export function useCachedCloud(coordinates: Coordinates, time: number): Reading<CloudHour> | null {
  const forecast = readForecast(useFeed(createCloudFeed(coordinates), false).data, HOUR_MS, time);
  return readCloudHour(forecast, time);
}
