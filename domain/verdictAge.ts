/** The age of the data behind the verdict, and the verdict to show while that data is stale. */
import {max} from 'd3-array';

import {computeConditions, type Conditions} from 'domain/conditions';
import type {FeedData} from 'domain/feedData';
import {isFresh, STALE_AFTER_MS} from 'domain/freshness';
import {findNight} from 'domain/night';
import type {SpaceWeather} from 'domain/spaceWeather';
import {HOUR_MS} from 'utils/duration';

const MAX_LAST_VERDICT_AGE_MS = 2 * HOUR_MS;

/** The grid yields a verdict for longer than it is fresh, so a known verdict can be stale. */
export function hasFreshVerdictData({liveKp, grid, time}: SpaceWeather): boolean {
  return liveKp !== null || (grid !== null && isFresh(grid.observedAt, time));
}

function findLastDownloadTime({minuteKp, solarWind, oval}: FeedData): number | undefined {
  return max([minuteKp, solarWind, oval], download => download?.fetchedAt);
}

/** Returns the time of NOAA's newest live sample if it was already stale at the last download, and otherwise null. */
export function findFrozenSince(feedData: FeedData, {minuteKp, bz}: SpaceWeather): number | null {
  const downloadedAt = findLastDownloadTime(feedData);
  const sampledAt = max([minuteKp?.updatedAt, bz?.updatedAt, feedData.oval?.value.observedAt], time => time);
  if (downloadedAt === undefined || sampledAt === undefined) {
    return null;
  }
  return downloadedAt - sampledAt > STALE_AFTER_MS ? sampledAt : null;
}

/** Returns the conditions at the last update, if it gave a verdict in this night's darkness at most two hours ago. */
export function computeLastKnownConditions(
  feedData: FeedData,
  conditions: Conditions,
  timeZone: string,
): Conditions | null {
  const {observer, time} = conditions;
  const updatedAt = findFrozenSince(feedData, conditions) ?? findLastDownloadTime(feedData);
  if (updatedAt === undefined || !isFresh(updatedAt, time, MAX_LAST_VERDICT_AGE_MS)) {
    return null;
  }
  const lastConditions = computeConditions(feedData, observer, updatedAt);
  const {isDark, verdict} = lastConditions.visibility;
  const isSameNight = findNight(updatedAt, timeZone).date === findNight(time, timeZone).date;
  return isSameNight && isDark && verdict !== null ? lastConditions : null;
}
