import type {FeedData} from 'domain/feedData';
import type {Coordinates} from 'domain/sphere';
import {createCloudFeed} from 'network/cloud';
import {type FeedServices, readCachedFeed} from 'network/feed';
import {primaryGoesFeed, secondaryGoesFeed} from 'network/goes';
import {kpFeed} from 'network/kp';
import {kpForecastFeed} from 'network/kpForecast';
import {minuteKpFeed} from 'network/minuteKp';
import {ovalFeed} from 'network/oval';
import {rtswFeed} from 'network/rtsw';
import {scalesFeed} from 'network/scales';
import {solarWindFeed} from 'network/solarWind';

/** Returns what the cache holds for `coordinates`, without any request. */
export function readCachedFeedData(services: FeedServices, coordinates: Coordinates): FeedData {
  return {
    kp: readCachedFeed(services, kpFeed),
    minuteKp: readCachedFeed(services, minuteKpFeed),
    kpForecast: readCachedFeed(services, kpForecastFeed),
    scales: readCachedFeed(services, scalesFeed),
    solarWind: readCachedFeed(services, solarWindFeed),
    fallbackSolarWind: readCachedFeed(services, rtswFeed),
    oval: readCachedFeed(services, ovalFeed),
    primaryGoes: readCachedFeed(services, primaryGoesFeed),
    secondaryGoes: readCachedFeed(services, secondaryGoesFeed),
    cloud: readCachedFeed(services, createCloudFeed(coordinates)),
  };
}
