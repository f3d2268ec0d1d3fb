import {computeLocalK} from 'domain/activity';
import {type CloudHour, readCloudHour} from 'domain/cloud';
import type {FeedData} from 'domain/feedData';
import {readForecast, type Reading} from 'domain/freshness';
import type {Observer} from 'domain/observer';
import {computeSpaceWeather, type SpaceWeather} from 'domain/spaceWeather';
import {isActivePhase} from 'domain/substorm';
import {computeVisibility, type Visibility} from 'domain/visibility';
import {HOUR_MS} from 'utils/duration';

/** Everything that screens, alerts and widgets know about one location at one time. */
export interface Conditions extends SpaceWeather {
  observer: Observer;
  visibility: Visibility;
  localK: Reading | null;
  cloudForecast: Reading<CloudHour[]> | null;
  /** The current hour of `cloudForecast`. */
  cloud: Reading<CloudHour> | null;
}

export function computeLiveVisibility(weather: SpaceWeather, observer: Observer): Visibility {
  return computeVisibility({
    observer,
    time: weather.time,
    kp: weather.liveKp?.value ?? null,
    grid: weather.grid,
    isSubstormActive: isActivePhase(weather.substorm.phase),
  });
}

/** `feeds.cloud` must be the forecast for the position of `observer`. */
export function computeConditions(feeds: FeedData, observer: Observer, time: number): Conditions {
  const weather = computeSpaceWeather(feeds, time);
  const {estimatedKp} = weather;
  const cloudForecast = readForecast(feeds.cloud, HOUR_MS, time);
  return {
    ...weather,
    observer,
    visibility: computeLiveVisibility(weather, observer),
    localK: estimatedKp && {...estimatedKp, value: computeLocalK(estimatedKp.value, observer, time)},
    cloudForecast,
    cloud: readCloudHour(cloudForecast, time),
  };
}
