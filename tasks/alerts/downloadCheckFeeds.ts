import {needsLargeFeeds} from 'domain/alerts/cadence';
import {computeConditions} from 'domain/conditions';
import type {FeedData} from 'domain/feedData';
import {getObserver} from 'domain/observer';
import type {Coordinates} from 'domain/sphere';
import {createCloudFeed} from 'network/cloud';
import {type Feed, type FeedServices, refreshFeed} from 'network/feed';
import {readCachedFeedData} from 'network/feedData';
import {primaryGoesFeed, secondaryGoesFeed} from 'network/goes';
import {kpFeed} from 'network/kp';
import {kpForecastFeed} from 'network/kpForecast';
import {minuteKpFeed} from 'network/minuteKp';
import {ovalFeed} from 'network/oval';
import {scalesFeed} from 'network/scales';
import {solarWindFeed} from 'network/solarWind';
import {MINUTE_MS, SECOND_MS} from 'utils/duration';
import {waitWithTimeout} from 'utils/waitWithTimeout';

/** Leaves 5 s of the check's 25 s for the position, the decision and the delivery. */
const DOWNLOAD_TIMEOUT_MS = 20 * SECOND_MS;
/** An activity feed that hangs must not use up the time for the grid. */
const ACTIVITY_TIMEOUT_MS = 9 * SECOND_MS;

const ACTIVITY_FEEDS: Feed<unknown>[] = [minuteKpFeed, kpFeed, solarWindFeed];
const OUTLOOK_FEEDS: Feed<unknown>[] = [kpForecastFeed, scalesFeed];
const LARGE_FEEDS: Feed<unknown>[] = [ovalFeed, primaryGoesFeed, secondaryGoesFeed];

interface CheckDownloads {
  feedData: FeedData;
  /** Includes the feeds that missed the deadline. */
  failedFeedCount: number;
  hasCloudFailed: boolean;
}

/**
 * Returns whatever has arrived by the deadline, on top of the cache. In the foreground the screens keep the cache
 * current, so only feeds that are due are downloaded.
 */
export async function downloadCheckFeeds(
  services: FeedServices,
  coordinates: Coordinates,
  isBackground: boolean,
): Promise<CheckDownloads> {
  const cloudFeed = createCloudFeed(coordinates);
  const missingFeeds = new Set<Feed<unknown>>();

  async function downloadFeed(feed: Feed<unknown>): Promise<void> {
    missingFeeds.add(feed);
    if (await refreshFeed(services, isBackground ? {...feed, refreshIntervalMs: MINUTE_MS} : feed)) {
      missingFeeds.delete(feed);
    }
  }

  async function downloadVerdictFeeds(): Promise<void> {
    const activityDownloads = Promise.all(ACTIVITY_FEEDS.map(downloadFeed));
    await waitWithTimeout(activityDownloads, ACTIVITY_TIMEOUT_MS);
    const cachedData = readCachedFeedData(services, coordinates);
    if (needsLargeFeeds(computeConditions(cachedData, getObserver(coordinates), services.clock.getTime()))) {
      await Promise.all(LARGE_FEEDS.map(downloadFeed));
    }
    await activityDownloads;
  }

  const downloads = [downloadVerdictFeeds(), downloadFeed(cloudFeed), ...OUTLOOK_FEEDS.map(downloadFeed)];
  await waitWithTimeout(Promise.all(downloads), DOWNLOAD_TIMEOUT_MS);

  return {
    feedData: readCachedFeedData(services, coordinates),
    failedFeedCount: missingFeeds.size,
    hasCloudFailed: missingFeeds.has(cloudFeed),
  };
}
